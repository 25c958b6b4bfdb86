import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Icon, Row, Text } from '../../../shared/components';
import { formatNumber, formatTimestamp } from '../../../shared/i18n';

interface Props {
  count: number;
  /** Null if no form waits. */
  oldestCompletedAt: string | null;
  onStart(): void;
}

export default function ReviewSummary({
  count,
  oldestCompletedAt,
  onStart,
}: Props) {
  const { t } = useTranslation('dashboard');
  if (!oldestCompletedAt) {
    return (
      <Row gap="md" style={styles.idle}>
        <Icon name="check-all" size={24} tone="onHeader" />
        <Text variant="heading" tone="onHeader">
          {t('review.none')}
        </Text>
      </Row>
    );
  }
  return (
    <Row isWrapping>
      <Row accessible gap="md" style={styles.summary}>
        <Text variant="display" tone="onHeader" isTabular style={styles.count}>
          {formatNumber(count)}
        </Text>
        <Column style={styles.description}>
          <Text variant="heading" tone="onHeader">
            {t('review.waiting')}
          </Text>
          <Text variant="caption" tone="onHeaderMuted">
            {t('review.oldestSince', {
              time: formatTimestamp(oldestCompletedAt),
            })}
          </Text>
        </Column>
      </Row>
      <Button
        variant="inverse"
        isCompact
        label={t('review.start')}
        onPress={onStart}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // As tall as the button, so the tiles do not move when the first form arrives.
  idle: { minHeight: 48 },
  // The button keeps its own width beside the summary, and fills the line when it wraps.
  summary: { flexGrow: 100 },
  button: { flexGrow: 1 },
  count: { flexShrink: 0 },
  description: { flexShrink: 1 },
});
