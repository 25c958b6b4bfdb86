import { fireEvent, screen } from '@testing-library/react-native';
import { FakeServer } from '../../../../dev/fakeServer';
import {
  buildEmployee,
  buildRow,
  buildUser,
  DEPARTMENT,
} from '../../../../dev/testing/factories';
import { renderApp } from '../../../../dev/testing/renderApp';

let server: FakeServer;

beforeEach(async () => {
  server = await FakeServer.start();
});

afterEach(() => server.stop());

function findButton(name: string) {
  return screen.findByRole('button', { name });
}

test.each([
  ['Add department', [], []],
  ['Add employee', [DEPARTMENT], []],
  ['Add product', [DEPARTMENT], [buildEmployee()]],
])(
  'an empty workshop leads the admin to "%s"',
  async (action, departments, employees) => {
    server.workshop.user = buildUser({ role: 'admin' });
    server.workshop.staff = { departments, employees, teams: [] };

    await renderApp(server);

    expect(await findButton(action)).toBeVisible();
    expect(screen.getAllByRole('button', { name: /^Add / })).toHaveLength(1);
  },
);

test('the first product replaces the set-up with 1 unassigned product and no jobs', async () => {
  server.workshop.user = buildUser({ role: 'admin' });
  server.workshop.staff.employees = [buildEmployee()];
  await renderApp(server);
  await findButton('Add product');

  server.workshop.saveRow(buildRow());

  expect(await findButton('Unassigned: 1')).toBeVisible();
  expect(screen.getAllByRole('button', { name: /: 0$/ })).toHaveLength(5);
  expect(
    screen.getByText('No jobs yet — scan or search a product to assign.'),
  ).toBeVisible();
});

test('a manager without employees is told to ask an administrator', async () => {
  await renderApp(server);

  expect(await screen.findByText(/Ask an administrator/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add employee' })).toBeNull();
});

test.each([
  ['supervisor', ['Orders', 'Settings']],
  ['manager', ['Orders', 'Reports', 'Settings']],
  ['admin', ['Orders', 'Reports', 'Staff & Teams', 'Settings']],
] as const)('the menu of a %s leads to %j', async (role, expectedNames) => {
  server.workshop.user = buildUser({ role });
  await renderApp(server);

  fireEvent.press(await findButton('Menu'));
  await findButton('Sign out');

  const names = ['Orders', 'Reports', 'Staff & Teams', 'Settings'];
  expect(names.filter(name => screen.queryByRole('button', { name }))).toEqual(
    expectedNames,
  );
});

test('the workload shows five employees until "All" is pressed', async () => {
  server.workshop.staff.employees = Array.from({ length: 7 }, () =>
    buildEmployee(),
  );
  const listBars = () => screen.getAllByRole('button', { name: /0 paused/ });
  await renderApp(server);
  const showAllButton = await findButton('All 7');
  expect(listBars()).toHaveLength(5);

  fireEvent.press(showAllButton);

  expect(listBars()).toHaveLength(7);
});

test('a failed first load shows no counts, and Retry loads them', async () => {
  server.workshop.saveRow(buildRow());
  server.fault = 500;
  await renderApp(server);
  const retryButton = await findButton('Retry');
  expect(screen.getByText('Not synced yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Unassigned/ })).toBeNull();

  server.fault = null;
  fireEvent.press(retryButton);

  expect(await findButton('Unassigned: 1')).toBeVisible();
  expect(screen.getByText(/^Last synced \d+:\d\d/)).toBeVisible();
});
