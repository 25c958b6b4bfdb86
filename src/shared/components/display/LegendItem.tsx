import { View } from 'react-native';
import { createStyles } from '../../theme';
import Row from '../base/Row';
import Text from '../base/Text';

interface Props {
  label: string;
  color: string;
}

export default function LegendItem({ label, color }: Props) {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ radius }) => ({
  swatch: { width: 8, height: 8, borderRadius: radius.pill },
}));
