import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef } from 'react';
import { useToast, type ToastOptions } from '../../../shared/components';

const ALERT_DURATION_MS = 8_000;

/** The inbox lists the same items, so no alert stays on it to cover its first card. */
export function useShowAlert(): (options: ToastOptions) => void {
  const toast = useToast();
  const container = useContext(NavigationContainerRefContext);
  const hideAlertRef = useRef<() => void>(undefined);
  const isInboxOpen = useCallback(
    () => container?.getCurrentRoute()?.name === 'Notifications',
    [container],
  );

  useEffect(
    () =>
      container?.addListener('state', () => {
        if (isInboxOpen()) {
          hideAlertRef.current?.();
        }
      }),
    [container, isInboxOpen],
  );

  return useCallback(
    options => {
      if (!isInboxOpen()) {
        hideAlertRef.current = toast.show({
          ...options,
          placement: 'top',
          durationMs: ALERT_DURATION_MS,
        });
      }
    },
    [isInboxOpen, toast],
  );
}
