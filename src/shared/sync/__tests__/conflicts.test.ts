import { waitUntil } from '../../../../dev/stack/waitUntil';
import {
  ASSIGN,
  EMPLOYEE,
  OTHER_EMPLOYEE,
  REASSIGN,
  SyncTestContext,
} from '../../../../dev/testing/SyncTestContext';
import { hasFailed } from '../queue/types';

jest.mock('../backoff', () => ({ getBackoffDelayMs: () => 5 }));

let context: SyncTestContext;

beforeEach(async () => {
  context = await SyncTestContext.start();
});

afterEach(() => context.stop());

test('a reassignment made offline loses to a pause made meanwhile', async () => {
  const { id } = context.addProductInProgress();
  const phone = await context.startOfflinePhone();
  await phone.enqueueAction(id, REASSIGN);
  context.workshop.writeFromOtherPhone(id, { type: 'pause' });

  phone.connectivity.set(true);
  await phone.waitUntilQueueIsEmpty();

  expect(phone.getShownRow(id).job).toMatchObject({
    status: 'paused',
    assigneeId: EMPLOYEE.id,
  });
  expect(phone.queueState.syncErrors).toMatchObject([
    {
      productId: id,
      changes: [{ patch: REASSIGN }],
      serverState: { job: { status: 'paused' } },
    },
  ]);
});

test('a pause made offline merges with a reassignment made meanwhile', async () => {
  const { id } = context.addProductInProgress();
  const phone = await context.startOfflinePhone();
  await phone.enqueueAction(id, { type: 'pause' });
  context.workshop.writeFromOtherPhone(id, REASSIGN);

  phone.connectivity.set(true);
  await phone.waitUntilQueueIsEmpty();

  expect(phone.getShownRow(id).job).toMatchObject({
    status: 'paused',
    assigneeId: OTHER_EMPLOYEE.id,
  });
});

test('an offline approval does not approve a form submitted after it', async () => {
  const { id } = context.addProductInProgress();
  const { id: formId } = context.workshop.submitForm(id);
  const phone = await context.startOfflinePhone();
  await phone.enqueueAction(id, {
    type: 'approve',
    formId,
    comment: 'Neat work',
  });
  context.workshop.writeFromOtherPhone(id, {
    type: 'reject',
    formId,
    comment: 'Hem is uneven',
    reasons: [],
  });
  const secondForm = context.workshop.submitForm(id);

  phone.connectivity.set(true);
  await phone.waitUntilQueueIsEmpty();

  expect(phone.getShownRow(id).job).toMatchObject({
    status: 'completed',
    pendingFormId: secondForm.id,
  });
  expect(phone.queueState.syncErrors[0].changes[0].patch.comment).toBe(
    'Neat work',
  );
});

test('of two phones that assign one product, the second gets one sync error for all its changes', async () => {
  const { id } = context.addUnassignedProduct();
  const firstPhone = await context.startPhone();
  const secondPhone = await context.startOfflinePhone();
  await secondPhone.enqueueAction(id, {
    ...ASSIGN,
    assigneeId: OTHER_EMPLOYEE.id,
  });
  await secondPhone.enqueueAction(id, { type: 'pause' });
  await firstPhone.enqueueAction(id, ASSIGN);
  await firstPhone.waitUntilQueueIsEmpty();

  secondPhone.connectivity.set(true);
  await secondPhone.waitUntilQueueIsEmpty();

  expect(secondPhone.getShownRow(id).job.assigneeId).toBe(EMPLOYEE.id);
  expect(secondPhone.queueState.syncErrors).toHaveLength(1);
  expect(secondPhone.queueState.syncErrors[0].changes).toHaveLength(2);
});

test('a move made between a lost response and its retry conflicts with the next change', async () => {
  const { id } = context.addProductInProgress();
  const phone = await context.startOfflinePhone();
  await phone.enqueueAction(id, { type: 'pause' });
  await phone.enqueueAction(id, { type: 'resume' });
  context.server.fault = ({ route }) =>
    route.startsWith('POST') ? 'dropResponse' : null;
  phone.connectivity.set(true);
  await waitUntil('the commit', () => context.workshop.writes.length === 1);
  context.workshop.writeFromOtherPhone(id, { type: 'resume' });
  context.workshop.writeFromOtherPhone(id, { type: 'pause' });

  context.server.fault = null;
  await phone.waitUntilQueueIsEmpty();

  expect(phone.queueState.syncErrors).toMatchObject([
    { changes: [{ patch: { type: 'resume' } }] },
  ]);
});

describe('when the assignee is deactivated before the sync', () => {
  async function startPhoneWithFailedAssignment() {
    const { id } = context.addUnassignedProduct();
    const otherProduct = context.addProductInProgress();
    const phone = await context.startOfflinePhone();
    const change = await phone.enqueueAction(id, ASSIGN);
    await phone.enqueueAction(id, { type: 'pause' });
    await phone.enqueueAction(otherProduct.id, { type: 'pause' });
    context.workshop.staff.employees[0].active = false;
    phone.connectivity.set(true);
    await waitUntil('the failure', () =>
      phone.queueState.changes.some(hasFailed),
    );
    return { phone, id, change, otherProduct };
  }

  test('the change fails after five attempts and stops showing', async () => {
    const { phone, id } = await startPhoneWithFailedAssignment();

    expect(
      context.server.requests.filter(({ route }) => route === 'POST /jobs'),
    ).toHaveLength(5);
    expect(phone.queueState.changes[0].lastError).toBe('assignee_unavailable');
    expect(phone.getShownRow(id).job).toBeNull();
  });

  test("another product's change is not blocked", async () => {
    const { otherProduct } = await startPhoneWithFailedAssignment();

    expect(context.workshop.getRow(otherProduct.id).job.status).toBe('paused');
  });

  test('Retry sends the change and its dependents', async () => {
    const { phone, id, change } = await startPhoneWithFailedAssignment();
    context.workshop.staff.employees[0].active = true;

    phone.workspace.queue.retry([change.id]);
    await phone.waitUntilQueueIsEmpty();

    expect(context.workshop.getRow(id).job.status).toBe('paused');
  });

  test('Discard drops the change and its dependents', async () => {
    const { phone, change } = await startPhoneWithFailedAssignment();

    await phone.workspace.queue.discard(change.id);

    expect(phone.queueState.changes).toEqual([]);
  });
});
