import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import {
  ConfirmContext,
  type Confirm,
  type ConfirmOptions,
} from './ConfirmContext';
import ConfirmDialog from './ConfirmDialog';

interface Props {
  children: ReactNode;
}

export default function ConfirmProvider({ children }: Props) {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(undefined);

  const confirm = useCallback<Confirm>(nextOptions => {
    // A request that is replaced counts as cancelled, so its caller never hangs.
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setOptions(nextOptions);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  function resolveRequest(isConfirmed: boolean): void {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && <ConfirmDialog {...options} onResult={resolveRequest} />}
    </ConfirmContext>
  );
}
