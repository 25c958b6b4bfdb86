import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, SectionCard, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { startsEarlierJob, type HistoryEntry } from '../services/history';
import type { HistoryNotice } from '../viewmodels/useProductDetailViewModel';
import TimelineEntry from './TimelineEntry';

interface Props {
  entries: readonly HistoryEntry[];
  notice: HistoryNotice | null;
  onOpenForm(formId: string): void;
}

export default function HistoryCard({ entries, notice, onOpenForm }: Props) {
  const { t } = useTranslation(['products', 'common']);
  const styles = useStyles();
  return (
    <SectionCard
      title={t('history.title')}
      action={
        notice?.onRetry && {
          label: t('common:actions.retry'),
          onPress: notice.onRetry,
        }
      }
    >
      {notice && (
        <Text variant="bodySmall" tone="muted">
          {notice.message}
        </Text>
      )}
      {entries.length > 0 && (
        <Column>
          {entries.map((entry, index) => (
            <Fragment key={entry.id}>
              {startsEarlierJob(entries, index) && (
                <Text variant="label" tone="muted" style={styles.jobHeading}>
                  {t('history.earlierJob')}
                </Text>
              )}
              <TimelineEntry
                entry={entry}
                isLast={
                  index === entries.length - 1 ||
                  startsEarlierJob(entries, index + 1)
                }
                onOpenForm={onOpenForm}
              />
            </Fragment>
          ))}
        </Column>
      )}
    </SectionCard>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  jobHeading: {
    marginTop: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
