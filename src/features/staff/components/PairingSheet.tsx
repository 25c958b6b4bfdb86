import { useTranslation } from 'react-i18next';
import type { PairingCode } from '../../../shared/api';
import { Button, Column, Sheet, Text } from '../../../shared/components';
import { formatCalendarDate } from '../../../shared/domain';
import { formatDate, formatTime } from '../../../shared/i18n';
import { useSession } from '../../../shared/session';
import QrCode from './QrCode';

interface Props {
  employeeName: string;
  pairingCode: PairingCode;
  onClose(): void;
  onRevoke(): Promise<void>;
}

export default function PairingSheet({
  employeeName,
  pairingCode: { code, expiresAt },
  onClose,
  onRevoke,
}: Props) {
  const { t } = useTranslation('staff');
  const { serverUrl } = useSession();
  const localExpiryDate = formatCalendarDate(new Date(expiresAt));
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('pairing.sheetTitle', { name: employeeName })}
      subtitle={t('pairing.instructions')}
    >
      <Column gap="sm" align="center">
        <QrCode text={code} label={t('pairing.qrCode')} />
        <Text variant="headline" align="center" isTabular selectable>
          {code}
        </Text>
        <Text variant="bodySmall" tone="muted" align="center">
          {t('pairing.expiry', {
            date: formatDate(localExpiryDate, 'weekday'),
            time: formatTime(expiresAt),
          })}
        </Text>
        <Text variant="bodySmall" tone="muted" align="center" selectable>
          {t('pairing.server', { serverUrl })}
        </Text>
      </Column>
      <Button
        variant="dangerSecondary"
        label={t('pairing.revoke')}
        onPress={onRevoke}
      />
    </Sheet>
  );
}
