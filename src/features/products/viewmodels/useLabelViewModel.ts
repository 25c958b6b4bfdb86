import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../shared/api';
import { useDevice } from '../../../shared/device/DeviceContext';
import {
  EXPORT_DIRECTORY,
  useIsOnline,
  useWorkspace,
} from '../../../shared/sync';
import { useErrorMessage } from '../../../shared/workshop';
import {
  buildLabelFileName,
  buildLabelRoute,
  type LabelLayout,
  type LabelTarget,
} from '../services/labels';

export function useLabelViewModel(target: LabelTarget, onClose: () => void) {
  const { t } = useTranslation('products');
  const { files } = useWorkspace();
  const { shareSheet } = useDevice();
  const getErrorMessage = useErrorMessage();
  const sharing = useMutation({
    async mutationFn(layout: LabelLayout) {
      const fileName = buildLabelFileName(target, layout);
      const uri = await files.download(
        `${EXPORT_DIRECTORY}/${fileName}`,
        buildLabelRoute(target, layout),
      );
      await shareSheet.shareFile({
        uri,
        fileName,
        mimeType: 'application/pdf',
      });
    },
    onSuccess: onClose,
  });
  const { error } = sharing;
  const isEmpty = error instanceof ApiError && error.status === 404;

  return {
    isOnline: useIsOnline(),
    pendingLayout: sharing.isPending ? sharing.variables : null,
    errorMessage:
      error && (isEmpty ? t('labels.nothingToPrint') : getErrorMessage(error)),
    shareLabels(layout: LabelLayout) {
      if (!sharing.isPending) {
        sharing.mutate(layout);
      }
    },
    close() {
      sharing.reset();
      onClose();
    },
  };
}
