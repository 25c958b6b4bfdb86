import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../shared/api';
import { useIsSettled } from '../../../shared/hooks';
import {
  getFormQuery,
  hasFailed,
  useApi,
  useProduct,
} from '../../../shared/sync';
import { useErrorMessage } from '../../../shared/workshop';
import { useDecision, type DecisionOptions } from './useDecision';

export interface FormReviewOptions extends DecisionOptions {
  productId: string;
}

export function useFormReviewViewModel({
  productId,
  ...options
}: FormReviewOptions) {
  const { t } = useTranslation('review');
  const getErrorMessage = useErrorMessage();
  const { row, pendingChanges, detailQuery } = useProduct(productId);
  const formQuery = useQuery({
    ...getFormQuery(useApi(), options.formId),
    // Another reviewer's decision becomes part of the form.
    meta: { dependsOnProducts: true },
  });
  const content = row && formQuery.data && { row, ...formQuery.data };
  const failedChange = pendingChanges.find(hasFailed);
  const isAwaitingReview =
    !row?.cancelledAt && row?.job?.pendingFormId === options.formId;
  const failure = content ? null : (formQuery.error ?? detailQuery.error);

  return {
    content,
    failedChange,
    isAwaitingReview,
    hasPendingDecision: pendingChanges.some(
      ({ patch }) => 'formId' in patch && patch.formId === options.formId,
    ),
    canDecide: Boolean(content) && isAwaitingReview && !failedChange,
    isSettled: useIsSettled(Boolean(content)),
    isLoading: !content && !failure,
    isFetching: formQuery.isFetching,
    error: failure && {
      ...(hasErrorCode(failure, 'unreachable')
        ? {
            icon: 'cloud-off-outline' as const,
            title: t('notCached.title'),
            message: t('notCached.message'),
          }
        : { message: getErrorMessage(failure) }),
      onRetry: () => Promise.all([formQuery.refetch(), detailQuery.refetch()]),
    },
    decision: useDecision(row, options),
  };
}
