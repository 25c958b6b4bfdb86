import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, Skeleton } from '../../../shared/components';
import { useErrorMessage } from '../../../shared/workshop';
import { MAXIMUM_SELECTION_SIZE } from '../services/selection';
import type { AssignViewModel } from '../viewmodels/useAssignViewModel';

interface Props {
  model: AssignViewModel;
}

/** Says why the sheet lists no one. */
export default function AssignEmptyState({ model }: Props) {
  const { t } = useTranslation('assignment');
  const getErrorMessage = useErrorMessage();
  const { picker } = model;

  if (model.loadError) {
    return (
      <ErrorState
        message={getErrorMessage(model.loadError)}
        onRetry={model.refresh}
      />
    );
  }
  if (!model.isLoaded) {
    return <Skeleton />;
  }
  if (model.exceedsLimit) {
    return (
      <EmptyState
        icon="playlist-remove"
        tone="paused"
        title={t('empty.tooManyTitle')}
        message={t('empty.tooManyMessage', {
          count: model.selectedRowCount,
          maximum: MAXIMUM_SELECTION_SIZE,
        })}
      />
    );
  }
  if (model.rows.length === 0) {
    return (
      <EmptyState
        icon="hanger"
        tone="paused"
        title={t('empty.nothingAssignable')}
        message={model.exclusionMessage}
      />
    );
  }
  if (picker.hasCandidates) {
    return (
      <EmptyState
        icon="account-search-outline"
        title={t('empty.noMatchTitle')}
        secondaryAction={{
          label: t('empty.clearFilters'),
          onPress: picker.clearFilters,
        }}
      />
    );
  }
  const keyPrefix = `empty.${picker.assigneeType}` as const;
  return (
    <EmptyState
      icon="account-group-outline"
      title={t(`${keyPrefix}.title`, { department: model.departmentName })}
      message={t(
        `${keyPrefix}.${model.canAddStaff ? 'adminMessage' : 'message'}`,
      )}
      action={
        model.canAddStaff
          ? {
              icon: 'plus',
              label: t(`${keyPrefix}.action`),
              onPress: model.openStaffForm,
            }
          : undefined
      }
    />
  );
}
