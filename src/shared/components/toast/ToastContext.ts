import { createContext, useContext } from 'react';
import type { ButtonAction } from '../controls/Button';
import type { MessageTone } from '../feedback/messageAppearance';

export interface ToastOptions {
  message: string;
  tone?: MessageTone;
  action?: ButtonAction;
  durationMs?: number;
  /** Each placement shows one toast, so an alert at the top never replaces an Undo at the bottom. */
  placement?: 'top' | 'bottom';
}

export interface ToastController {
  /** Returns a function that hides this toast early. */
  show(options: ToastOptions): () => void;
  /** Keeps toasts above a footer of `height` until the returned function is called. */
  reserveFooterHeight(height: number): () => void;
}

export const ToastContext = createContext<ToastController | null>(null);

export function useToast(): ToastController {
  const controller = useContext(ToastContext);
  if (!controller) {
    throw new Error('useToast requires a UiProvider');
  }
  return controller;
}
