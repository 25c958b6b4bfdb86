import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  Column,
  filterOptions,
  FormTextField,
} from '../../../shared/components';
import { useApi } from '../../../shared/sync';
import { getGarmentTypesQuery } from '../services/formQueries';
import type { ProductForm } from '../viewmodels/useProductForm';

const MAXIMUM_SUGGESTION_COUNT = 12;

interface Props {
  form: ProductForm;
}

export default function GarmentTypeField({ form }: Props) {
  const { t } = useTranslation('products');
  const { data: garmentTypes = [] } = useQuery(getGarmentTypesQuery(useApi()));
  const text = useWatch({ control: form.control, name: 'garmentType' });
  const suggestions = filterOptions(
    garmentTypes.map(value => ({ value, label: value })),
    text,
  )
    .filter(({ value }) => value !== text)
    .slice(0, MAXIMUM_SUGGESTION_COUNT);
  return (
    <Column gap="sm">
      <FormTextField
        control={form.control}
        name="garmentType"
        label={t('form.garmentType')}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(({ value }) => (
            <Chip
              key={value}
              role="button"
              label={value}
              onPress={() =>
                form.setValue('garmentType', value, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
