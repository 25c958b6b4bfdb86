import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  Column,
  IconButton,
  TextField,
} from '../../../shared/components';
import { addSkills, suggestSkills } from '../services/skills';
import type { EmployeeValues } from '../services/staffForms';

interface Props {
  control: Control<EmployeeValues>;
  skillsInUse: readonly string[];
}

export default function SkillsField({ control, skillsInUse }: Props) {
  const { t } = useTranslation('staff');
  const { field: draft } = useController({ control, name: 'skillDraft' });
  const { field, fieldState } = useController({ control, name: 'skills' });
  const skills = field.value;

  function commitSkills(updatedSkills: string[]): void {
    field.onChange(updatedSkills);
    draft.onChange('');
  }

  function commitDraft(): void {
    commitSkills(addSkills(skills, draft.value, skillsInUse));
  }

  return (
    <Column gap="md">
      <TextField
        label={t('skills.label')}
        placeholder={t('skills.placeholder')}
        hint={skills.length === 0 ? t('skills.hint') : undefined}
        error={fieldState.error?.message}
        value={draft.value}
        onChangeText={draft.onChange}
        onSubmitEditing={commitDraft}
        submitBehavior="submit"
        returnKeyType="done"
        trailing={
          draft.value.trim() !== '' && (
            <IconButton
              icon="plus"
              label={t('skills.add')}
              onPress={commitDraft}
            />
          )
        }
      />
      <ChipRow isWrapping>
        {skills.map(skill => (
          <Chip
            key={skill}
            role="button"
            isSelected
            label={skill}
            accessibilityLabel={t('skills.removeNamed', { skill })}
            trailingIcon="close"
            onPress={() =>
              field.onChange(skills.filter(other => other !== skill))
            }
          />
        ))}
        {suggestSkills(skillsInUse, skills, draft.value).map(skill => (
          <Chip
            key={skill}
            icon="plus"
            label={skill}
            accessibilityLabel={t('skills.addNamed', { skill })}
            onPress={() => commitSkills([...skills, skill])}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
