import { View } from 'react-native';
import { createStyles } from '../../theme';
import Text from '../base/Text';

interface Props {
  id: string;
}

export default function IdTag({ id }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <Text
        variant="caption"
        weight="bold"
        isTabular
        numberOfLines={1}
        ellipsizeMode="middle"
      >
        {id}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  tag: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tag,
    backgroundColor: colors.surfaceVariant,
  },
}));
