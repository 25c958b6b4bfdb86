import { useEffect, useState, useSyncExternalStore } from 'react';
import { SignInScreen } from '../features/auth';
import { UiProvider } from '../shared/components';
import { useDevice } from '../shared/device/DeviceContext';
import type { AppConfig } from '../shared/session';
import { SessionManager } from '../shared/sync';
import LaunchScreen from './LaunchScreen';
import SignedInApp from './SignedInApp';
import StorageFailureScreen from './StorageFailureScreen';

interface Props {
  config: AppConfig;
}

/** Shows the part of the app that the session's phase calls for. */
export default function SessionGate({ config }: Props) {
  const device = useDevice();
  const [manager] = useState(() => new SessionManager(device));
  const state = useSyncExternalStore(manager.subscribe, manager.getState);

  useEffect(() => {
    manager.start();
    return () => {
      manager.stop();
    };
  }, [manager]);

  switch (state.phase) {
    case 'starting':
      return <LaunchScreen />;
    case 'signedOut':
      return (
        <UiProvider>
          <SignInScreen
            config={config}
            previousSignIn={state.previousSignIn}
            endReason={state.endReason}
            onSignIn={session => manager.signIn(session)}
            onNoAccess={() => manager.removeCachedData()}
          />
        </UiProvider>
      );
    case 'storageFailed':
      return (
        <UiProvider>
          <StorageFailureScreen
            onRetry={() => manager.start()}
            onDiscard={() => manager.discardUnreadableQueue()}
          />
        </UiProvider>
      );
    case 'signedIn':
      return (
        <SignedInApp
          key={state.workspace.id}
          session={state.session}
          workspace={state.workspace}
          onSignOut={() => manager.signOut()}
        />
      );
  }
}
