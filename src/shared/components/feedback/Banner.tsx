import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme';
import Icon, { type IconName } from '../base/Icon';
import Text from '../base/Text';
import type { ButtonAction } from '../controls/Button';
import InlineAction from './InlineAction';
import { messageAppearance, type MessageTone } from './messageAppearance';

interface Props {
  tone?: MessageTone;
  icon?: IconName;
  /** A bold lead-in on the same line as `message`. */
  title?: string;
  message: string;
  action?: ButtonAction;
}

export default function Banner({
  tone = 'info',
  icon,
  title,
  message,
  action,
}: Props) {
  const styles = useStyles();
  const appearance = messageAppearance[tone];
  const { foreground, background } = useTheme().colors.badges[appearance.tone];
  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <View
        accessible
        role={tone === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.content}
      >
        <Icon
          name={icon ?? appearance.icon}
          size={18}
          color={foreground}
          textVariant="bodySmall"
        />
        <Text variant="bodySmall" color={foreground}>
          {title ? (
            <Text variant="label" color={foreground}>
              {title}{' '}
            </Text>
          ) : null}
          {message}
        </Text>
      </View>
      {action && <InlineAction {...action} color={foreground} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: 10,
  },
}));
