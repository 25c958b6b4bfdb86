import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../shared/theme';
import { encodeQrCode } from '../services/encodeQrCode';

/** A whole number of points for each module keeps the edges sharp. */
const MODULE_SIZE = 7;

interface Props {
  text: string;
  label: string;
}

export default function QrCode({ text, label }: Props) {
  const { colors } = useTheme();
  const { path, size } = useMemo(() => encodeQrCode(text), [text]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg
        width={size * MODULE_SIZE}
        height={size * MODULE_SIZE}
        viewBox={`0 0 ${size} ${size}`}
      >
        <Rect width={size} height={size} rx={2} fill={colors.qrBackground} />
        <Path d={path} fill={colors.qrForeground} />
      </Svg>
    </View>
  );
}
