import { useTranslation } from 'react-i18next';
import { Banner, Chip, ChipRow } from '../../../shared/components';
import type { AssignViewModel } from '../viewmodels/useAssignViewModel';

interface Props {
  model: AssignViewModel;
}

/** Explains why the sheet covers fewer garments than were selected. */
export default function SelectionNotices({ model }: Props) {
  const { t } = useTranslation('assignment');
  const { departments, exclusionMessage } = model;
  return (
    <>
      {exclusionMessage ? (
        <Banner
          tone="warning"
          title={t('exclusions.title')}
          message={exclusionMessage}
        />
      ) : null}
      {departments.length > 1 && (
        <>
          <Banner
            message={t('departments.notice', { count: departments.length })}
          />
          <ChipRow>
            {departments.map(({ id, name, rowCount, isSelected }) => (
              <Chip
                key={id}
                label={t('departments.option', { name, count: rowCount })}
                isSelected={isSelected}
                onPress={() => model.selectDepartment(id)}
              />
            ))}
          </ChipRow>
        </>
      )}
    </>
  );
}
