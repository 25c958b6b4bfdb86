import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../shared/api';
import { useToast } from '../../../shared/components';
import { useErrorMessage } from '../../../shared/workshop';
import { CODE_LENGTH, parseCode } from '../services/signInInput';
import { useResendCountdown } from './useResendCountdown';
import { useStepRequest } from './useStepRequest';

export function useCodeStep(
  onSubmit: (code: string) => Promise<void>,
  onResend: () => Promise<void>,
) {
  const { t } = useTranslation('auth');
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const countdown = useResendCountdown();
  const request = useStepRequest(error =>
    hasErrorCode(error, 'rate_limited') && error.field === 'code'
      ? t('code.tooManyAttempts')
      : getErrorMessage(error),
  );

  const submit = (digits: string) =>
    request.run(async () =>
      digits.length === CODE_LENGTH
        ? onSubmit(digits)
        : request.setError(t('code.incomplete')),
    );

  function changeCode(input: string): void {
    const digits = parseCode(input);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) {
      submit(digits);
    }
  }

  const resend = () =>
    request.run(async () => {
      await onResend();
      setCode('');
      countdown.restart();
      toast.show({ message: t('code.resent') });
    });

  return {
    code,
    error: request.error,
    isPending: request.isPending,
    remainingSeconds: countdown.remainingSeconds,
    changeCode,
    submit: () => submit(code),
    resend,
  };
}
