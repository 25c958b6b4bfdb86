import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createTextSchema } from '../../../shared/forms';
import { i18n } from '../../../shared/i18n';
import { useIsOnline } from '../../../shared/sync';
import { useErrorMessage } from '../../../shared/workshop';

const MAXIMUM_REASON_LENGTH = 500;

const cancellationSchema = z.object({
  reason: createTextSchema(MAXIMUM_REASON_LENGTH).min(
    1,
    i18n.t('products:cancellation.reasonRequired'),
  ),
});

export interface CancelOptions {
  /** Sends the cancellation. If it rejects, the sheet shows the error and keeps the reason. */
  onConfirm(reason: string): Promise<unknown>;
  onClose(): void;
}

export function useCancelViewModel({ onConfirm, onClose }: CancelOptions) {
  const getErrorMessage = useErrorMessage();
  const form = useForm({
    resolver: zodResolver(cancellationSchema),
    defaultValues: { reason: '' },
  });

  function close(): void {
    form.reset();
    onClose();
  }

  return {
    control: form.control,
    isOnline: useIsOnline(),
    isDirty: form.formState.isDirty,
    isSubmitting: form.formState.isSubmitting,
    errorMessage: form.formState.errors.root?.message,
    close,
    submit: form.handleSubmit(async ({ reason }) => {
      try {
        await onConfirm(reason);
        close();
      } catch (error) {
        form.setError('root', { message: getErrorMessage(error) });
      }
    }),
  };
}
