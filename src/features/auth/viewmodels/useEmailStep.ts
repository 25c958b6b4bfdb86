import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../shared/api';
import { useErrorMessage } from '../../../shared/workshop';
import { parseEmail } from '../services/signInInput';
import { useStepRequest } from './useStepRequest';

export function useEmailStep(
  email: string,
  onSubmit: (email: string) => Promise<void>,
) {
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

  return { error: request.error, isPending: request.isPending, submit };
}
