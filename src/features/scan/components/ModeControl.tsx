import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../shared/components';
import type { ScanMode } from '../viewmodels/useScanViewModel';

const MODES: readonly ScanMode[] = ['singleScan', 'batchScan'];

interface Props {
  mode: ScanMode;
  onChange(mode: ScanMode): void;
}

export default function ModeControl({ mode, onChange }: Props) {
  const { t } = useTranslation('scan');
  return (
    <SegmentedControl
      label={t('modes.label')}
      options={MODES.map(value => ({ value, label: t(`modes.${value}`) }))}
      value={mode}
      onChange={onChange}
    />
  );
}
