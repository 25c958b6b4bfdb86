import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Row, Text } from '../../../shared/components';
import { formatNumber } from '../../../shared/i18n';
import type { ComparedMeasurement } from '../services/compareMeasurements';

interface Props {
  measurement: ComparedMeasurement;
}

function formatDifference(difference: number): string {
  const sign = difference > 0 ? '+' : '−';
  return (difference === 0 ? '' : sign) + formatNumber(Math.abs(difference));
}

export default function DifferenceCell({
  measurement: { verdict, difference },
}: Props) {
  const { t } = useTranslation('review');
  if (verdict === 'noTarget') {
    return null;
  }
  const tone = verdict === 'within' ? 'success' : 'danger';
  const text =
    difference === null
      ? t('measurements.missing')
      : formatDifference(difference);
  return (
    <Row gap="xs" justify="flex-end" isWrapping>
      <Text variant="label" tone={tone} isTabular>
        {text}
      </Text>
      {verdict !== 'missing' && (
        <View accessible role="img" aria-label={t(`measurements.${verdict}`)}>
          <Icon
            name={verdict === 'within' ? 'check' : 'alert-circle'}
            size={16}
            textVariant="label"
            tone={tone}
          />
        </View>
      )}
    </Row>
  );
}
