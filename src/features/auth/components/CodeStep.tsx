import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../shared/api';
import {
  Banner,
  Button,
  Row,
  Text,
  useToast,
} from '../../../shared/components';
import { useErrorMessage } from '../../../shared/workshop';
import { CODE_LENGTH, parseCode } from '../services/signInInput';
import { useResendCountdown } from '../viewmodels/useResendCountdown';
import { useStepRequest } from '../viewmodels/useStepRequest';
import CodeInput from './CodeInput';
import StepHeading from './StepHeading';

interface Props {
  email: string;
  onSubmit(code: string): Promise<void>;
  onResend(): Promise<void>;
  onChangeEmail(): void;
}

export default function CodeStep({
  email,
  onSubmit,
  onResend,
  onChangeEmail,
}: Props) {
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

  return (
    <>
      <StepHeading title={t('code.title')}>
        {t('code.message')}{' '}
        <Text variant="label" tone="secondary">
          {email}
        </Text>
      </StepHeading>
      <CodeInput
        label={t('code.label')}
        value={code}
        isInvalid={Boolean(request.error)}
        onChangeText={changeCode}
      />
      {request.error && <Banner tone="error" message={request.error} />}
      <Button
        label={t('code.submit')}
        isLoading={request.isPending}
        onPress={() => submit(code)}
      />
      <Row justify="space-between" isWrapping>
        <Button
          variant="text"
          label={t('code.changeEmail')}
          onPress={onChangeEmail}
        />
        {countdown.remainingSeconds > 0 ? (
          <Text variant="bodySmall" tone="muted" isTabular>
            {t('code.resendIn', { count: countdown.remainingSeconds })}
          </Text>
        ) : (
          <Button variant="text" label={t('code.resend')} onPress={resend} />
        )}
      </Row>
    </>
  );
}
