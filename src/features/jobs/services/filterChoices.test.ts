import {
  buildEmployee,
  buildRow,
  DEPARTMENT,
} from '../../../../dev/testing/factories';
import { createStaffDirectory } from '../../../shared/domain';
import {
  listEmployeeChoices,
  listOrderChoices,
  updateFilter,
} from './filterChoices';

const former = buildEmployee({ active: false });
const amina = buildEmployee();
const staff = createStaffDirectory({
  departments: [DEPARTMENT],
  employees: [former, amina, buildEmployee({ departmentId: 'shirts' })],
  teams: [],
});

test.each([
  ['another department clears', 'shirts', undefined],
  ["the employee's department keeps", DEPARTMENT.id, amina.id],
  ['all departments keeps', null, amina.id],
])('choosing %s the employee filter', (_, departmentId, expectedId) => {
  const filters = { employeeId: amina.id };

  expect(
    updateFilter(filters, 'departmentId', departmentId, staff).employeeId,
  ).toBe(expectedId);
});

test("employee choices are the department's, inactive ones last", () => {
  expect(listEmployeeChoices(staff, DEPARTMENT.id)).toEqual([amina, former]);
});

test("order choices name each of the department's orders once", () => {
  const rows = [
    buildRow({ orderId: 'a' }),
    buildRow({ orderId: 'a' }),
    buildRow({ orderId: 'b', departmentId: 'shirts' }),
  ];

  expect(listOrderChoices(rows, DEPARTMENT.id).map(row => row.orderId)).toEqual(
    ['a'],
  );
});
