import { useEffect } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Field, SelectField } from '../../../shared/components';
import { getDefaultDepartmentId } from '../../../shared/domain';
import { useAppNavigation } from '../../../shared/navigation';
import { useStaff } from '../../../shared/sync';

interface Props<Values extends FieldValues> {
  control: Control<Values, unknown, Values>;
  name: FieldPathByValue<Values, string>;
  hint?: string;
}

export default function DepartmentField<Values extends FieldValues>({
  control,
  name,
  hint,
}: Props<Values>) {
  const { t } = useTranslation('staff');
  const navigation = useAppNavigation();
  const { departments } = useStaff();
  const { field, fieldState } = useController({ control, name });
  const fieldProps = {
    label: t('departmentField.label'),
    hint,
    error: fieldState.error?.message,
  };

  // The first department can be created from this field, after the form took its defaults.
  const { value, onChange } = field;
  const defaultId = getDefaultDepartmentId(departments);
  useEffect(() => {
    if (!value && defaultId) {
      onChange(defaultId);
    }
  }, [value, defaultId, onChange]);

  if (departments.length === 0) {
    return (
      <Field {...fieldProps}>
        <Banner
          message={t('departmentField.none')}
          action={{
            label: t('departments.add'),
            onPress: () => navigation.navigate('DepartmentForm'),
          }}
        />
      </Field>
    );
  }
  return (
    <SelectField<string>
      {...fieldProps}
      options={departments.map(department => ({
        value: department.id,
        label: department.name,
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
