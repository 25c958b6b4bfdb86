import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsShortWindow } from '../../hooks';
import { createStyles } from '../../theme';
import ErrorState, { type ErrorStateProps } from '../feedback/ErrorState';
import Skeleton from '../feedback/Skeleton';
import Footer from './Footer';
import GradientHeader, { type HeaderProps } from './GradientHeader';
import HeaderCard from './HeaderCard';
import Screen from './Screen';
import ScreenBanner from './ScreenBanner';
import { useScrollProps } from './useScrollProps';

export interface ScreenLayoutProps extends HeaderProps {
  /** Pinned below the header. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Replaces the body with a skeleton. */
  isLoading?: boolean;
  /** Replaces the body with an error state. */
  error?: ErrorStateProps | null;
  /** Enables pull to refresh. The spinner stays until the result settles. */
  onRefresh?(): unknown;
  /** When false, `children` fill the body without margins or scrolling. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export default function ScreenLayout({
  toolbar,
  footer,
  isLoading,
  error,
  onRefresh,
  isScrollable = true,
  headerCard,
  children,
  ...headerProps
}: ScreenLayoutProps) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const scrollProps = useScrollProps(Boolean(footer), onRefresh);
  const placeholder = isLoading ? (
    <Skeleton />
  ) : (
    error && <ErrorState {...error} />
  );
  const isCardPinned = !isScrollable || !isShortWindow;

  return (
    <Screen>
      <GradientHeader
        {...headerProps}
        isFetching={headerProps.isFetching && !isLoading}
        headerCard={isCardPinned && headerCard}
      />
      <ScreenBanner />
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {isScrollable || placeholder ? (
        <ScrollView
          {...scrollProps}
          contentContainerStyle={[
            scrollProps.contentContainerStyle,
            styles.content,
          ]}
        >
          {!isCardPinned && headerCard ? (
            <HeaderCard>{headerCard}</HeaderCard>
          ) : null}
          {placeholder || children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  content: { flexGrow: 1, gap: spacing.md },
  body: { flex: 1 },
}));
