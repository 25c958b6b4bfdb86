import { useTranslation } from 'react-i18next';
import { getAssigneeName } from '../domain';
import { useStaff, type PendingChange } from '../sync';

/** Returns a function that says what a change does, such as "Reassign to …". */
export function useChangeDescription(): (change: PendingChange) => string {
  const { t } = useTranslation('sync');
  const staff = useStaff();
  return ({ patch }) =>
    'assigneeId' in patch
      ? t(`change.${patch.type}`, {
          name: getAssigneeName(staff, patch) ?? t('unknownAssignee'),
        })
      : t(`change.${patch.type}`);
}
