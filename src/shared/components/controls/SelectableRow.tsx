import { createStyles } from '../../theme';
import Touchable from '../base/Touchable';
import RowContent, { type RowContentProps } from '../display/RowContent';
import SelectionMark from './SelectionMark';

interface Props extends RowContentProps {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): unknown;
}

export default function SelectableRow({
  role = 'radio',
  isSelected,
  isDisabled,
  onPress,
  ...content
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.row,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <RowContent {...content} />
      <SelectionMark role={role} isSelected={isSelected} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.link,
    boxShadow: `inset 0 0 0 1px ${colors.link}`,
    backgroundColor: colors.primaryContainer,
  },
  disabled: { opacity: 0.5 },
}));
