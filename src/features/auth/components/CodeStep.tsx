import { useTranslation } from 'react-i18next';
import { Banner, Button, Row, Text } from '../../../shared/components';
import { useCodeStep } from '../viewmodels/useCodeStep';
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
  const model = useCodeStep(onSubmit, onResend);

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
        value={model.code}
        isInvalid={Boolean(model.error)}
        onChangeText={model.changeCode}
      />
      {model.error && <Banner tone="error" message={model.error} />}
      <Button
        label={t('code.submit')}
        isLoading={model.isPending}
        onPress={model.submit}
      />
      <Row justify="space-between" isWrapping>
        <Button
          variant="text"
          label={t('code.changeEmail')}
          onPress={onChangeEmail}
        />
        {model.remainingSeconds > 0 ? (
          <Text variant="bodySmall" tone="muted" isTabular>
            {t('code.resendIn', { count: model.remainingSeconds })}
          </Text>
        ) : (
          <Button
            variant="text"
            label={t('code.resend')}
            onPress={model.resend}
          />
        )}
      </Row>
    </>
  );
}
