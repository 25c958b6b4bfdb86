import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../shared/components';
import { useAppNavigation } from '../shared/navigation';

interface Props {
  count: number;
}

export default function FailedChangesBanner({ count }: Props) {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const isOnSettings = useRoute().name === 'Settings';
  const viewAction = {
    label: t('failed.view'),
    onPress: () => navigation.navigate('Settings'),
  };
  return (
    <Banner
      tone="error"
      icon="cloud-alert-outline"
      message={t('failed.banner', { count })}
      action={isOnSettings ? undefined : viewAction}
    />
  );
}
