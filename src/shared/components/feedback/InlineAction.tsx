import { StyleSheet } from 'react-native';
import { useSinglePress } from '../../hooks';
import Text from '../base/Text';
import Touchable from '../base/Touchable';
import type { ButtonAction } from '../controls/Button';

interface Props extends ButtonAction {
  color: string;
}

/** The text button of a banner or a toast. */
export default function InlineAction({ label, onPress, color }: Props) {
  const { isLocked, handlePress } = useSinglePress(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={isLocked}
      onPress={handlePress}
      style={styles.action}
    >
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ action: { maxWidth: '40%' } });
