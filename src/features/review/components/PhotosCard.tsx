import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionCard, Text, Touchable } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import Photo from './Photo';
import PhotoViewer from './PhotoViewer';

interface Props {
  photoKeys: readonly string[];
}

export default function PhotosCard({ photoKeys }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('review');
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <SectionCard title={t('photos.title')}>
      {photoKeys.length === 0 ? (
        <Text variant="bodySmall" tone="muted">
          {t('photos.empty')}
        </Text>
      ) : (
        <View style={styles.gallery}>
          {photoKeys.map((photoKey, index) => (
            <View key={photoKey} style={styles.cell}>
              <Touchable
                aria-label={t('photos.label', {
                  position: index + 1,
                  total: photoKeys.length,
                })}
                onPress={() => setOpenIndex(index)}
                style={styles.thumbnail}
              >
                <Photo photoKey={photoKey} />
              </Touchable>
            </View>
          ))}
        </View>
      )}
      {openIndex !== null && (
        <PhotoViewer
          photoKeys={photoKeys}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </SectionCard>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  gallery: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', aspectRatio: 1, padding: spacing.xs },
  thumbnail: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
