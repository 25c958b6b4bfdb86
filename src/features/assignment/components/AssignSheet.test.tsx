import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';
import { DeviceEventEmitter } from 'react-native';
import { FakeServer } from '../../../../dev/fakeServer';
import {
  buildEmployee,
  buildJob,
  buildRow,
} from '../../../../dev/testing/factories';
import { renderApp } from '../../../../dev/testing/renderApp';

const amina = buildEmployee({ name: 'Amina Diallo', skills: ['Jackets'] });
const mei = buildEmployee({ name: 'Mei Tanaka', skills: ['Trousers'] });

let server;
let workshop;
let device;

beforeEach(async () => {
  server = await FakeServer.start();
  workshop = server.workshop;
  workshop.staff.employees = [amina, mei];
});

afterEach(() => server.stop());

async function pressElement(role, name) {
  const element = await screen.findByRole(role, { name });
  await waitFor(() => expect(element).toBeEnabled());
  await act(async () => {
    fireEvent.press(element);
  });
}

async function openSheetForProduct(row, buttonName = 'Assign') {
  workshop.saveRow(row);
  device = await renderApp(server);
  await pressElement('button', 'Scan');
  await act(async () => device.camera.scanCode(row.id));
  await pressElement('button', buttonName);
}

async function openSheetForBatch(rows) {
  rows.forEach(row => workshop.saveRow(row));
  device = await renderApp(server);
  await pressElement('button', 'Scan');
  await pressElement('tab', 'Collect several');
  await act(async () => rows.forEach(row => device.camera.scanCode(row.id)));
  await pressElement('button', `Assign ${rows.length} garments`);
}

async function waitForActions(count) {
  await waitFor(() => expect(workshop.writes).toHaveLength(count));
  return workshop.writes.map(write => write.action);
}

describe('one garment', () => {
  test('shows skills, open jobs and priority tags', async () => {
    for (const priority of ['urgent', 'high', 'high']) {
      workshop.saveRow(
        buildRow({ priority, job: buildJob({ assigneeId: mei.id }) }),
      );
    }
    await openSheetForProduct(buildRow());
    expect(
      await screen.findByRole('radio', { name: 'Mei Tanaka' }),
    ).toHaveTextContent(/1 urgent.*2 high.*Trousers.*3open/);
  });

  test('filters by skill', async () => {
    await openSheetForProduct(buildRow());
    await pressElement('radio', 'Any skill');
    fireEvent.press(screen.getByLabelText('Trousers'));
    expect(screen.queryByRole('radio', { name: 'Amina Diallo' })).toBeNull();
    expect(screen.getByRole('radio', { name: 'Mei Tanaka' })).toBeOnTheScreen();
  });

  test('finds one of 200 employees by name', async () => {
    workshop.staff.employees = times(200, index =>
      buildEmployee({ name: `Tailor ${index + 100}` }),
    );
    await openSheetForProduct(buildRow());
    fireEvent.changeText(await screen.findByLabelText('Search by name'), '299');
    expect(screen.getAllByRole('radio')).toHaveLength(1);
    expect(screen.getByRole('radio', { name: 'Tailor 299' })).toBeOnTheScreen();
  });

  test('hides the footer while the keyboard is open', async () => {
    await openSheetForProduct(buildRow());
    const findSubmitButton = () =>
      screen.queryByRole('button', { name: 'Choose an employee' });
    act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
    expect(findSubmitButton()).toBeNull();
    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
    expect(findSubmitButton()).toBeOnTheScreen();
  });

  test('cannot reassign to the current assignee', async () => {
    await openSheetForProduct(
      buildRow({ job: buildJob({ assigneeId: amina.id }) }),
      'Reassign',
    );
    await pressElement('radio', 'Amina Diallo');
    expect(
      screen.getByRole('button', { name: 'Already with Amina Diallo' }),
    ).toBeDisabled();
  });

  test('starts a new job on an approved product', async () => {
    const job = buildJob({ status: 'approved', assigneeId: amina.id });
    await openSheetForProduct(buildRow({ job }), 'New job');
    await pressElement('radio', 'Amina Diallo');
    await pressElement('button', 'Assign to Amina Diallo');
    expect(await waitForActions(1)).toMatchObject([
      { type: 'assign', previousJobId: job.id },
    ]);
  });

  test('keeps the choice when the queue cannot be written', async () => {
    await openSheetForProduct(buildRow());
    await pressElement('radio', 'Mei Tanaka');
    device.keyValueStorage.failsWrites = true;
    await pressElement('button', 'Assign to Mei Tanaka');
    await screen.findByText(/not saved/);
    device.keyValueStorage.failsWrites = false;
    await pressElement('button', 'Assign to Mei Tanaka');
    expect(await waitForActions(1)).toMatchObject([{ assigneeId: mei.id }]);
  });

  test('leads an admin from an empty department to the employee form', async () => {
    workshop.user.role = 'admin';
    workshop.staff.employees = [];
    await openSheetForProduct(buildRow());
    await screen.findByText('No employees in Suits');
    await pressElement('button', 'Add employee');
    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });

  test('tells other roles whom to ask for staff', async () => {
    workshop.staff.employees = [];
    await openSheetForProduct(buildRow());
    expect(await screen.findByText(/^Ask an administrator/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add employee' })).toBeNull();
  });
});

describe('many garments', () => {
  test('assigns one department after another', async () => {
    const department = { id: 'shirts', name: 'Shirts', version: 1 };
    const yusuf = buildEmployee({
      name: 'Yusuf Kaya',
      departmentId: department.id,
    });
    workshop.staff.departments.push(department);
    workshop.staff.employees.push(yusuf);
    await openSheetForBatch([
      buildRow(),
      buildRow(),
      buildRow({ departmentId: department.id }),
    ]);

    await screen.findByText('2 departments. Assign each in turn.');
    await pressElement('radio', 'Mei Tanaka');
    await pressElement('button', 'Assign to Mei Tanaka');
    await pressElement('radio', 'Yusuf Kaya');
    await pressElement('button', 'Assign to Yusuf Kaya');

    const actions = await waitForActions(3);
    expect(actions.map(action => action.assigneeId)).toEqual([
      mei.id,
      mei.id,
      yusuf.id,
    ]);
    expect(screen.getByText('0 collected')).toBeOnTheScreen();
  });

  test('leaves out a garment that is completed while the sheet is open', async () => {
    const row = buildRow({ job: buildJob({ assigneeId: amina.id }) });
    await openSheetForBatch([row, buildRow(), buildRow()]);
    workshop.saveRow({ ...row, job: buildJob({ status: 'completed' }) });
    await screen.findByText(/1 garment needs review first/);
    expect(
      screen.getByRole('heading', { name: 'Assign 2 garments' }),
    ).toBeOnTheScreen();
  });

  test('refuses more than 1,000 garments', async () => {
    times(1001, () => workshop.saveRow(buildRow()));
    await renderApp(server);
    await pressElement('button', 'Unassigned: 1,001');
    await pressElement('button', 'Select garments');
    await pressElement('button', 'Select all');
    await pressElement('button', 'Assign 1,001 garments');
    expect(
      await screen.findByText(
        'You selected 1,001. Assign at most 1,000 at a time.',
      ),
    ).toBeOnTheScreen();
  });
});
