import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../i18n';
import { createStyles, type BadgeTone } from '../../theme';
import type { IconName } from '../base/Icon';
import Row from '../base/Row';
import Text from '../base/Text';
import Card from './Card';
import IconDisc from './IconDisc';

const MAX_LARGE_COUNT = 99;
/** Beyond this, one word is wider than a tile on a small phone. */
const MAX_LABEL_FONT_SCALE = 1.7;

interface Props {
  label: string;
  count: number;
  icon: IconName;
  tone: BadgeTone;
  onPress?(): unknown;
}

export default function CountTile({
  label,
  count,
  icon,
  tone,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={t('labelWithValue', { label, value: count })}
      style={styles.tile}
    >
      <Row gap="xs" justify="space-between" isWrapping>
        <IconDisc icon={icon} tone={tone} size={32} isSquare />
        <Text
          variant={count > MAX_LARGE_COUNT ? 'subtitle' : 'headline'}
          isTabular
        >
          {formatNumber(count)}
        </Text>
      </Row>
      <Text
        variant="caption"
        weight="medium"
        tone="secondary"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    paddingVertical: spacing.md,
    paddingHorizontal: 10,
  },
}));
