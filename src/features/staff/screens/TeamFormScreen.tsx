import { useTranslation } from 'react-i18next';
import { FormLayout, FormTextField } from '../../../shared/components';
import DepartmentField from '../components/DepartmentField';
import MembersField from '../components/MembersField';
import { useTeamFormViewModel } from '../viewmodels/useTeamFormViewModel';

export default function TeamFormScreen() {
  const { t } = useTranslation(['staff', 'common']);
  const { control, layoutProps, isNew, memberFieldProps } =
    useTeamFormViewModel();
  return (
    <FormLayout
      {...layoutProps}
      title={t(isNew ? 'teams.create' : 'teams.edit')}
      submitLabel={t('common:actions.save')}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        autoFocus={isNew}
      />
      <DepartmentField control={control} name="departmentId" />
      <MembersField {...memberFieldProps} />
    </FormLayout>
  );
}
