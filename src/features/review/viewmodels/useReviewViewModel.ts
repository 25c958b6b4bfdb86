import {
  useAppNavigation,
  useRouteParameters,
} from '../../../shared/navigation';
import type { FormReviewOptions } from './useFormReviewViewModel';

export function useReviewViewModel(): FormReviewOptions {
  const navigation = useAppNavigation();
  const { productId, formId, draft } = useRouteParameters<'Review'>();
  return {
    productId,
    formId,
    initialDraft: draft,
    onDecided: () => navigation.goBack(),
    onUndone: undoneDraft =>
      navigation.push('Review', { productId, formId, draft: undoneDraft }),
  };
}
