import { useTranslation } from 'react-i18next';
import {
  Button,
  DateField,
  Grid,
  SelectField,
} from '../../../shared/components';
import { PRIORITIES } from '../../../shared/domain';
import type { AssignViewModel } from '../viewmodels/useAssignViewModel';

interface Props {
  model: AssignViewModel;
}

export default function AssignFooter({ model }: Props) {
  const { t } = useTranslation(['assignment', 'common']);
  return (
    <>
      <Grid>
        <DateField
          isCompact
          label={t('dueDate')}
          placeholder={t('mixedValue')}
          dateStyle="weekday"
          value={model.dueDate ?? null}
          onChange={dueDate => model.updateSchedule({ dueDate })}
        />
        <SelectField
          isCompact
          label={t('priority')}
          placeholder={t('mixedValue')}
          options={PRIORITIES.map(value => ({
            value,
            label: t(`common:priority.${value}`),
          }))}
          value={model.priority}
          onChange={priority => model.updateSchedule({ priority })}
        />
      </Grid>
      <Button
        label={model.submitLabel}
        isDisabled={!model.canSubmit}
        onPress={model.submitAssignment}
      />
    </>
  );
}
