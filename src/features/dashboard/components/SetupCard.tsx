import { useTranslation } from 'react-i18next';
import {
  Button,
  IconDisc,
  ListRow,
  ProgressBar,
  SectionCard,
  Text,
} from '../../../shared/components';
import { SETUP_STEPS, type SetupStep } from '../services/setup';

const STEP_ICONS = {
  department: 'domain',
  employee: 'account-outline',
  product: 'hanger',
} as const;

interface Props {
  currentStep: SetupStep;
  onOpenStep(step: SetupStep): void;
}

export default function SetupCard({ currentStep, onOpenStep }: Props) {
  const { t } = useTranslation('dashboard');
  const currentIndex = SETUP_STEPS.indexOf(currentStep);
  const stepCount = SETUP_STEPS.length;
  return (
    <SectionCard
      title={t('setup.title')}
      accessory={
        <Text variant="bodySmall" tone="muted">
          {t('setup.progress', { step: currentIndex + 1, stepCount })}
        </Text>
      }
    >
      <ProgressBar total={stepCount} segments={[{ value: currentIndex }]} />
      {SETUP_STEPS.map((step, index) => {
        const isDone = index < currentIndex;
        const pendingTone = step === currentStep ? 'inProgress' : 'unassigned';
        return (
          <ListRow
            key={step}
            title={t(`setup.${step}.title`)}
            subtitle={isDone ? t('setup.done') : t(`setup.${step}.hint`)}
            leading={
              <IconDisc
                icon={isDone ? 'check' : STEP_ICONS[step]}
                tone={isDone ? 'approved' : pendingTone}
              />
            }
          />
        );
      })}
      <Button
        icon="plus"
        label={t(`setup.${currentStep}.action`)}
        onPress={() => onOpenStep(currentStep)}
      />
    </SectionCard>
  );
}
