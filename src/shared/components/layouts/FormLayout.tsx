import { useState } from 'react';
import Column from '../base/Column';
import Button from '../controls/Button';
import { useLeaveGuard } from '../dialog/useLeaveGuard';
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
  const runUnguarded = useLeaveGuard(isDirty);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitForm(): Promise<void> {
    setIsSubmitting(true);
    try {
      await runUnguarded(onSubmit);
    } finally {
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
