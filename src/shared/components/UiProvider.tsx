import type { ReactNode } from 'react';
import ConfirmProvider from './dialog/ConfirmProvider';
import SheetProvider from './sheet/SheetProvider';
import ToastProvider from './toast/ToastProvider';

interface Props {
  children: ReactNode;
}

/** Sheets render at this level, so every context that their content reads must be above it. */
export default function UiProvider({ children }: Props) {
  return (
    <ToastProvider>
      <ConfirmProvider>
        <SheetProvider>{children}</SheetProvider>
      </ConfirmProvider>
    </ToastProvider>
  );
}
