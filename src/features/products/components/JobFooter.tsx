import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import type { ProductRow } from '../../../shared/api';
import { Button, Grid } from '../../../shared/components';
import { hasActiveJob } from '../../../shared/domain';
import { createStyles } from '../../../shared/theme';
import { ChangeCard } from '../../../shared/workshop';
import { AssignSheet } from '../../assignment';
import { useJobFooterViewModel } from '../viewmodels/useJobFooterViewModel';
import PauseReasonSheet from './PauseReasonSheet';

interface Props {
  row: ProductRow;
}

/** The job actions that the product's status allows. */
export default function JobFooter({ row }: Props) {
  const { t } = useTranslation('products');
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const model = useJobFooterViewModel(row);
  const { status, pendingFormId } = model;
  const isPaused = status === 'paused';
  if (model.failedChange) {
    // A long rejection comment or large text must not push the screen's content away.
    return (
      <ScrollView style={{ maxHeight: height / 2 }}>
        <ChangeCard change={model.failedChange} />
      </ScrollView>
    );
  }
  return (
    <>
      {status === 'unassigned' && (
        <Button
          icon="account-plus-outline"
          label={t('actions.assign')}
          onPress={model.assignSheet.open}
        />
      )}
      {status === 'in_progress' && (
        <Button
          variant="text"
          icon="comment-text-outline"
          label={t('actions.pauseWithReason')}
          onPress={model.reasonSheet.open}
          style={styles.reasonButton}
        />
      )}
      {hasActiveJob(row) && (
        <Grid>
          {/* One instance for both labels, so that a double tap cannot pause and then resume. */}
          <Button
            variant={isPaused ? 'primary' : 'secondary'}
            icon={isPaused ? 'play-outline' : 'pause'}
            label={t(isPaused ? 'actions.resume' : 'actions.pause')}
            isLocked={!model.isSettled}
            onPress={() => (isPaused ? model.resumeJob() : model.pauseJob())}
          />
          <Button
            variant={isPaused ? 'secondary' : 'primary'}
            icon="swap-horizontal"
            label={t('actions.reassign')}
            onPress={model.assignSheet.open}
          />
        </Grid>
      )}
      {status === 'completed' && pendingFormId && (
        <Button
          icon="clipboard-check-outline"
          label={t('actions.review')}
          onPress={() => model.openReview(pendingFormId)}
        />
      )}
      {status === 'approved' && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('actions.newJob')}
          onPress={model.assignSheet.open}
        />
      )}
      <AssignSheet
        rows={[row]}
        isOpen={model.assignSheet.isOpen}
        onClose={model.assignSheet.close}
      />
      <PauseReasonSheet
        productId={row.id}
        isOpen={model.reasonSheet.isOpen}
        onClose={model.reasonSheet.close}
        onSelect={model.pauseJob}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The touch target overlaps the footer's padding and gap, which keeps the footer short.
  reasonButton: { marginVertical: -spacing.sm },
}));
