import { View } from 'react-native';
import { createStyles } from '../../theme';
import Touchable from '../base/Touchable';
import RowContent from '../display/RowContent';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, so the track is drawn instead of nesting a second switch in it. */
export default function SwitchRow({
  label,
  hint,
  value,
  isDisabled,
  onChange,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <RowContent title={label} subtitle={hint} />
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disabled: { opacity: 0.5 },
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
  },
}));
