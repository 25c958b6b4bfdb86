import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { filterOptions } from '../../../shared/components';
import { useApi } from '../../../shared/sync';
import { getGarmentTypesQuery } from '../services/formQueries';
import type { ProductForm } from './useProductForm';

const MAXIMUM_SUGGESTION_COUNT = 12;

export function useGarmentTypeField({ control, setValue }: ProductForm) {
  const { data: garmentTypes = [] } = useQuery(getGarmentTypesQuery(useApi()));
  const text = useWatch({ control, name: 'garmentType' });
  const options = garmentTypes.map(value => ({ value, label: value }));
  return {
    suggestions: filterOptions(options, text)
      .map(({ value }) => value)
      .filter(value => value !== text)
      .slice(0, MAXIMUM_SUGGESTION_COUNT),
    selectSuggestion: (value: string) =>
      setValue('garmentType', value, {
        shouldDirty: true,
        shouldValidate: true,
      }),
  };
}
