import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar } from 'react-native';
import { createStyles, useTheme } from '../../theme';
import EmptyState from './EmptyState';

interface Props {
  onRestart(): void;
}

/** Depends on no provider, because a provider may be what failed. */
export default function CrashScreen({ onRestart }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState
        icon="alert-circle-outline"
        tone="overdue"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: onRestart }}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.xxxl },
}));
