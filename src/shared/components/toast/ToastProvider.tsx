import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../device/DeviceContext';
import { MAX_PINNED_FONT_SCALE, MaxFontScaleContext } from '../base/fontScale';
import Toast from './Toast';
import {
  ToastContext,
  type ToastController,
  type ToastOptions,
} from './ToastContext';

/** A toast at the top stays below the header's buttons. */
const TITLE_ROW_HEIGHT = 56;

const hapticFeedback = {
  success: 'success',
  error: 'error',
  warning: 'selection',
  info: 'selection',
} as const;

interface VisibleToast extends ToastOptions {
  id: number;
}

interface Props {
  children: ReactNode;
}

export default function ToastProvider({ children }: Props) {
  const { haptics } = useDevice();
  const insets = useSafeAreaInsets();
  const [toasts, setToasts] = useState<VisibleToast[]>([]);
  const [footers, setFooters] = useState<{ height: number }[]>([]);
  const nextIdRef = useRef(0);

  const hideToast = useCallback(
    (id: number) =>
      setToasts(current => current.filter(toast => toast.id !== id)),
    [],
  );

  const controller = useMemo<ToastController>(
    () => ({
      show({ tone = 'success', placement = 'bottom', ...options }) {
        const id = nextIdRef.current++;
        setToasts(current => [
          ...current.filter(toast => toast.placement !== placement),
          { ...options, id, tone, placement },
        ]);
        haptics.play(hapticFeedback[tone]);
        AccessibilityInfo.announceForAccessibility(options.message);
        return () => hideToast(id);
      },
      reserveFooterHeight(height) {
        const footer = { height };
        setFooters(current => [...current, footer]);
        return () =>
          setFooters(current => current.filter(other => other !== footer));
      },
    }),
    [haptics, hideToast],
  );

  const bottom = Math.max(
    insets.bottom,
    ...footers.map(footer => footer.height),
  );

  return (
    <ToastContext value={controller}>
      {children}
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.layer]}
      >
        <View style={styles.layer}>
          {toasts.map(toast => (
            <View
              key={toast.id}
              style={[
                styles.slot,
                toast.placement === 'top'
                  ? { top: insets.top + TITLE_ROW_HEIGHT }
                  : { bottom },
              ]}
            >
              <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
                <Toast {...toast} onHide={hideToast} />
              </MaxFontScaleContext>
            </View>
          ))}
        </View>
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  slot: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
