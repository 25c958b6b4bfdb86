import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Column,
  Footer,
  IconButton,
  MAX_PINNED_FONT_SCALE,
  MaxFontScaleContext,
  Row,
  Screen,
  ScreenBanner,
  Text,
} from '../../../shared/components';
import { useDevice } from '../../../shared/device/DeviceContext';
import { createStyles } from '../../../shared/theme';
import type { ScanViewModel } from '../viewmodels/useScanViewModel';
import AssignBatchButton from './AssignBatchButton';
import BatchTags from './BatchTags';
import FeedbackNotice from './FeedbackNotice';
import ModeControl from './ModeControl';
import Viewfinder from './Viewfinder';

interface Props {
  model: ScanViewModel;
}

export default function CameraLayout({ model }: Props) {
  const { t } = useTranslation(['scan', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { ScannerView } = useDevice().camera;
  const { camera } = model;
  const manualEntryAction = {
    icon: 'keyboard-outline',
    label: t('manualEntry.open'),
    onPress: model.manualEntry.open,
  } as const;

  return (
    // Nothing on this screen scrolls away.
    <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
      <Screen style={styles.screen}>
        {camera.isGranted && (
          <View style={StyleSheet.absoluteFill}>
            <ScannerView
              isActive={model.isCameraActive}
              isTorchOn={camera.isTorchOn}
              onCode={model.handleCameraRead}
              onError={camera.reportFailure}
            />
          </View>
        )}
        <View style={[styles.header, { marginTop: insets.top }]}>
          <Row style={styles.titleRow}>
            <IconButton
              variant="header"
              icon="close"
              label={t('common:actions.close')}
              onPress={model.closeScreen}
            />
            <Column isFlexible>
              <Text role="heading" variant="title" tone="onHeader">
                {t('title')}
              </Text>
            </Column>
            <IconButton
              variant="header"
              icon={camera.isTorchOn ? 'flashlight-off' : 'flashlight'}
              label={t(camera.isTorchOn ? 'torchOff' : 'torchOn')}
              isDisabled={!camera.isGranted}
              onPress={camera.toggleTorch}
            />
          </Row>
          <ScreenBanner />
        </View>
        <Viewfinder>
          {model.feedback && (
            <FeedbackNotice
              feedback={model.feedback}
              onCreateProduct={model.createProduct}
            />
          )}
        </Viewfinder>
        <Footer hasDivider={false} style={styles.panel}>
          <ScrollView
            style={styles.scrollArea}
            contentContainerStyle={styles.panelContent}
          >
            <ModeControl mode={model.mode} onChange={model.changeMode} />
            {model.isBatchScan && (
              <BatchTags
                rows={model.batchRows}
                onRemove={model.removeRows}
                action={manualEntryAction}
              />
            )}
          </ScrollView>
          {model.isBatchScan ? (
            <AssignBatchButton
              rowCount={model.batchRows.length}
              onPress={model.openAssignSheet}
            />
          ) : (
            <Button variant="secondary" {...manualEntryAction} />
          )}
        </Footer>
      </Screen>
    </MaxFontScaleContext>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  screen: { backgroundColor: colors.scannerBackground, overflow: 'hidden' },
  // The viewfinder's scrim extends over the whole screen.
  header: { zIndex: 1 },
  titleRow: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  panel: {
    maxHeight: '50%',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  scrollArea: { flexGrow: 0, marginHorizontal: -spacing.lg },
  panelContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
}));
