import { useTranslation } from 'react-i18next';
import {
  Button,
  DateField,
  Grid,
  SelectField,
} from '../../../shared/components';
import { usePriorityOptions } from '../../../shared/workshop';
import type { AssignViewModel } from '../viewmodels/useAssignViewModel';

interface Props {
  model: AssignViewModel;
}

export default function AssignFooter({ model }: Props) {
  const { t } = useTranslation('assignment');
  const priorityOptions = usePriorityOptions();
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
          options={priorityOptions}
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
