import { StyleSheet } from 'react-native';
import type { TextTone } from '../../theme';
import Icon, { type IconName } from '../base/Icon';
import Row from '../base/Row';
import Text from '../base/Text';

interface Props {
  icon: IconName;
  label: string;
  tone?: TextTone;
  variant?: 'bodySmall' | 'label' | 'caption';
  numberOfLines?: number;
}

export default function IconLabel({
  icon,
  label,
  tone = 'secondary',
  variant = 'bodySmall',
  numberOfLines,
}: Props) {
  return (
    <Row align="flex-start" style={styles.row}>
      <Icon
        name={icon}
        size={variant === 'caption' ? 14 : 16}
        tone={tone}
        textVariant={variant}
      />
      <Text
        variant={variant}
        weight={variant === 'caption' ? 'medium' : undefined}
        tone={tone}
        numberOfLines={numberOfLines}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1, gap: 6 } });
