import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { DashboardScreen } from '../features/dashboard';
import { JobListScreen } from '../features/jobs';
import { NotificationsScreen } from '../features/notifications';
import { ProductDetailScreen } from '../features/products';
import { ReportsScreen } from '../features/reports';
import { BatchReviewScreen, ReviewScreen } from '../features/review';
import { ScanScreen } from '../features/scan';
import { SettingsScreen } from '../features/settings';
import type { RouteParameters } from '../shared/navigation';

const Stack = createNativeStackNavigator<RouteParameters>();

export default function AppNavigator() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="Dashboard" component={DashboardScreen} />
      <Stack.Screen name="JobList" component={JobListScreen} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="Scan" component={ScanScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="BatchReview" component={BatchReviewScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
