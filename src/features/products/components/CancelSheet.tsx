import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  FormTextField,
  Sheet,
  Text,
} from '../../../shared/components';
import {
  useCancelViewModel,
  type CancelOptions,
} from '../viewmodels/useCancelViewModel';

interface Props extends CancelOptions {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
}

/** Asks for the reason before a product or an order is cancelled. */
export default function CancelSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  ...options
}: Props) {
  const { t } = useTranslation('products');
  const model = useCancelViewModel(options);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={model.close}
      title={title}
      hasUnsavedChanges={model.isDirty}
      footer={
        <>
          {!model.isOnline && (
            <Banner
              tone="warning"
              message={t('cancellation.needsConnection')}
            />
          )}
          {model.isOnline && model.errorMessage ? (
            <Banner tone="error" message={model.errorMessage} />
          ) : null}
          <Button
            variant="danger"
            label={confirmLabel}
            isDisabled={!model.isOnline}
            isLoading={model.isSubmitting}
            onPress={() => model.submit()}
          />
        </>
      }
    >
      <Text variant="bodySmall" tone="secondary">
        {message}
      </Text>
      <FormTextField
        control={model.control}
        name="reason"
        label={t('cancellation.reason')}
        multiline
      />
    </Sheet>
  );
}
