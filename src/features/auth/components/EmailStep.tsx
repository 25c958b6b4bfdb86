import { useTranslation } from 'react-i18next';
import { Banner, Button, TextField } from '../../../shared/components';
import { useEmailStep } from '../viewmodels/useEmailStep';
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
  const model = useEmailStep(email, onSubmit);

  return (
    <>
      <StepHeading title={t('email.title')}>{t('email.message')}</StepHeading>
      {notice ? <Banner tone="warning" message={notice} /> : null}
      <TextField
        label={t('email.label')}
        value={email}
        onChangeText={onChangeEmail}
        onSubmitEditing={model.submit}
        error={model.error}
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label={t('email.submit')}
        isLoading={model.isPending}
        onPress={model.submit}
      />
    </>
  );
}
