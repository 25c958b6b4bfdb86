import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextField } from '../../../shared/components';
import { checkServer } from '../services/checkServer';
import { parseServerAddress } from '../services/signInInput';
import { useStepRequest } from '../viewmodels/useStepRequest';
import StepHeading from './StepHeading';

interface Props {
  initialUrl: string;
  allowsHttp: boolean;
  onSelect(serverUrl: string): void;
  onCancel(): void;
}

export default function ServerStep({
  initialUrl,
  allowsHttp,
  onSelect,
  onCancel,
}: Props) {
  const { t } = useTranslation(['auth', 'common']);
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

  return (
    <>
      <StepHeading title={t('server.title')}>{t('server.message')}</StepHeading>
      <TextField
        label={t('server.label')}
        placeholder={t('server.placeholder')}
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={submit}
        error={request.error}
        inputMode="url"
        enterKeyHint="next"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label={t('server.submit')}
        isLoading={request.isPending}
        onPress={submit}
      />
      {initialUrl ? (
        <Button
          variant="secondary"
          label={t('common:actions.cancel')}
          onPress={onCancel}
        />
      ) : null}
    </>
  );
}
