import { useTranslation } from 'react-i18next';
import { IconLabel, Row, StatusBadge, Text } from '../../../shared/components';
import { getAssigneeName, getProductStatus } from '../../../shared/domain';
import { useStaff, type SyncError } from '../../../shared/sync';
import { ChangeSummary } from '../../../shared/workshop';

interface Props {
  syncError: SyncError;
}

export default function SyncErrorDetails({
  syncError: { changes, serverState },
}: Props) {
  const { t } = useTranslation('notifications');
  const staff = useStaff();
  const assigneeName =
    serverState?.job && getAssigneeName(staff, serverState.job);
  return (
    <>
      <Text variant="caption" tone="muted">
        {t('syncError.tried')}
      </Text>
      {changes.map(change => (
        <ChangeSummary key={change.id} change={change} />
      ))}
      {serverState && (
        <>
          <Text variant="caption" tone="muted">
            {t('syncError.serverState')}
          </Text>
          <Row isWrapping>
            <StatusBadge status={getProductStatus(serverState)} />
            {assigneeName && (
              <IconLabel icon="account-outline" label={assigneeName} />
            )}
          </Row>
        </>
      )}
    </>
  );
}
