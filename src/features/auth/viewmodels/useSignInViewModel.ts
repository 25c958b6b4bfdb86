import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createApiClient,
  hasErrorCode,
  requestCode,
  verifyCode,
} from '../../../shared/api';
import { useConfirm } from '../../../shared/components';
import type {
  AppConfig,
  PreviousSignIn,
  Session,
  SessionEndReason,
} from '../../../shared/session';

type Step = 'server' | 'email' | 'code' | 'noAccess';

export interface SignInOptions {
  config: AppConfig;
  previousSignIn: PreviousSignIn | null;
  endReason: SessionEndReason | null;
  onSignIn(session: Session): Promise<void>;
  /** An expired session leaves its cache, which an account without access must not keep. */
  onNoAccess(): Promise<void>;
}

/** The steps of signing in. Its requests reject, and each step shows the failure beside its field. */
export function useSignInViewModel({
  config,
  previousSignIn,
  endReason,
  onSignIn,
  onNoAccess,
}: SignInOptions) {
  const { t } = useTranslation('auth');
  const confirm = useConfirm();
  const [serverUrl, setServerUrl] = useState(
    previousSignIn?.serverUrl ?? config.defaultServerUrl ?? '',
  );
  const [email, setEmail] = useState(previousSignIn?.email ?? '');
  const [step, setStep] = useState<Step>(() => {
    if (endReason === 'noAccess') {
      return 'noAccess';
    }
    return serverUrl ? 'email' : 'server';
  });
  const unsent = previousSignIn?.unsentChangeCount
    ? { count: previousSignIn.unsentChangeCount, email: previousSignIn.email }
    : null;

  async function confirmQueueLoss(address: string): Promise<boolean> {
    if (
      !unsent ||
      (address === unsent.email && serverUrl === previousSignIn?.serverUrl)
    ) {
      return true;
    }
    return confirm({
      title: t('unsent.confirmTitle'),
      message: t('unsent.confirmMessage', unsent),
      confirmLabel: t('unsent.confirm'),
      isDestructive: true,
    });
  }

  async function sendCode(address: string): Promise<void> {
    await requestCode({
      client: createApiClient({ serverUrl }),
      body: { email: address },
    });
  }

  const notices = [
    endReason === 'expired' && t('sessionExpired'),
    unsent && t('unsent.notice', unsent),
  ];

  return {
    step,
    serverUrl,
    email,
    setEmail,
    notice: notices.filter(Boolean).join(' '),
    showStep: setStep,
    selectServer(url: string): void {
      setServerUrl(url);
      setStep('email');
    },
    async submitEmail(address: string): Promise<void> {
      if (await confirmQueueLoss(address)) {
        await sendCode(address);
        setEmail(address);
        setStep('code');
      }
    },
    resendCode: () => sendCode(email),
    async submitCode(code: string): Promise<void> {
      try {
        const { data } = await verifyCode({
          client: createApiClient({ serverUrl }),
          body: { email, code },
        });
        await onSignIn({ serverUrl, ...data });
      } catch (error) {
        if (!hasErrorCode(error, 'no_access')) {
          throw error;
        }
        await onNoAccess();
        setStep('noAccess');
      }
    },
  };
}
