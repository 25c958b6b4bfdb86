import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

interface Props {
  position: number;
  total: number;
}

export default function BatchPosition({ position, total }: Props) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Text
        variant="label"
        tone="onHeader"
        isTabular
        maxFontSizeMultiplier={1.2}
      >
        {t('batch.position', { position, total })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  pill: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.headerOutline,
    backgroundColor: colors.headerSurface,
  },
}));
