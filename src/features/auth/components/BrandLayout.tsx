import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Card,
  GradientBackground,
  Logo,
  Screen,
  Text,
} from '../../../shared/components';
import { useIsShortWindow } from '../../../shared/hooks';
import { createStyles } from '../../../shared/theme';

const CARD_OVERLAP = 44;

interface Props {
  footer?: ReactNode;
  children: ReactNode;
}

/** The logo on the gradient, with a card that overlaps it. */
export default function BrandLayout({ footer, children }: Props) {
  const styles = useStyles();
  const { t } = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();
  const isTall = !useIsShortWindow();
  const scrollView = useRef<ScrollView>(null);

  useEffect(() => {
    // The system reveals only the focused field; its button is below it.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollView.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Screen>
      <ScrollView
        ref={scrollView}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom },
        ]}
      >
        <View
          style={[
            styles.header,
            { paddingTop: insets.top + (isTall ? 48 : 12) },
          ]}
        >
          <GradientBackground />
          <Logo size={isTall ? 72 : 48} />
          <Text variant="display" tone="onHeader" style={styles.name}>
            {t('common:appName')}
          </Text>
          {isTall && (
            <Text
              variant="bodySmall"
              tone="onHeaderMuted"
              align="center"
              style={styles.tagline}
            >
              {t('tagline')}
            </Text>
          )}
        </View>
        <Card style={styles.card}>{children}</Card>
        <View style={styles.footer}>{footer}</View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  content: { flexGrow: 1 },
  header: {
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    paddingBottom: CARD_OVERLAP + spacing.lg,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  name: { marginTop: spacing.md },
  tagline: { marginTop: spacing.xs, marginBottom: spacing.xxxl },
  card: {
    gap: spacing.lg,
    marginTop: -CARD_OVERLAP,
    marginHorizontal: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.sheet,
  },
  footer: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
}));
