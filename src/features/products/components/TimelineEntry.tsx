import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Column,
  Icon,
  IconDisc,
  Row,
  statusAppearance,
  Text,
  Touchable,
} from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import type { HistoryEntry } from '../services/history';
import { describeEntry } from '../viewmodels/describeEntry';

const APPEARANCES = {
  created: { tone: 'unassigned', icon: 'hanger' },
  assign: statusAppearance.in_progress,
  reassign: { tone: 'inProgress', icon: 'swap-horizontal' },
  pause: statusAppearance.paused,
  resume: { tone: 'inProgress', icon: 'play-outline' },
  submit: statusAppearance.completed,
  approve: statusAppearance.approved,
  reject: statusAppearance.rejected,
  cancel: statusAppearance.cancelled,
} as const;

interface Props {
  entry: HistoryEntry;
  isLast: boolean;
  onOpenForm(formId: string): void;
}

export default function TimelineEntry({ entry, isLast, onOpenForm }: Props) {
  const { t } = useTranslation('products');
  const styles = useStyles();
  const { title, caption, details } = describeEntry(entry);
  const { formId, comment } = entry;
  const appearance = entry.isPending
    ? statusAppearance.pending_sync
    : APPEARANCES[entry.type];

  const content = (
    <Row gap="md" align="stretch">
      <Column align="center">
        <IconDisc {...appearance} size={28} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column isFlexible gap="xs" style={!isLast && styles.body}>
        <Row>
          <Column isFlexible>
            <Text variant="label">{title}</Text>
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          </Column>
          {formId ? <Icon name="chevron-right" tone="muted" /> : null}
        </Row>
        {details ? (
          <Text variant="bodySmall" tone="secondary">
            {details}
          </Text>
        ) : null}
        {comment ? (
          <View style={styles.comment}>
            <Text variant="bodySmall" tone="secondary">
              {comment}
            </Text>
          </View>
        ) : null}
      </Column>
    </Row>
  );

  return formId ? (
    <Touchable
      role="link"
      accessibilityHint={t('history.openFormHint')}
      onPress={() => onOpenForm(formId)}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible>{content}</View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  body: { paddingBottom: spacing.lg },
  comment: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
