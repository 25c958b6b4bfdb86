import { View } from 'react-native';
import { createStyles, useTheme, type BadgeTone } from '../../theme';
import Icon, { type IconName } from '../base/Icon';
import Text from '../base/Text';

interface Props {
  label: string;
  tone: BadgeTone;
  icon?: IconName;
}

export default function Badge({ label, tone, icon }: Props) {
  const styles = useStyles();
  const { foreground, background } = useTheme().colors.badges[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && (
        <Icon name={icon} size={14} color={foreground} textVariant="caption" />
      )}
      <Text
        variant="caption"
        weight="medium"
        color={foreground}
        numberOfLines={2}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
}));
