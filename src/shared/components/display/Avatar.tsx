import { View } from 'react-native';
import {
  avatarTones,
  createStyles,
  useTheme,
  type BadgeTone,
} from '../../theme';
import Text from '../base/Text';

interface Props {
  name: string;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  return words
    .filter((_, index) => index === 0 || index === words.length - 1)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** A name has the same tone on every screen. */
function getTone(name: string): BadgeTone {
  const hash = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return avatarTones[hash % avatarTones.length] ?? 'inProgress';
}

export default function Avatar({ name, size = 40 }: Props) {
  const styles = useStyles();
  const { foreground, background } = useTheme().colors.badges[getTone(name)];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      <Text
        variant={size > 48 ? 'title' : 'label'}
        color={foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radius }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
