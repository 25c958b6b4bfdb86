import { useTranslation } from 'react-i18next';
import { FormLayout, FormTextField } from '../../../shared/components';
import { useDepartmentFormViewModel } from '../viewmodels/useDepartmentFormViewModel';

export default function DepartmentFormScreen() {
  const { t } = useTranslation(['staff', 'common']);
  const { control, layoutProps, isNew } = useDepartmentFormViewModel();
  return (
    <FormLayout
      {...layoutProps}
      title={t(isNew ? 'departments.create' : 'departments.edit')}
      submitLabel={t('common:actions.save')}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        hint={isNew ? t('departments.nameHint') : undefined}
        autoFocus
      />
    </FormLayout>
  );
}
