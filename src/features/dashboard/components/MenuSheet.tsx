import { useTranslation } from 'react-i18next';
import { Column, IconDisc, ListRow, Sheet } from '../../../shared/components';
import { useMenu } from '../viewmodels/useMenu';

interface Props {
  isOpen: boolean;
  onClose(): void;
}

export default function MenuSheet({ isOpen, onClose }: Props) {
  const { t } = useTranslation(['dashboard', 'common']);
  const { user, destinations, signOut } = useMenu(onClose);
  const roleName = user.role && t(`common:role.${user.role}`);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('menu.title')}
      subtitle={[user.displayName, roleName].filter(Boolean).join(' · ')}
    >
      <Column gap="sm">
        {destinations.map(({ route, icon, open }) => (
          <ListRow
            key={route}
            title={t(`menu.${route}`)}
            leading={<IconDisc icon={icon} isSquare />}
            onPress={open}
          />
        ))}
        <ListRow
          title={t('menu.signOut')}
          leading={<IconDisc icon="logout" tone="overdue" isSquare />}
          hasChevron={false}
          isDestructive
          onPress={signOut}
        />
      </Column>
    </Sheet>
  );
}
