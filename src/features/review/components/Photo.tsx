import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../shared/components';
import { usePhotoUri } from '../../../shared/sync';
import { useTheme } from '../../../shared/theme';

interface Props {
  photoKey: string;
  isFullScreen?: boolean;
}

/** Fills its parent. Full screen, the thumbnail stands in until the full photo has loaded. */
export default function Photo({ photoKey, isFullScreen = false }: Props) {
  const { t } = useTranslation('review');
  const { colors } = useTheme();
  const thumbnail = usePhotoUri(photoKey, 'thumbnail');
  const photo = usePhotoUri(photoKey, isFullScreen ? 'full' : 'thumbnail');
  const [undecodableUri, setUndecodableUri] = useState<string>();
  const uri = [photo.data, thumbnail.data].find(
    candidate => candidate && candidate !== undecodableUri,
  );
  const color = isFullScreen ? colors.onScanner : colors.textMuted;

  if (uri) {
    return (
      <Image
        source={{ uri }}
        resizeMode={isFullScreen ? 'contain' : 'cover'}
        // Android would otherwise decode a local file at the view's size, which blurs when zoomed.
        resizeMethod="scale"
        onError={() => setUndecodableUri(uri)}
        style={styles.fill}
      />
    );
  }
  return (
    <View style={[styles.fill, styles.placeholder]}>
      {photo.isFetching ? (
        <ActivityIndicator color={color} />
      ) : (
        <>
          <Icon name="image-off-outline" size={24} color={color} />
          <Text
            variant="caption"
            color={color}
            align="center"
            allowFontScaling={isFullScreen}
          >
            {t('photos.failed')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 4,
  },
});
