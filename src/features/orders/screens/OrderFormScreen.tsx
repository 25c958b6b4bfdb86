import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  FormLayout,
  FormTextField,
} from '../../../shared/components';
import { useOrderFormViewModel } from '../viewmodels/useOrderFormViewModel';

export default function OrderFormScreen() {
  const { t } = useTranslation(['orders', 'common']);
  const model = useOrderFormViewModel();
  const { control, isNew } = model;
  return (
    <FormLayout
      {...model.layoutProps}
      title={t(isNew ? 'create' : 'detail.edit')}
      submitLabel={t(isNew ? 'form.create' : 'common:actions.save')}
    >
      <FormTextField
        control={control}
        name="orderNumber"
        label={t('form.orderNumber')}
        autoCorrect={false}
        autoFocus={isNew}
      />
      <FormTextField
        control={control}
        name="customerRef"
        label={t('form.customerRef')}
        hint={t('form.customerRefHint')}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field, fieldState }) => (
          <DateField
            label={t('form.dueDate')}
            hint={model.hasGarments ? t('form.dueDateHint') : undefined}
            error={fieldState.error?.message}
            value={field.value}
            minimumDate={model.minimumDate}
            onChange={field.onChange}
          />
        )}
      />
    </FormLayout>
  );
}
