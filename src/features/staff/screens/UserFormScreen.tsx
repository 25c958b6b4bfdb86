import { useTranslation } from 'react-i18next';
import { FormLayout, FormTextField } from '../../../shared/components';
import DepartmentField from '../components/DepartmentField';
import RoleField from '../components/RoleField';
import UserStatusCard from '../components/UserStatusCard';
import { useUserFormViewModel } from '../viewmodels/useUserFormViewModel';

export default function UserFormScreen() {
  const { t } = useTranslation(['staff', 'common']);
  const { control, layoutProps, user, isNew, needsDepartment } =
    useUserFormViewModel();
  return (
    <FormLayout
      {...layoutProps}
      title={t(isNew ? 'users.create' : 'users.edit')}
      subtitle={user?.displayName}
      submitLabel={t('common:actions.save')}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={isNew}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('users.email')}
        hint={t('users.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RoleField control={control} />
      {needsDepartment && (
        <DepartmentField control={control} name="departmentId" />
      )}
      {user && <UserStatusCard user={user} />}
    </FormLayout>
  );
}
