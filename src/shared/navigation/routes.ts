import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type { ProductFilters, StatusFilter, ReviewDraft } from '../domain';

/** Routes carry IDs, never records. */
export type RouteParameters = {
  Dashboard: undefined;
  JobList:
    | (ProductFilters & {
        /** `all` spans every status; the default is `open`. */
        status?: StatusFilter;
        /** With `status: 'approved'`, starts with the last 7 days only. */
        isRecentOnly?: boolean;
        focusSearch?: boolean;
        /** Opens with every row selected, and closes when the selection is assigned or given up. */
        startSelecting?: boolean;
      })
    | undefined;
  Scan: undefined;
  ProductDetail: { productId: string };
  /** Edits `productId`, or creates products, optionally with `newProductId` or `orderId` filled in. */
  ProductForm:
    { productId?: string; newProductId?: string; orderId?: string } | undefined;
  /** `draft` restores what was typed for a decision that the user undid. */
  Review: { productId: string; formId: string; draft?: ReviewDraft };
  /** Opens the waiting forms that match the filters, one after another. */
  BatchReview: ProductFilters;
  Notifications: undefined;
  OrderList: undefined;
  OrderDetail: { orderId: string };
  OrderForm: { orderId?: string } | undefined;
  Reports: undefined;
  Staff: undefined;
  DepartmentForm: { departmentId?: string } | undefined;
  EmployeeForm: { employeeId?: string } | undefined;
  TeamForm: { teamId?: string } | undefined;
  UserForm: { userId?: string } | undefined;
  Settings: undefined;
};

export function useAppNavigation(): NativeStackNavigationProp<RouteParameters> {
  return useNavigation();
}

export function useRouteParameters<
  Name extends keyof RouteParameters,
>(): RouteParameters[Name] {
  return useRoute<RouteProp<RouteParameters, Name>>()
    .params as RouteParameters[Name];
}
