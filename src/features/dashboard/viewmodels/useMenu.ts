import { isAdmin, isManagerOrAdmin } from '../../../shared/domain';
import { useAppNavigation } from '../../../shared/navigation';
import { useCurrentUser } from '../../../shared/session';
import { useSignOut } from '../../auth';

const DESTINATIONS = [
  { route: 'OrderList', icon: 'package-variant-closed', isAllowed: () => true },
  { route: 'Reports', icon: 'chart-box-outline', isAllowed: isManagerOrAdmin },
  { route: 'Staff', icon: 'account-group-outline', isAllowed: isAdmin },
  { route: 'Settings', icon: 'cog-outline', isAllowed: () => true },
] as const;

export function useMenu(closeMenu: () => void) {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const signOut = useSignOut();
  return {
    user,
    destinations: DESTINATIONS.filter(({ isAllowed }) => isAllowed(user)).map(
      ({ route, icon }) => ({
        route,
        icon,
        open() {
          closeMenu();
          navigation.navigate(route);
        },
      }),
    ),
    signOut() {
      closeMenu();
      return signOut();
    },
  };
}
