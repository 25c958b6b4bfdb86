import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { NotificationAlerts } from '../features/notifications';
import { UiProvider } from '../shared/components';
import { SessionContext, type Session } from '../shared/session';
import { WorkspaceContext, type Workspace } from '../shared/sync';
import { useTheme } from '../shared/theme';
import AppNavigator from './AppNavigator';
import SyncBannerProvider from './SyncBannerProvider';

interface Props {
  session: Session;
  workspace: Workspace;
  onSignOut(): Promise<void>;
}

export default function SignedInApp({ session, workspace, onSignOut }: Props) {
  const { isDark, colors } = useTheme();
  const sessionValue = useMemo(
    () => ({ ...session, signOut: onSignOut }),
    [session, onSignOut],
  );
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  // The navigator paints this colour behind screens during transitions.
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };

  return (
    <SessionContext value={sessionValue}>
      <WorkspaceContext value={workspace}>
        <StoreProvider store={workspace.queue.store}>
          <QueryClientProvider client={workspace.cache.queryClient}>
            <NavigationContainer theme={navigationTheme}>
              <UiProvider>
                <SyncBannerProvider>
                  <AppNavigator />
                </SyncBannerProvider>
                <NotificationAlerts />
              </UiProvider>
            </NavigationContainer>
          </QueryClientProvider>
        </StoreProvider>
      </WorkspaceContext>
    </SessionContext>
  );
}
