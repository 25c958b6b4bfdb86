export { default as DepartmentFormScreen } from './screens/DepartmentFormScreen';
export { default as EmployeeFormScreen } from './screens/EmployeeFormScreen';
export { default as StaffScreen } from './screens/StaffScreen';
export { default as TeamFormScreen } from './screens/TeamFormScreen';
export { default as UserFormScreen } from './screens/UserFormScreen';
