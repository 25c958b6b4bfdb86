import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components';

interface Props {
  rowCount: number;
  onPress(): void;
}

export default function AssignBatchButton({ rowCount, onPress }: Props) {
  const { t } = useTranslation('scan');
  return (
    <Button
      icon="account-plus-outline"
      label={t('batch.assign', { count: rowCount })}
      isDisabled={rowCount === 0}
      onPress={onPress}
    />
  );
}
