import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../shared/components';
import { ROLES, type UserValues } from '../services/staffForms';

interface Props {
  control: Control<UserValues>;
}

export default function RoleField({ control }: Props) {
  const { t } = useTranslation(['staff', 'common']);
  const { field, fieldState } = useController({ control, name: 'role' });
  return (
    <SelectField
      label={t('users.role')}
      placeholder={t('users.noRole')}
      hint={field.value ? t(`users.roleHint.${field.value}`) : undefined}
      error={fieldState.error?.message}
      options={ROLES.map(role => ({
        value: role,
        label: t(`common:role.${role}`),
        description: t(`users.roleHint.${role}`),
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
