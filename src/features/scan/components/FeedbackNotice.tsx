import truncate from 'lodash/truncate';
import { useTranslation } from 'react-i18next';
import { statusAppearance } from '../../../shared/components';
import { MAXIMUM_SELECTION_SIZE } from '../../assignment';
import type { FeedbackKind, ScanFeedback } from '../services/feedback';
import Notice, { type NoticeAppearance } from './Notice';

// A foreign QR code can hold thousands of characters.
const MAXIMUM_SHOWN_ID_LENGTH = 64;

const APPEARANCES: Record<FeedbackKind, NoticeAppearance> = {
  searching: { icon: 'magnify', tone: 'inProgress' },
  notFound: { icon: 'magnify-close', tone: 'overdue' },
  notFoundInDepartment: { icon: 'magnify-close', tone: 'overdue' },
  unavailableOffline: { icon: 'cloud-off-outline', tone: 'paused' },
  lookupFailed: { icon: 'alert-circle-outline', tone: 'overdue' },
  added: { icon: 'check', tone: 'approved' },
  duplicate: { icon: 'check-all', tone: 'inProgress' },
  batchFull: { icon: 'playlist-remove', tone: 'paused' },
  completed: { icon: statusAppearance.completed.icon, tone: 'paused' },
  approved: { icon: statusAppearance.approved.icon, tone: 'paused' },
  cancelled: { icon: statusAppearance.cancelled.icon, tone: 'paused' },
  failedChange: { icon: 'sync-alert', tone: 'overdue' },
};

interface Props {
  feedback: ScanFeedback;
  onCreateProduct?(): void;
}

export default function FeedbackNotice({ feedback, onCreateProduct }: Props) {
  const { t } = useTranslation('scan');
  const { kind, productId, garmentType = '' } = feedback;
  return (
    <Notice
      {...APPEARANCES[kind]}
      title={t(`feedback.${kind}.title`)}
      message={t(`feedback.${kind}.message`, {
        productId: truncate(productId, {
          length: MAXIMUM_SHOWN_ID_LENGTH,
          omission: '…',
        }),
        garmentType,
        maximum: MAXIMUM_SELECTION_SIZE,
      })}
      action={
        onCreateProduct && {
          icon: 'plus',
          label: t('createProduct'),
          onPress: onCreateProduct,
        }
      }
    />
  );
}
