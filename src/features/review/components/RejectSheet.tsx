import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  ChipRow,
  Field,
  Sheet,
  TextField,
} from '../../../shared/components';
import type { ReviewDraft } from '../../../shared/domain';
import { REJECTION_REASONS } from '../services/decisions';

interface Props {
  isOpen: boolean;
  productId: string;
  /** Outlives the sheet, so closing it loses nothing. */
  draft: ReviewDraft;
  commentError: string | undefined;
  onChangeDraft(draft: ReviewDraft): void;
  onSubmit(): Promise<void>;
  onClose(): void;
}

export default function RejectSheet({
  isOpen,
  productId,
  draft,
  commentError,
  onChangeDraft,
  onSubmit,
  onClose,
}: Props) {
  const { t } = useTranslation(['review', 'common']);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('rejectSheet.title')}
      subtitle={productId}
      footer={
        <Button
          variant="danger"
          icon="arrow-u-left-top"
          label={t('rejectSheet.submit')}
          onPress={onSubmit}
        />
      }
    >
      <TextField
        multiline
        label={t('comment.required')}
        placeholder={t('comment.placeholder')}
        value={draft.comment}
        onChangeText={comment => onChangeDraft({ ...draft, comment })}
        error={commentError}
      />
      <Field label={t('rejectSheet.reasons')}>
        <ChipRow isWrapping>
          {REJECTION_REASONS.map(reason => (
            <Chip
              key={reason}
              role="checkbox"
              label={t(`common:rejectionReason.${reason}`)}
              isSelected={draft.reasons.includes(reason)}
              onPress={() =>
                onChangeDraft({
                  ...draft,
                  reasons: xor(draft.reasons, [reason]),
                })
              }
            />
          ))}
        </ChipRow>
      </Field>
    </Sheet>
  );
}
