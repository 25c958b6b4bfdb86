import { act, screen } from '@testing-library/react-native';
import { FakeServer } from '../../../../dev/fakeServer';
import { buildJob, buildRow } from '../../../../dev/testing/factories';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderApp } from '../../../../dev/testing/renderApp';

let server;

beforeEach(async () => {
  server = await FakeServer.start();
});

afterEach(() => server.stop());

async function emitNotificationFor(status) {
  const row = server.workshop.saveRow(buildRow({ job: buildJob({ status }) }));
  const device = await renderApp(server);
  await screen.findByText(/Last synced/);
  act(() => {
    device.push.emitJobCompleted({
      productId: row.id,
      jobId: row.job.id,
      formId: row.job.pendingFormId ?? 'reviewed-form',
    });
  });
  return `Amina Diallo finished ${row.id}`;
}

test('a finished job is announced', async () => {
  const message = await emitNotificationFor('completed');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a form that was reviewed before its notification arrived is not announced', async () => {
  const message = await emitNotificationFor('approved');

  expect(screen.queryByText(message)).toBeNull();
});

test('an alert can be dismissed', async () => {
  const message = await emitNotificationFor('completed');

  await pressButton('Dismiss');

  expect(screen.queryByText(message)).toBeNull();
});

test('opening the inbox hides the alert', async () => {
  const message = await emitNotificationFor('completed');

  await pressButton(/^Notifications/);

  expect(screen.queryByText(message)).toBeNull();
});
