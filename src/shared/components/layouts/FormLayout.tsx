import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import Column from '../base/Column';
import Button from '../controls/Button';
import { useConfirmDiscard } from '../dialog/useConfirmDiscard';
import Banner from '../feedback/Banner';
import ScreenLayout, { type ScreenLayoutProps } from './ScreenLayout';

interface Props extends Omit<
  ScreenLayoutProps,
  'footer' | 'isScrollable' | 'onRefresh'
> {
  submitLabel: string;
  /** The button spins until the result settles. Navigation in that time does not ask first. */
  onSubmit(): Promise<unknown>;
  isSubmitDisabled?: boolean;
  /** While true, leaving the screen asks first. */
  isDirty: boolean;
  /** An error that belongs to no field, shown above the submit button. */
  formError?: string | null;
}

export default function FormLayout({
  submitLabel,
  onSubmit,
  isSubmitDisabled,
  isDirty,
  formError,
  children,
  ...layoutProps
}: Props) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // `onSubmit` can navigate before the state above has rendered.
  const isSubmittingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSubmittingRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  async function submitForm(): Promise<void> {
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    try {
      await onSubmit();
    } finally {
      isSubmittingRef.current = false;
      setIsSubmitting(false);
    }
  }

  const footer = (
    <>
      {formError ? <Banner tone="error" message={formError} /> : null}
      <Button
        label={submitLabel}
        onPress={submitForm}
        isLoading={isSubmitting}
        isDisabled={isSubmitDisabled}
      />
    </>
  );

  return (
    <ScreenLayout
      {...layoutProps}
      footer={!layoutProps.isLoading && !layoutProps.error && footer}
    >
      <Column gap="lg">{children}</Column>
    </ScreenLayout>
  );
}
