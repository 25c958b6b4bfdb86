import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeServer } from '../../../../dev/fakeServer';
import {
  buildEmployee,
  buildJob,
  buildRow,
  buildUser,
  DEPARTMENT,
} from '../../../../dev/testing/factories';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { JobStatus, ProductRow } from '../../../shared/api';

// Lets a refused change use up its attempts at once.
jest.mock('../../../shared/sync/backoff', () => ({
  getBackoffDelayMs: () => 10,
}));

const ACTION_NAMES = [
  'Assign',
  'Reassign',
  'New job',
  'Pause',
  'Resume',
  'Review form',
  'Print label',
  'Edit product',
  'Cancel product',
  'Delete product',
];
const amina = buildEmployee({ name: 'Amina Diallo' });
let server: FakeServer;

beforeEach(async () => {
  server = await FakeServer.start();
  server.workshop.staff.employees = [amina];
  server.setRoute('GET /garment-types', () => ['Jacket', 'Shirt']);
  server.setRoute('GET /target-template', () => []);
});

afterEach(() => server.stop());

function buildJobRow(status: JobStatus): ProductRow {
  return buildRow({ job: buildJob({ assigneeId: amina.id, status }) });
}

function listActions(): string[] {
  return ACTION_NAMES.filter(name => screen.queryByRole('button', { name }));
}

async function openScanner(row: ProductRow) {
  server.workshop.saveRow(row);
  const device = await renderApp(server);
  await screen.findByText(/^Last synced/);
  await pressButton('Scan');
  await screen.findByRole('button', { name: 'Enter ID by hand' });
  return device;
}

async function openProduct(row: ProductRow, { isOnline = true } = {}) {
  const device = await openScanner(row);
  if (!isOnline) {
    server.fault = 'networkFailure';
    await act(async () => device.connectivity.set(false));
  }
  await act(async () => device.camera.scanCode(row.id));
  await screen.findByText(
    isOnline ? 'Product created' : 'The history needs a connection.',
  );
  return device;
}

describe('Product Detail', () => {
  test.each<[JobStatus, string[]]>([
    ['in_progress', ['Reassign', 'Pause']],
    ['paused', ['Reassign', 'Resume']],
    ['completed', ['Review form']],
    ['approved', ['New job']],
  ])(
    'a supervisor with a job that is %s gets %j and the label',
    async (status, actions) => {
      server.workshop.user = buildUser({
        role: 'supervisor',
        departmentId: DEPARTMENT.id,
      });
      await openProduct(buildJobRow(status));
      expect(listActions()).toEqual([...actions, 'Print label']);
    },
  );

  test.each([
    [
      'unassigned',
      buildRow(),
      [
        'Assign',
        'Print label',
        'Edit product',
        'Cancel product',
        'Delete product',
      ],
    ],
    [
      'approved',
      buildJobRow('approved'),
      ['New job', 'Print label', 'Edit product'],
    ],
    [
      'cancelled',
      {
        ...buildJobRow('paused'),
        cancelledAt: '2027-01-08T09:00:00.000Z',
        cancellationReason: 'Withdrawn',
      },
      [],
    ],
  ])(
    'a manager gets only the valid actions of a product that is %s',
    async (_status, row, actions) => {
      await openProduct(row);
      expect(listActions()).toEqual(actions);
    },
  );

  test('a deactivated assignee is flagged', async () => {
    server.workshop.staff.employees = [{ ...amina, active: false }];
    await openProduct(buildJobRow('in_progress'));
    expect(screen.getByText(/^Amina Diallo has been deactivated/)).toBeTruthy();
  });

  test('a product that was never opened shows offline and takes a pause', async () => {
    const row = buildJobRow('in_progress');
    await openProduct(row, { isOnline: false });
    await pressButton('Pause');

    expect(await screen.findByText(/^Waiting to sync/)).toBeTruthy();
    expect(screen.getByText('Pending sync')).toBeTruthy();
    expect(screen.getByText(row.instructions)).toBeTruthy();
  });

  test('a failed change replaces the job actions with Retry and Discard', async () => {
    await openProduct(buildJobRow('in_progress'));
    server.fault = ({ route }) => (route.startsWith('POST /jobs') ? 500 : null);
    await pressButton('Pause');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeTruthy();
    expect(listActions()).not.toContain('Reassign');
  });

  test('a product that is deleted elsewhere shows as not found', async () => {
    const row = buildRow();
    await openProduct(row);
    server.workshop.rows.delete(row.id);
    server.broadcast({ type: 'rows', rows: [], removedIds: [row.id] });
    expect(await screen.findByText('Product not found')).toBeTruthy();
  });

  test('a product that the phone neither holds nor can fetch is not available offline', async () => {
    const row = buildRow();
    await openProduct(row);
    server.fault = 'networkFailure';
    server.broadcast({ type: 'rows', rows: [], removedIds: [row.id] });
    expect(await screen.findByText('Not available offline')).toBeTruthy();
  });

  test('a refused cancellation shows the error and keeps the reason', async () => {
    await openProduct(buildRow());
    server.setRoute('POST /product/cancel', () => null);
    server.fault = 500;
    await pressButton('Cancel product');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Withdrawn');
    screen
      .getAllByRole('button', { name: 'Cancel product' })
      .slice(-1)
      .forEach(button => fireEvent.press(button));

    expect(
      await screen.findByText(/^The server ran into a problem/),
    ).toBeTruthy();
    expect(screen.getByDisplayValue('Withdrawn')).toBeTruthy();
  });
});

describe('the product form', () => {
  async function openNewProductForm() {
    const device = await openScanner(buildRow());
    await act(async () => device.camera.scanCode('NEW-1'));
    fireEvent.press(
      await screen.findByRole('button', { name: 'Create product' }),
    );
    await screen.findByRole('button', { name: 'Jacket' });
  }

  test('the only department is preselected', async () => {
    await openNewProductForm();
    expect(
      screen.getByRole('button', { name: `Department: ${DEPARTMENT.name}` }),
    ).toBeTruthy();
  });

  test('a suggestion fills the garment type', async () => {
    await openNewProductForm();
    await pressButton('Jacket');
    expect(await screen.findByDisplayValue('Jacket')).toBeTruthy();
  });

  test('an edit leaves out a field that someone else changed meanwhile', async () => {
    const row = buildRow();
    await openProduct(row);
    server.setRoute('PATCH /product', () => server.workshop.getRow(row.id));
    await pressButton('Edit product');
    fireEvent.changeText(
      await screen.findByLabelText('Instructions'),
      'Side vents.',
    );
    server.workshop.saveRow({ ...row, garmentType: 'Blazer' });
    await screen.findByText('Blazer', { includeHiddenElements: true });
    await pressButton('Save');

    await screen.findByText(`${row.id} saved`);
    expect(
      server.requests.find(({ route }) => route === 'PATCH /product')?.body,
    ).toEqual({ baseVersion: row.version, instructions: 'Side vents.' });
  });
});
