import { useTranslation } from 'react-i18next';
import type { PauseReason } from '../../../shared/api';
import { OptionSheet } from '../../../shared/components';

const PAUSE_REASONS: readonly PauseReason[] = [
  'waiting_for_materials',
  'waiting_for_fitting',
  'machine_fault',
  'urgent_job_first',
  'tailor_away',
  'other',
];

interface Props {
  productId: string;
  isOpen: boolean;
  onClose(): void;
  onSelect(reason: PauseReason): void;
}

export default function PauseReasonSheet({ productId, ...sheetProps }: Props) {
  const { t } = useTranslation(['products', 'common']);
  return (
    <OptionSheet
      {...sheetProps}
      title={t('pause.title')}
      subtitle={productId}
      options={PAUSE_REASONS.map(reason => ({
        value: reason,
        label: t(`common:pauseReason.${reason}`),
      }))}
    />
  );
}
