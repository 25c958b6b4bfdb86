import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../shared/api';
import { Banner, Button, TextField } from '../../../shared/components';
import { useErrorMessage } from '../../../shared/workshop';
import { parseEmail } from '../services/signInInput';
import { useStepRequest } from '../viewmodels/useStepRequest';
import StepHeading from './StepHeading';

interface Props {
  email: string;
  notice: string;
  onChangeEmail(email: string): void;
  onSubmit(email: string): Promise<void>;
}

export default function EmailStep({
  email,
  notice,
  onChangeEmail,
  onSubmit,
}: Props) {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const request = useStepRequest(error =>
    hasErrorCode(error, 'invalid_input')
      ? t('email.invalid')
      : getErrorMessage(error),
  );

  const submit = () =>
    request.run(async () => {
      const address = parseEmail(email);
      return address ? onSubmit(address) : request.setError(t('email.invalid'));
    });

  return (
    <>
      <StepHeading title={t('email.title')}>{t('email.message')}</StepHeading>
      {notice ? <Banner tone="warning" message={notice} /> : null}
      <TextField
        label={t('email.label')}
        value={email}
        onChangeText={onChangeEmail}
        onSubmitEditing={submit}
        error={request.error}
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label={t('email.submit')}
        isLoading={request.isPending}
        onPress={submit}
      />
    </>
  );
}
