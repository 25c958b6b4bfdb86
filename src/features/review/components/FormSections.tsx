import { useTranslation } from 'react-i18next';
import type { FormDetail, ProductRow } from '../../../shared/api';
import { SectionCard, Text } from '../../../shared/components';
import { formatTimestamp } from '../../../shared/i18n';
import AlterationsCard from './AlterationsCard';
import MeasurementsCard from './MeasurementsCard';
import PhotosCard from './PhotosCard';
import ReworkBanner from './ReworkBanner';

interface Props extends FormDetail {
  row: ProductRow;
}

export default function FormSections({ row, ...detail }: Props) {
  const { t } = useTranslation('review');
  const { form } = detail;
  return (
    <>
      <ReworkBanner {...detail} />
      <MeasurementsCard {...detail} targets={row.targets} />
      <PhotosCard photoKeys={form.photoKeys} />
      <SectionCard
        title={t('garment', {
          garmentType: row.garmentType,
          orderNumber: row.orderNumber,
        })}
      >
        <Text variant="bodySmall" tone="secondary">
          {row.instructions || t('noInstructions')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('submitted', { time: formatTimestamp(form.submittedAt) })}
        </Text>
      </SectionCard>
      <AlterationsCard {...detail} />
      {form.notes ? (
        <SectionCard title={t('notes')}>
          <Text variant="bodySmall" tone="secondary">
            {form.notes}
          </Text>
        </SectionCard>
      ) : null}
    </>
  );
}
