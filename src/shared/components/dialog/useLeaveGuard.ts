import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import type { ConfirmOptions } from './ConfirmContext';
import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * Asks before the screen is left while `isDirty`. Returns a function that runs
 * `save`, during which the screen may be left without the question.
 */
export function useLeaveGuard(
  isDirty: boolean,
  prompt?: ConfirmOptions,
): (save: () => Promise<unknown>) => Promise<void> {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(prompt);
  // A ref, because `save` can navigate before the next render.
  const isSaving = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaving.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return async save => {
    isSaving.current = true;
    try {
      await save();
    } finally {
      isSaving.current = false;
    }
  };
}
