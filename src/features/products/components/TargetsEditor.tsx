import { useTranslation } from 'react-i18next';
import {
  Button,
  SectionCard,
  SegmentedControl,
  Text,
} from '../../../shared/components';
import { UNITS } from '../services/targetDrafts';
import type { ProductForm } from '../viewmodels/useProductForm';
import { useTargetsEditor } from '../viewmodels/useTargetsEditor';
import TargetRow from './TargetRow';

interface Props {
  form: ProductForm;
}

/** One button until the user asks for targets, which keeps the plain form short. */
export default function TargetsEditor({ form }: Props) {
  const { t } = useTranslation('products');
  const model = useTargetsEditor(form);
  if (model.fields.length === 0) {
    return (
      <Button
        variant="text"
        icon="tape-measure"
        label={t('targetForm.start')}
        onPress={model.prefillTargets}
      />
    );
  }
  return (
    <SectionCard title={t('targets.title')}>
      <Text variant="bodySmall" tone="muted">
        {t('targetForm.hint')}
      </Text>
      <SegmentedControl
        label={t('targetForm.unit')}
        options={UNITS.map(value => ({
          value,
          label: t(`targetForm.units.${value}`),
        }))}
        value={model.unit}
        onChange={model.changeUnit}
      />
      {model.fields.map(({ id, unit }, index) => (
        <TargetRow
          key={id}
          control={form.control}
          index={index}
          unit={unit}
          onRemove={() => model.removeTarget(index)}
        />
      ))}
      {model.canAdd && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('targetForm.add')}
          onPress={model.addTarget}
        />
      )}
    </SectionCard>
  );
}
