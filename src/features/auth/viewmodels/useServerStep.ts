import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkServer } from '../services/checkServer';
import { parseServerAddress } from '../services/signInInput';
import { useStepRequest } from './useStepRequest';

export interface ServerStepOptions {
  initialUrl: string;
  allowsHttp: boolean;
  onSelect(serverUrl: string): void;
}

export function useServerStep({
  initialUrl,
  allowsHttp,
  onSelect,
}: ServerStepOptions) {
  const { t } = useTranslation('auth');
  const [address, setAddress] = useState(initialUrl);
  const request = useStepRequest(() => t('server.errors.notFound'));

  const submit = () =>
    request.run(async () => {
      const result = parseServerAddress(address, allowsHttp);
      if ('problem' in result) {
        request.setError(t(`server.errors.${result.problem}`));
        return;
      }
      await checkServer(result.serverUrl);
      onSelect(result.serverUrl);
    });

  return {
    address,
    setAddress,
    error: request.error,
    isPending: request.isPending,
    submit,
  };
}
