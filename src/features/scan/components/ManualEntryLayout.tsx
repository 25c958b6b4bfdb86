import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  ScreenLayout,
  TextField,
} from '../../../shared/components';
import type { ScanViewModel } from '../viewmodels/useScanViewModel';
import AssignBatchButton from './AssignBatchButton';
import BatchTags from './BatchTags';
import FeedbackNotice from './FeedbackNotice';
import ModeControl from './ModeControl';
import Notice from './Notice';

interface Props {
  model: ScanViewModel;
}

export default function ManualEntryLayout({ model }: Props) {
  const { t } = useTranslation('scan');
  const { problem, resolveProblem } = model.camera;
  const cameraAction = {
    icon: 'qrcode-scan',
    label: t('manualEntry.close'),
    onPress: model.manualEntry.close,
  } as const;
  const footer = model.isBatchScan ? (
    <AssignBatchButton
      rowCount={model.batchRows.length}
      onPress={model.openAssignSheet}
    />
  ) : (
    <Button
      icon="magnify"
      label={t('manualEntry.find')}
      onPress={model.submitTypedId}
    />
  );

  return (
    <ScreenLayout
      title={t('title')}
      actions={problem ? [] : [cameraAction]}
      footer={footer}
    >
      {problem && (
        <Notice
          icon="camera-off-outline"
          tone="paused"
          title={t(`camera.${problem}.title`)}
          message={t(`camera.${problem}.message`)}
          action={{
            label: t(`camera.${problem}.action`),
            onPress: resolveProblem,
          }}
        />
      )}
      <ModeControl mode={model.mode} onChange={model.changeMode} />
      <TextField
        label={t('manualEntry.label')}
        hint={model.feedback ? undefined : t('manualEntry.hint')}
        error={model.isIdMissing ? t('manualEntry.required') : undefined}
        value={model.typedId}
        onChangeText={model.changeTypedId}
        onSubmitEditing={model.submitTypedId}
        trailing={
          model.isBatchScan && (
            <IconButton
              icon="plus"
              label={t('manualEntry.add')}
              onPress={model.submitTypedId}
            />
          )
        }
        autoFocus={!problem}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint={model.isBatchScan ? 'next' : 'search'}
        submitBehavior={model.isBatchScan ? 'submit' : 'blurAndSubmit'}
      />
      {model.feedback && (
        <FeedbackNotice
          feedback={model.feedback}
          onCreateProduct={model.createProduct}
        />
      )}
      {model.isBatchScan && model.batchRows.length > 0 && (
        <BatchTags rows={model.batchRows} onRemove={model.removeRows} />
      )}
    </ScreenLayout>
  );
}
