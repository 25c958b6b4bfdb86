import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { DashboardScreen } from '../features/dashboard';
import { JobListScreen } from '../features/jobs';
import { NotificationsScreen } from '../features/notifications';
import {
  OrderDetailScreen,
  OrderFormScreen,
  OrderListScreen,
} from '../features/orders';
import { ProductDetailScreen, ProductFormScreen } from '../features/products';
import { ReportsScreen } from '../features/reports';
import { BatchReviewScreen, ReviewScreen } from '../features/review';
import { ScanScreen } from '../features/scan';
import { SettingsScreen } from '../features/settings';
import {
  DepartmentFormScreen,
  EmployeeFormScreen,
  StaffScreen,
  TeamFormScreen,
  UserFormScreen,
} from '../features/staff';
import type { RouteParameters } from '../shared/navigation';

const Stack = createNativeStackNavigator<RouteParameters>();

export default function AppNavigator() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="Dashboard" component={DashboardScreen} />
      <Stack.Screen name="JobList" component={JobListScreen} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
      <Stack.Screen name="ProductForm" component={ProductFormScreen} />
      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="Scan" component={ScanScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="BatchReview" component={BatchReviewScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="OrderList" component={OrderListScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <Stack.Screen name="OrderForm" component={OrderFormScreen} />
      <Stack.Screen name="Staff" component={StaffScreen} />
      <Stack.Screen name="DepartmentForm" component={DepartmentFormScreen} />
      <Stack.Screen name="EmployeeForm" component={EmployeeFormScreen} />
      <Stack.Screen name="TeamForm" component={TeamFormScreen} />
      <Stack.Screen name="UserForm" component={UserFormScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
