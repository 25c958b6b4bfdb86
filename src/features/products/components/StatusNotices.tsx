import { useTranslation } from 'react-i18next';
import type { ProductRow } from '../../../shared/api';
import { Banner, statusAppearance } from '../../../shared/components';
import {
  getAssigneeName,
  hasActiveJob,
  isAssigneeAvailable,
} from '../../../shared/domain';
import { useStaff } from '../../../shared/sync';

interface Props {
  row: ProductRow;
}

/** Says why work on the product has stopped. */
export default function StatusNotices({ row }: Props) {
  const { t } = useTranslation(['products', 'common']);
  const staff = useStaff();
  if (row.cancellationReason) {
    return (
      <Banner
        tone="warning"
        icon={statusAppearance.cancelled.icon}
        title={t('detail.cancellationReason')}
        message={row.cancellationReason}
      />
    );
  }
  if (!hasActiveJob(row)) {
    return null;
  }
  const { job } = row;
  const name = getAssigneeName(staff, job);
  return (
    <>
      {name && !isAssigneeAvailable(staff, job) ? (
        <Banner
          tone="error"
          icon="account-off-outline"
          message={t(`detail.${job.assigneeType}Unavailable`, { name })}
        />
      ) : null}
      {job.pauseReason && (
        <Banner
          tone="warning"
          icon={statusAppearance.paused.icon}
          title={t('detail.pauseReason')}
          message={t(`common:pauseReason.${job.pauseReason}`)}
        />
      )}
    </>
  );
}
