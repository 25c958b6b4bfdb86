import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createPairingCode,
  revokePairing,
  type Employee,
  type PairingCode,
} from '../../../shared/api';
import { useConfirm, useToast } from '../../../shared/components';
import { storeStaffRecord } from '../services/staffQueries';
import { useStaffWrites } from './useStaffWrites';

interface IssuedCode extends PairingCode {
  wasPaired: boolean;
}

export function usePairing(employee: Employee) {
  const { t } = useTranslation('staff');
  const confirm = useConfirm();
  const toast = useToast();
  const { client, queryClient, runAction } = useStaffWrites();
  const [issuedCode, setIssuedCode] = useState<IssuedCode | null>(null);
  const { name, isPaired } = employee;
  const request = { client, path: { employeeId: employee.id } };

  const isCodeRedeemed = issuedCode?.wasPaired === false && isPaired;
  useEffect(() => {
    if (isCodeRedeemed) {
      setIssuedCode(null);
      toast.show({ message: t('pairing.done', { name }) });
    }
  }, [isCodeRedeemed, name, t, toast]);

  async function issueCode(): Promise<void> {
    const { data } = await createPairingCode(request);
    setIssuedCode({ ...data, wasPaired: isPaired });
  }

  async function revokeAccess(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('pairing.revokeTitle', { name }),
      message: t('pairing.revokeMessage'),
      confirmLabel: t('pairing.revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokePairing(request);
      setIssuedCode(null);
      storeStaffRecord(queryClient, 'employees', {
        ...employee,
        isPaired: false,
      });
      toast.show({ message: t('pairing.revoked') });
    }
  }

  return {
    issuedCode,
    hideCode: () => setIssuedCode(null),
    issueCode: () => runAction(issueCode),
    revokeAccess: () => runAction(revokeAccess),
  };
}
