import { useTranslation } from 'react-i18next';
import type { User } from '../../../shared/api';
import { Button } from '../../../shared/components';
import { useUserAccess } from '../viewmodels/useUserAccess';
import ActivationCard from './ActivationCard';

interface Props {
  user: User;
}

export default function UserStatusCard({ user }: Props) {
  const { t } = useTranslation('staff');
  const access = useUserAccess(user);
  return (
    <ActivationCard
      isActive={user.active}
      hint={t(user.active ? 'users.activeHint' : 'users.inactiveHint')}
      onDeactivate={access.deactivateUser}
      onReactivate={access.reactivateUser}
    >
      {user.active && (
        <Button
          variant="secondary"
          icon="logout"
          label={t('users.signOutAll')}
          onPress={access.signOutAllDevices}
        />
      )}
    </ActivationCard>
  );
}
