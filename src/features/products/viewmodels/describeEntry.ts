import { formatTimestamp, i18n } from '../../../shared/i18n';
import type { HistoryEntry } from '../services/history';

interface EntryText {
  title: string;
  caption: string;
  /** The reasons, or the previous assignee; empty if the entry has neither. */
  details: string;
}

function getTitle({ type, attempt, assigneeName }: HistoryEntry): string {
  if (type === 'submit' && attempt && attempt > 1) {
    return i18n.t('products:history.resubmit', { attempt });
  }
  return i18n.t(`products:history.${type}`, {
    assigneeName: assigneeName ?? i18n.t('sync:unknownAssignee'),
  });
}

function getDetails({
  previousAssigneeName,
  pauseReason,
  rejectionReasons = [],
}: HistoryEntry): string {
  if (previousAssigneeName) {
    return i18n.t('products:history.previousAssignee', {
      name: previousAssigneeName,
    });
  }
  if (pauseReason) {
    return i18n.t(`pauseReason.${pauseReason}`);
  }
  const reasons = rejectionReasons.map(reason =>
    i18n.t(`rejectionReason.${reason}`),
  );
  return reasons.length === 0
    ? ''
    : i18n.t('products:history.reasons', {
        count: reasons.length,
        reasons: reasons.join(', '),
      });
}

export function describeEntry(entry: HistoryEntry): EntryText {
  const source = entry.isPending
    ? i18n.t('products:history.pending')
    : entry.actorName;
  return {
    title: getTitle(entry),
    caption: [source, formatTimestamp(entry.at)].filter(Boolean).join(' · '),
    details: getDetails(entry),
  };
}
