import { useTranslation } from 'react-i18next';
import type { Employee } from '../../../shared/api';
import { Badge, Button, SectionCard, Text } from '../../../shared/components';
import { usePairing } from '../viewmodels/usePairing';
import PairingSheet from './PairingSheet';

interface Props {
  employee: Employee;
}

export default function PairingCard({ employee }: Props) {
  const { t } = useTranslation('staff');
  const pairing = usePairing(employee);
  const { isPaired } = employee;
  return (
    <SectionCard
      title={t('pairing.title')}
      accessory={
        <Badge
          icon={isPaired ? 'cellphone-check' : 'cellphone-off'}
          tone={isPaired ? 'approved' : 'paused'}
          label={t(isPaired ? 'pairing.paired' : 'employees.notPaired')}
        />
      }
    >
      {!isPaired && (
        <Text variant="bodySmall" tone="muted">
          {t('pairing.pairHint')}
        </Text>
      )}
      <Button
        variant="secondary"
        icon="qrcode"
        label={t(isPaired ? 'pairing.pairAnother' : 'pairing.pair')}
        onPress={pairing.issueCode}
      />
      {isPaired && (
        <Button
          variant="dangerSecondary"
          icon="link-variant-off"
          label={t('pairing.revoke')}
          onPress={pairing.revokeAccess}
        />
      )}
      {pairing.issuedCode && (
        <PairingSheet
          employeeName={employee.name}
          pairingCode={pairing.issuedCode}
          onClose={pairing.hideCode}
          onRevoke={pairing.revokeAccess}
        />
      )}
    </SectionCard>
  );
}
