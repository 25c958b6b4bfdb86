import { useTranslation } from 'react-i18next';
import { Button, TextField } from '../../../shared/components';
import {
  useServerStep,
  type ServerStepOptions,
} from '../viewmodels/useServerStep';
import StepHeading from './StepHeading';

interface Props extends ServerStepOptions {
  onCancel(): void;
}

export default function ServerStep({ onCancel, ...options }: Props) {
  const { t } = useTranslation(['auth', 'common']);
  const model = useServerStep(options);

  return (
    <>
      <StepHeading title={t('server.title')}>{t('server.message')}</StepHeading>
      <TextField
        label={t('server.label')}
        placeholder={t('server.placeholder')}
        value={model.address}
        onChangeText={model.setAddress}
        onSubmitEditing={model.submit}
        error={model.error}
        inputMode="url"
        enterKeyHint="next"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label={t('server.submit')}
        isLoading={model.isPending}
        onPress={model.submit}
      />
      {options.initialUrl ? (
        <Button
          variant="secondary"
          label={t('common:actions.cancel')}
          onPress={onCancel}
        />
      ) : null}
    </>
  );
}
