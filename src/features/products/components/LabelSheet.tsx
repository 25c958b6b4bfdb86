import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner, IconDisc, ListRow, Sheet } from '../../../shared/components';
import { useTheme } from '../../../shared/theme';
import { LABEL_LAYOUTS, type LabelTarget } from '../services/labels';
import { useLabelViewModel } from '../viewmodels/useLabelViewModel';

const LAYOUT_ICONS = {
  a4: 'view-grid-outline',
  letter: 'view-module-outline',
  roll: 'printer-pos-outline',
} as const;

interface Props {
  target: LabelTarget;
  isOpen: boolean;
  onClose(): void;
}

export default function LabelSheet({ target, isOpen, onClose }: Props) {
  const { t } = useTranslation(['products', 'common']);
  const { colors } = useTheme();
  const model = useLabelViewModel(target, onClose);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={model.close}
      title={t(
        'productId' in target ? 'labels.productTitle' : 'labels.orderTitle',
      )}
      subtitle={t('labels.subtitle')}
    >
      {!model.isOnline && (
        <Banner tone="warning" message={t('labels.needsConnection')} />
      )}
      {model.isOnline && model.errorMessage ? (
        <Banner tone="error" message={model.errorMessage} />
      ) : null}
      {LABEL_LAYOUTS.map(layout => (
        <ListRow
          key={layout}
          isCard
          title={t(`labels.layouts.${layout}.title`)}
          subtitle={t(`labels.layouts.${layout}.description`)}
          leading={<IconDisc icon={LAYOUT_ICONS[layout]} isSquare />}
          hasChevron={model.pendingLayout !== layout}
          trailing={
            model.pendingLayout === layout && (
              <ActivityIndicator
                aria-label={t('common:loading')}
                color={colors.link}
              />
            )
          }
          onPress={model.isOnline ? () => model.shareLabels(layout) : undefined}
        />
      ))}
    </Sheet>
  );
}
