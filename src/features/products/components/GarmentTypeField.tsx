import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  Column,
  FormTextField,
} from '../../../shared/components';
import { useGarmentTypeField } from '../viewmodels/useGarmentTypeField';
import type { ProductForm } from '../viewmodels/useProductForm';

interface Props {
  form: ProductForm;
}

export default function GarmentTypeField({ form }: Props) {
  const { t } = useTranslation('products');
  const { suggestions, selectSuggestion } = useGarmentTypeField(form);
  return (
    <Column gap="sm">
      <FormTextField
        control={form.control}
        name="garmentType"
        label={t('form.garmentType')}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(value => (
            <Chip
              key={value}
              role="button"
              label={value}
              onPress={() => selectSuggestion(value)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
