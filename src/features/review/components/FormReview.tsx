import { useTranslation } from 'react-i18next';
import {
  Button,
  Grid,
  ScreenLayout,
  TextField,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { ChangeCard } from '../../../shared/workshop';
import {
  useFormReviewViewModel,
  type FormReviewOptions,
} from '../viewmodels/useFormReviewViewModel';
import BatchPosition from './BatchPosition';
import FormSections from './FormSections';
import OutcomeBanner from './OutcomeBanner';
import RejectSheet from './RejectSheet';

interface Props extends FormReviewOptions {
  batch?: { position: number; total: number; onNext(): void };
}

/** The review of one form. Give it the form's ID as `key`, so that no state carries over to the next form. */
export default function FormReview({ batch, ...options }: Props) {
  const { t } = useTranslation('review');
  const navigation = useAppNavigation();
  const model = useFormReviewViewModel(options);
  const { content, decision } = model;
  const { productId } = options;
  const newerFormId =
    !model.isAwaitingReview && content?.row.job?.pendingFormId;

  async function showNextForm(): Promise<void> {
    if (await decision.confirmLeaving()) {
      batch?.onNext();
    }
  }

  function renderFooter() {
    if (model.canDecide) {
      return (
        <Grid>
          <Button
            variant="dangerSecondary"
            icon="arrow-u-left-top"
            label={t('reject')}
            isLocked={!model.isSettled}
            onPress={decision.rejectSheet.open}
          />
          <Button
            variant="success"
            icon="check"
            label={t('approve')}
            isLocked={!model.isSettled}
            onPress={decision.approve}
          />
        </Grid>
      );
    }
    if (batch && !model.isLoading) {
      return <Button label={t('batch.next')} onPress={showNextForm} />;
    }
    return (
      newerFormId && (
        <Button
          label={t('outcome.openNewer')}
          onPress={() =>
            navigation.replace('Review', { productId, formId: newerFormId })
          }
        />
      )
    );
  }

  return (
    <ScreenLayout
      title={t('title')}
      subtitle={
        content
          ? t('subtitle', { productId, name: content.form.submittedByName })
          : productId
      }
      headerAccessory={
        batch && <BatchPosition position={batch.position} total={batch.total} />
      }
      actions={
        batch
          ? [
              {
                icon: 'skip-next-outline',
                label: t('batch.skip'),
                onPress: showNextForm,
              },
            ]
          : []
      }
      isLoading={model.isLoading}
      isFetching={model.isFetching}
      error={model.error}
      footer={renderFooter()}
    >
      {model.failedChange && <ChangeCard change={model.failedChange} />}
      {content && !model.isAwaitingReview && (
        <OutcomeBanner
          row={content.row}
          review={content.form.review}
          hasPendingDecision={model.hasPendingDecision}
        />
      )}
      {content && <FormSections {...content} />}
      {model.canDecide && (
        <TextField
          multiline
          label={t('comment.optional')}
          value={decision.draft.comment}
          onChangeText={comment =>
            decision.setDraft({ ...decision.draft, comment })
          }
          error={decision.approvalCommentError}
        />
      )}
      <RejectSheet
        isOpen={decision.rejectSheet.isOpen}
        productId={productId}
        draft={decision.draft}
        commentError={decision.rejectionCommentError}
        onChangeDraft={decision.setDraft}
        onSubmit={decision.reject}
        onClose={decision.rejectSheet.close}
      />
    </ScreenLayout>
  );
}
