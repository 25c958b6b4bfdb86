import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';
import { FakeServer } from '../../../../dev/fakeServer';
import {
  buildEmployee,
  buildJob,
  buildRow,
  buildTeam,
  buildUser,
  DEPARTMENT,
} from '../../../../dev/testing/factories';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { JobSummary, ProductRow } from '../../../shared/api';
import { IdTag } from '../../../shared/components';

// Each card renders one IdTag, so its calls count the cards' renders.
jest.mock('../../../shared/components/display/IdTag', () => ({
  __esModule: true,
  default: jest.fn(
    jest.requireActual('../../../shared/components/display/IdTag').default,
  ),
}));

const amina = buildEmployee({ name: 'Amina Diallo' });
let server: FakeServer;

beforeEach(async () => {
  server = await FakeServer.start();
  server.workshop.staff.employees = [amina];
});

afterEach(() => server.stop());

function buildJobRow(id: string, job: Partial<JobSummary> = {}): ProductRow {
  return buildRow({ id, job: buildJob({ assigneeId: amina.id, ...job }) });
}

function buildOldApproval(id: string): ProductRow {
  return buildJobRow(id, {
    status: 'approved',
    approvedAt: '2020-01-01T08:00:00.000Z',
  });
}

async function openList(rows: ProductRow[], buttonName = 'Jobs') {
  rows.forEach(row => server.workshop.saveRow(row));
  const device = await renderApp(server);
  await screen.findByRole('heading', { name: 'Workload' });
  await pressButton(buttonName);
  await screen.findByRole('searchbox');
  return device;
}

function typeQuery(query: string): void {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

function listSearchRequests() {
  return server.requests.filter(({ route }) => route === 'GET /products');
}

test('a live update re-renders only the changed card', async () => {
  await openList(['A-1', 'A-2', 'A-3'].map(id => buildJobRow(id)));
  await screen.findByText('A-3');
  jest.mocked(IdTag).mockClear();

  server.workshop.writeFromOtherPhone('A-2', {
    type: 'pause',
    reason: 'machine_fault',
  });
  await screen.findByText('Machine fault');

  const renderedIds = jest.mocked(IdTag).mock.calls.map(([{ id }]) => id);
  expect(renderedIds).toEqual(['A-2']);
});

test('an empty list says how to start', async () => {
  await openList([]);

  expect(
    screen.getByRole('heading', {
      name: 'No jobs yet — scan or search a product to assign.',
    }),
  ).toBeVisible();
});

test('a supervisor cannot add a product', async () => {
  server.workshop.user = buildUser({
    role: 'supervisor',
    departmentId: DEPARTMENT.id,
  });
  await openList([buildRow()]);

  expect(screen.getByText('1 garment · Suits')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add product' })).toBeNull();
});

describe('search', () => {
  test("shows the phone's rows at once, then adds the server's without duplicates", async () => {
    const recentRow = buildJobRow('JK-1', { status: 'approved' });
    server.setRoute('GET /products', () => ({
      rows: [recentRow, buildOldApproval('JK-2')],
      nextCursor: null,
    }));
    await openList([recentRow, buildRow({ id: 'TR-1' })]);

    typeQuery('j');
    typeQuery(' jk ');

    expect(screen.getByText('JK-1')).toBeVisible();
    expect(await screen.findByText('JK-2')).toBeVisible();
    expect(screen.getByText('2 garments')).toBeVisible();
    expect(listSearchRequests().map(({ query }) => query.get('query'))).toEqual(
      ['jk'],
    );
  });

  test('works offline and says that older garments need a connection', async () => {
    const device = await openList([buildRow({ id: 'JK-1' })]);
    act(() => device.connectivity.set(false));

    typeQuery('jk');

    expect(
      await screen.findByText('Older garments need a connection.'),
    ).toBeVisible();
    expect(screen.getByText('JK-1')).toBeVisible();
  });

  test("keeps the phone's rows when the server fails, and offers Retry", async () => {
    server.setRoute('GET /products', () => ({
      rows: [buildOldApproval('JK-2')],
      nextCursor: null,
    }));
    await openList([buildRow({ id: 'JK-1' })]);
    server.fault = 500;
    typeQuery('jk');
    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByText('JK-1')).toBeVisible();

    server.fault = null;
    await pressButton('Retry');

    expect(await screen.findByText('JK-2')).toBeVisible();
  });

  test("shows a queued change instead of the server's state", async () => {
    const serverRow = buildOldApproval('JK-1');
    server.setRoute('GET /products', () => ({
      rows: [serverRow],
      nextCursor: null,
    }));
    server.setRoute('GET /product', () => ({
      row: serverRow,
      createdAt: serverRow.job?.assignedAt,
      events: [],
    }));
    const device = await openList([]);
    typeQuery('jk');
    fireEvent.press(await screen.findByRole('button', { name: /JK-1/ }));
    const newJobButton = await screen.findByRole('button', { name: 'New job' });
    act(() => device.connectivity.set(false));
    fireEvent.press(newJobButton);
    fireEvent.press(await screen.findByRole('radio', { name: /Amina/ }));
    await pressButton('Assign to Amina Diallo');
    await screen.findAllByText('Pending sync');

    await pressButton('Back');

    const card = await screen.findByRole('button', { name: /JK-1/ });
    expect(card).toHaveTextContent(/In Progress.*Pending sync/);
  });

  test('offers to drop the filters that hide a match', async () => {
    await openList([buildRow({ id: 'JK-1' })], 'Paused: 0');
    typeQuery('jk');

    await pressButton('Search everything');

    expect(await screen.findByText('JK-1')).toBeVisible();
  });
});

test('the Approved tile lists 7 days, and "Show earlier" pages further back', async () => {
  const recentRow = buildJobRow('NEW-1', { status: 'approved' });
  server.setRoute('GET /products', ({ query }) =>
    query.get('cursor') === 'next'
      ? { rows: [buildOldApproval('OLD-2')], nextCursor: null }
      : { rows: [recentRow, buildOldApproval('OLD-1')], nextCursor: 'next' },
  );
  await openList([recentRow], 'Approved (7d): 1');
  expect(screen.getByText('1 garment')).toBeVisible();
  expect(listSearchRequests()).toEqual([]);

  await pressButton('Show earlier');
  await screen.findByText('OLD-1');
  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');

  expect(await screen.findByText('3 garments')).toBeVisible();
});

test('the second tap of a double tap on a card cannot pause its job', async () => {
  await openList([buildJobRow('A-1')]);

  fireEvent.press(screen.getByRole('button', { name: /A-1/ }));

  expect(screen.getByRole('button', { name: 'Pause' })).toBeDisabled();
  await screen.findByRole('button', { name: 'Pause', disabled: false });
});

describe('selection', () => {
  test('a long press starts it with that card', async () => {
    await openList([buildRow({ id: 'A-1' }), buildRow({ id: 'A-2' })]);

    fireEvent(screen.getByRole('button', { name: /A-2/ }), 'longPress');

    expect(screen.getByRole('checkbox', { name: /A-2/ })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: /A-1/ })).not.toBeChecked();
  });

  test('"Select all" leaves out garments that await review', async () => {
    await openList([
      buildRow(),
      buildJobRow('A-1'),
      buildJobRow('A-2', { status: 'completed' }),
    ]);

    await pressButton('Select garments');
    await pressButton('Select all');

    expect(
      screen.getByRole('button', { name: 'Assign 2 garments' }),
    ).toBeVisible();
  });

  test('"Select all" on a tailor\'s list leaves team jobs with their team', async () => {
    const team = buildTeam({ memberIds: [amina.id] });
    server.workshop.staff.teams = [team];
    await openList(
      [
        buildJobRow('OWN-1'),
        buildJobRow('TEAM-1', { assigneeType: 'team', assigneeId: team.id }),
      ],
      'Amina Diallo: 2 in progress, 0 paused',
    );

    await pressButton('Select garments');
    await pressButton('Select all');

    expect(screen.getByRole('checkbox', { name: /OWN-1/ })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: /TEAM-1/ })).not.toBeChecked();
    expect(
      screen.getByText(/1 team job stays with its team/),
    ).toBeOnTheScreen();
  });

  test('a selected garment drops out when its form is submitted', async () => {
    await openList([buildJobRow('A-1'), buildJobRow('A-2')]);
    await pressButton('Select garments');
    await pressButton('Select all');

    server.workshop.submitForm('A-1');

    await waitFor(() =>
      expect(screen.getByRole('heading', { name: '1 selected' })).toBeVisible(),
    );
  });

  test('a selected garment stays selected while a search hides it', async () => {
    await openList([buildRow({ id: 'JK-1' }), buildRow({ id: 'TR-1' })]);
    fireEvent(screen.getByRole('button', { name: /JK-1/ }), 'longPress');

    typeQuery('tr');
    fireEvent.press(screen.getByRole('checkbox', { name: /TR-1/ }));

    expect(screen.getByRole('heading', { name: '2 selected' })).toBeVisible();
  });
});
