import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import ImageViewer from 'react-native-image-zoom-viewer';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '../../../shared/components';
import { createStyles, useTheme } from '../../../shared/theme';
import Photo from './Photo';

interface Props {
  photoKeys: readonly string[];
  initialIndex: number;
  onClose(): void;
}

const renderNothing = () => <View />;

const renderPhoto = ({ source }: { source: { uri: string } }) => (
  <Photo photoKey={source.uri} isFullScreen />
);

export default function PhotoViewer({
  photoKeys,
  initialIndex,
  onClose,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation(['review', 'common']);
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);
  // Given a size, the viewer fetches nothing itself, so `url` can carry the key to `Photo`.
  const images = useMemo(
    () => photoKeys.map(url => ({ url, width, height })),
    [photoKeys, width, height],
  );
  const label = t('photos.label', {
    position: index + 1,
    total: photoKeys.length,
  });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={t('photos.title')}
        onAccessibilityEscape={onClose}
        style={styles.viewer}
      >
        {/* The library adds unlabelled touch areas. The pager below offers the same actions. */}
        <View aria-hidden style={styles.viewer}>
          <ImageViewer
            imageUrls={images}
            index={index}
            onChange={shownIndex => setIndex(shownIndex ?? 0)}
            renderImage={renderPhoto}
            renderIndicator={renderNothing}
            backgroundColor={colors.scannerBackground}
            saveToLocalByLongPress={false}
            enableSwipeDown
            onSwipeDown={onClose}
          />
        </View>
        <View
          style={[
            styles.control,
            styles.close,
            { top: insets.top + spacing.sm },
          ]}
        >
          <IconButton
            variant="header"
            icon="close"
            label={t('common:actions.close')}
            onPress={onClose}
          />
        </View>
        <View
          style={[
            styles.control,
            styles.pager,
            { bottom: insets.bottom + spacing.lg },
          ]}
        >
          <IconButton
            variant="header"
            icon="chevron-left"
            label={t('photos.previous')}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Text variant="label" color={colors.onScanner} aria-live="polite">
            {label}
          </Text>
          <IconButton
            variant="header"
            icon="chevron-right"
            label={t('photos.next')}
            isDisabled={index === photoKeys.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  viewer: { flex: 1, backgroundColor: colors.scannerBackground },
  control: {
    position: 'absolute',
    borderRadius: radius.card,
    backgroundColor: colors.scannerBackground,
  },
  close: { left: spacing.lg },
  pager: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
}));
