import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconLabel, Row } from '../../../shared/components';
import BrandLayout from '../components/BrandLayout';
import CodeStep from '../components/CodeStep';
import EmailStep from '../components/EmailStep';
import ServerStep from '../components/ServerStep';
import {
  useSignInViewModel,
  type SignInOptions,
} from '../viewmodels/useSignInViewModel';

export default function SignInScreen(props: SignInOptions) {
  const { t } = useTranslation('auth');
  const model = useSignInViewModel(props);
  const showEmailStep = () => model.showStep('email');

  const serverRow = (
    <Row justify="center">
      <IconLabel
        icon="server-outline"
        tone="muted"
        numberOfLines={1}
        label={model.serverUrl.replace('https://', '')}
      />
      <Button
        variant="text"
        label={t('server.change')}
        accessibilityLabel={t('server.changeLabel')}
        onPress={() => model.showStep('server')}
      />
    </Row>
  );

  return (
    <BrandLayout footer={model.step !== 'server' && serverRow}>
      {model.step === 'server' && (
        <ServerStep
          initialUrl={model.serverUrl}
          allowsHttp={props.config.allowsHttp}
          onSelect={model.selectServer}
          onCancel={showEmailStep}
        />
      )}
      {model.step === 'email' && (
        <EmailStep
          email={model.email}
          notice={model.notice}
          onChangeEmail={model.setEmail}
          onSubmit={model.submitEmail}
        />
      )}
      {model.step === 'code' && (
        <CodeStep
          email={model.email}
          onSubmit={model.submitCode}
          onResend={model.resendCode}
          onChangeEmail={showEmailStep}
        />
      )}
      {model.step === 'noAccess' && (
        <EmptyState
          icon="account-lock-outline"
          tone="overdue"
          title={t('noAccess.title')}
          message={t('noAccess.message')}
          action={{ label: t('noAccess.action'), onPress: showEmailStep }}
        />
      )}
    </BrandLayout>
  );
}
