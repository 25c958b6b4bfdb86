import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useIsShortWindow } from '../../hooks';
import { createStyles, useTheme } from '../../theme';
import Column from '../base/Column';
import Banner from '../feedback/Banner';
import EmptyState, { type EmptyStateProps } from '../feedback/EmptyState';
import ErrorState from '../feedback/ErrorState';
import Skeleton from '../feedback/Skeleton';
import ScreenLayout, { type ScreenLayoutProps } from './ScreenLayout';
import { useScrollProps } from './useScrollProps';

// FlashList's default anchors the first visible row, which hides rows that a filter adds above it.
const scrollAnchoring = { disabled: true };

interface Props<Item> extends Omit<ScreenLayoutProps, 'isScrollable'> {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Separates the recycling pools of different row kinds, such as section titles. */
  getItemType?(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** Scrolls with the list. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  empty?: EmptyStateProps;
  onEndReached?(): void;
  isLoadingMore?: boolean;
  /** The list scrolls to the top when this changes, such as on a new filter. */
  scrollResetKey?: string;
  /** Sheets that belong to the screen. */
  children?: ReactNode;
}

/** `isLoading` and `error` replace only an empty list; with rows, the error follows the last row. */
export default function ListLayout<Item>({
  items,
  getKey,
  getItemType,
  renderItem,
  listHeader,
  listFooter,
  empty,
  onEndReached,
  isLoadingMore,
  scrollResetKey,
  isLoading,
  error,
  onRefresh,
  children,
  ...layoutProps
}: Props<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const scrollProps = useScrollProps(Boolean(layoutProps.footer), onRefresh);
  const isShortWindow = useIsShortWindow();
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderPlaceholder(): ReactElement | null {
    if (isLoading) {
      return <Skeleton />;
    }
    const state = error ? (
      <ErrorState {...error} />
    ) : (
      empty && <EmptyState {...empty} />
    );
    return state ? (
      <View style={!isShortWindow && styles.state}>{state}</View>
    ) : null;
  }

  function renderListEnd(): ReactElement | null {
    if (isLoadingMore) {
      return (
        <ActivityIndicator aria-label={t('loading')} color={colors.link} />
      );
    }
    if (!error || items.length === 0) {
      return null;
    }
    return (
      <Banner
        tone="error"
        message={error.message}
        action={
          error.onRetry && { label: t('actions.retry'), onPress: error.onRetry }
        }
      />
    );
  }

  return (
    <ScreenLayout
      {...layoutProps}
      isFetching={layoutProps.isFetching && !(isLoading && items.length === 0)}
      isScrollable={false}
    >
      <FlashList
        ref={listRef}
        {...scrollProps}
        data={items}
        keyExtractor={getKey}
        getItemType={getItemType}
        renderItem={({ item }) => (
          <View style={styles.cell}>{renderItem(item)}</View>
        )}
        ListHeaderComponent={
          listHeader ? (
            <Column gap="md" style={styles.cell}>
              {listHeader}
            </Column>
          ) : null
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          <>
            {renderListEnd()}
            {listFooter}
          </>
        }
        maintainVisibleContentPosition={scrollAnchoring}
        keyboardDismissMode="on-drag"
        onEndReached={onEndReached}
      />
      {children}
    </ScreenLayout>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  cell: { paddingBottom: spacing.md },
  // The list cannot centre its placeholder, so this moves it towards the middle.
  state: { paddingTop: 3 * spacing.xxxl },
}));
