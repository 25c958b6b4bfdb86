import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  FormTextField,
  Grid,
  SelectField,
} from '../../../shared/components';
import { useStaff } from '../../../shared/sync';
import { usePriorityOptions } from '../../../shared/workshop';
import type { ProductForm } from '../viewmodels/useProductForm';
import GarmentTypeField from './GarmentTypeField';
import OrderField from './OrderField';
import TargetsEditor from './TargetsEditor';

interface Props {
  form: ProductForm;
  isDepartmentLocked?: boolean;
}

/** Every field except the ID and the quantity, which only a creation has. */
export default function ProductFields({ form, isDepartmentLocked }: Props) {
  const { t } = useTranslation('products');
  const priorityOptions = usePriorityOptions();
  const { departments } = useStaff();
  const { control } = form;
  const lockHint = isDepartmentLocked ? t('form.departmentLocked') : undefined;
  return (
    <>
      <OrderField form={form} />
      <GarmentTypeField form={form} />
      <Controller
        control={control}
        name="departmentId"
        render={({ field, fieldState }) => (
          <SelectField
            label={t('form.department')}
            hint={departments.length === 0 ? t('form.noDepartments') : lockHint}
            error={fieldState.error?.message}
            isDisabled={isDepartmentLocked || departments.length === 0}
            options={departments.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Grid>
        <Controller
          control={control}
          name="dueDate"
          render={({ field, fieldState }) => (
            <DateField
              label={t('form.dueDate')}
              error={fieldState.error?.message}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="priority"
          render={({ field }) => (
            <SelectField
              label={t('form.priority')}
              options={priorityOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Grid>
      <FormTextField
        control={control}
        name="instructions"
        label={t('form.instructions')}
        multiline
      />
      <TargetsEditor form={form} />
    </>
  );
}
