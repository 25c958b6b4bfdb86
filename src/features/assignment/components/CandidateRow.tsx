import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Column,
  IconDisc,
  SelectableRow,
  Text,
} from '../../../shared/components';
import { formatNumber } from '../../../shared/i18n';
import type { Candidate } from '../services/candidates';
import type { Share } from '../services/distributeJobs';

interface Props {
  candidate: Candidate;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  isCurrentAssignee: boolean;
  /** Replaces the job count with a preview of the distribution. */
  share?: Share;
  onSelect(assigneeId: string): void;
}

function CandidateRow({
  candidate,
  role,
  isSelected,
  isCurrentAssignee,
  share,
  onSelect,
}: Props) {
  const { t } = useTranslation('assignment');
  const { name, workload } = candidate;
  const isTeam = candidate.assigneeType === 'team';
  const details = [
    isTeam && t('candidate.members', { count: candidate.activeMemberCount }),
    candidate.skills.join(', '),
  ];
  return (
    <SelectableRow
      role={role}
      isSelected={isSelected}
      onPress={() => onSelect(candidate.assigneeId)}
      leading={
        isTeam ? (
          <IconDisc icon="account-group-outline" />
        ) : (
          <Avatar name={name} />
        )
      }
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      titleAccessory={
        <>
          {isCurrentAssignee && (
            <Badge tone="unassigned" label={t('candidate.current')} />
          )}
          {workload.urgent > 0 && (
            <Badge
              tone="overdue"
              icon="chevron-double-up"
              label={t('candidate.urgent', { count: workload.urgent })}
            />
          )}
          {workload.high > 0 && (
            <Badge
              tone="paused"
              icon="chevron-up"
              label={t('candidate.high', { count: workload.high })}
            />
          )}
        </>
      }
      trailing={
        <Column align="center">
          <Text variant="subtitle" tone={share ? 'link' : 'default'} isTabular>
            {share
              ? t('candidate.addedCount', { count: share.quota })
              : formatNumber(workload.total)}
          </Text>
          <Text variant="caption" tone="muted" isTabular>
            {share
              ? t('candidate.resultingCount', {
                  count: share.retainedJobCount + share.quota,
                })
              : t('candidate.open')}
          </Text>
        </Column>
      }
    />
  );
}

export default memo(CandidateRow);
