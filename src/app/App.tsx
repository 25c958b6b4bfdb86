import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../shared/components';
import { DeviceContext } from '../shared/device/DeviceContext';
import type { DeviceServices } from '../shared/device/types';
import '../shared/i18n';
import type { AppConfig } from '../shared/session';
import SessionGate from './SessionGate';

interface Props {
  device: DeviceServices;
  config: AppConfig;
}

export default function App({ device, config }: Props) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ErrorBoundary>
          <DeviceContext value={device}>
            <SessionGate config={config} />
          </DeviceContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
