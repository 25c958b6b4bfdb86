import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  ChipRow,
  Row,
  SearchField,
  SegmentedControl,
  Text,
} from '../../../shared/components';
import type { CandidatePicker } from '../viewmodels/useCandidatePicker';

interface Props {
  picker: CandidatePicker;
}

export default function CandidateControls({ picker }: Props) {
  const { t } = useTranslation('assignment');
  return (
    <>
      <SegmentedControl
        label={t('modes.label')}
        options={picker.modes.map(value => ({
          value,
          label: t(`modes.${value}`),
        }))}
        value={picker.mode}
        onChange={picker.changeMode}
      />
      {picker.isSearchable && (
        <SearchField
          label={t('search')}
          value={picker.filters.query}
          onChangeText={query => picker.updateFilters({ query })}
        />
      )}
      {picker.skills.length > 0 && (
        <ChipRow>
          {[null, ...picker.skills].map(skill => (
            <Chip
              key={skill ?? ''}
              label={skill ?? t('anySkill')}
              isSelected={skill === picker.filters.skill}
              onPress={() => picker.updateFilters({ skill })}
            />
          ))}
        </ChipRow>
      )}
      {picker.mode === 'distribute' && picker.visibleCandidates.length > 0 && (
        <Row justify="space-between" isWrapping>
          <Text variant="bodySmall" tone="muted">
            {t('distributeHint')}
          </Text>
          <Button
            variant="text"
            label={t(
              picker.areAllVisibleSelected ? 'deselectAll' : 'selectAll',
            )}
            onPress={picker.toggleAllVisible}
          />
        </Row>
      )}
    </>
  );
}
