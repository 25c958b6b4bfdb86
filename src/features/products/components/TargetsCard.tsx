import { useTranslation } from 'react-i18next';
import type { Target } from '../../../shared/api';
import { DataTable, SectionCard } from '../../../shared/components';

interface Props {
  targets: readonly Target[];
}

export default function TargetsCard({ targets }: Props) {
  const { t } = useTranslation('products');
  return (
    <SectionCard title={t('targets.title')}>
      <DataTable
        label={t('targets.title')}
        rows={targets}
        columns={[
          {
            title: t('targets.name'),
            flex: 1.2,
            renderCell: ({ name }) => name,
          },
          {
            title: t('targets.value'),
            isNumeric: true,
            isBold: true,
            renderCell: ({ value, unit }) =>
              t('targets.valueWithUnit', { value, unit }),
          },
          {
            title: t('targets.tolerance'),
            isNumeric: true,
            renderCell: ({ tolerance, unit }) =>
              t('targets.toleranceWithUnit', { tolerance, unit }),
          },
        ]}
      />
    </SectionCard>
  );
}
