import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../shared/components';
import type { SelectionModel } from '../viewmodels/useSelection';

interface Props {
  selection: SelectionModel;
  onAssign(): void;
}

export default function SelectionFooter({ selection, onAssign }: Props) {
  const { t } = useTranslation('jobs');
  const count = selection.selectedRows.length;
  const { isAllSelected } = selection;
  return (
    <Row align="stretch" isWrapping>
      <Button
        variant="secondary"
        label={t(
          isAllSelected ? 'selection.deselectAll' : 'selection.selectAll',
        )}
        isDisabled={!isAllSelected && !selection.canSelectAll}
        onPress={isAllSelected ? selection.reset : selection.selectAll}
        style={styles.secondary}
      />
      <Button
        label={t('selection.assign', { count })}
        isDisabled={count === 0}
        onPress={onAssign}
        style={styles.primary}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 8, flexBasis: '50%' },
});
