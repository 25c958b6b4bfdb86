import { formatNumber } from '../../i18n';
import Column from '../base/Column';
import Row from '../base/Row';
import Text from '../base/Text';
import ProgressBar from './ProgressBar';

export interface Bar {
  label: string;
  value: number;
  valueLabel?: string;
}

interface Props {
  bars: readonly Bar[];
}

export default function BarChart({ bars }: Props) {
  const maximum = Math.max(...bars.map(bar => bar.value));
  return (
    <Column gap="md">
      {bars.map((bar, index) => (
        <Column key={index} accessible gap="xs">
          <Row align="flex-end">
            <Column isFlexible>
              <Text variant="label" numberOfLines={2}>
                {bar.label}
              </Text>
            </Column>
            <Text variant="label" isTabular>
              {bar.valueLabel ?? formatNumber(bar.value)}
            </Text>
          </Row>
          <ProgressBar segments={[bar]} total={maximum} />
        </Column>
      ))}
    </Column>
  );
}
