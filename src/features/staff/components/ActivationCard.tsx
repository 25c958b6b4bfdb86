import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, SectionCard, Text } from '../../../shared/components';

interface Props {
  isActive: boolean;
  hint: string;
  onDeactivate(): Promise<void>;
  onReactivate(): Promise<void>;
  children: ReactNode;
}

export default function ActivationCard({
  isActive,
  hint,
  onDeactivate,
  onReactivate,
  children,
}: Props) {
  const { t } = useTranslation('staff');
  return (
    <SectionCard
      title={t('status')}
      accessory={
        <Badge
          icon={isActive ? 'account-check-outline' : 'account-off-outline'}
          tone={isActive ? 'approved' : 'unassigned'}
          label={t(isActive ? 'active' : 'deactivated')}
        />
      }
    >
      <Text variant="bodySmall" tone="muted">
        {hint}
      </Text>
      {children}
      <Button
        variant={isActive ? 'dangerSecondary' : 'secondary'}
        icon={isActive ? 'account-off-outline' : 'account-check-outline'}
        label={t(isActive ? 'deactivate' : 'reactivate')}
        onPress={isActive ? onDeactivate : onReactivate}
      />
    </SectionCard>
  );
}
