import { useTranslation } from 'react-i18next';
import type { FormDetail } from '../../../shared/api';
import {
  Badge,
  IconLabel,
  Row,
  SectionCard,
  Text,
} from '../../../shared/components';

export default function AlterationsCard({ form, previousForm }: FormDetail) {
  const { t } = useTranslation('review');
  return (
    <SectionCard title={t('alterations.title')}>
      {form.alterations.length === 0 && (
        <Text variant="bodySmall" tone="muted">
          {t('alterations.empty')}
        </Text>
      )}
      {form.alterations.map((alteration, index) => (
        <Row key={index} isWrapping>
          <IconLabel icon="content-cut" label={alteration} />
          {previousForm && !previousForm.alterations.includes(alteration) && (
            <Badge tone="inProgress" label={t('alterations.new')} />
          )}
        </Row>
      ))}
    </SectionCard>
  );
}
