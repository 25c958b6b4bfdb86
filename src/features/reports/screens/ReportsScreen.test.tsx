import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeServer, HttpError } from '../../../../dev/fakeServer';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  buildApprovalReport,
  buildPendingJob,
} from '../../../../dev/testing/reportFactories';

let server: FakeServer;

beforeEach(async () => {
  server = await FakeServer.start();
  server.setRoute('GET /reports/approvals', () => buildApprovalReport());
});

afterEach(() => server.stop());

async function openReports() {
  const device = await renderApp(server);
  await pressButton('Menu');
  await pressButton('Reports');
  return device;
}

test('a long report renders a page of rows and exports them all', async () => {
  const rows = Array.from({ length: 2000 }, (_, index) =>
    buildPendingJob({ productId: `SU-${index}` }),
  );
  server.setRoute('GET /reports/pending', () => ({
    asOfDate: '2026-12-31',
    rows,
  }));
  const { files, shareSheet } = await openReports();

  fireEvent.press(await screen.findByRole('tab', { name: 'Pending' }));
  expect(
    await screen.findAllByText(/^SU-/, {}, { timeout: 5000 }),
  ).toHaveLength(25);
  await pressButton('Show more');
  expect(screen.getAllByText(/^SU-/)).toHaveLength(50);
  await pressButton('Export CSV');

  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  const csv = String(files.readContent(shareSheet.sharedFiles[0]?.uri ?? ''));
  expect(csv.match(/^SU-/gm)).toHaveLength(2000);
});

test('a failed export is reported', async () => {
  const { shareSheet } = await openReports();
  shareSheet.failsSharing = true;

  await pressButton('Export CSV');

  expect(await screen.findByText(/could not be exported/)).toBeOnTheScreen();
});

test('a server error offers Retry, which loads the report', async () => {
  server.setRoute('GET /reports/approvals', () => {
    throw new HttpError(500, 'internal_error');
  });
  await openReports();
  await screen.findByText('This could not be loaded');
  server.setRoute('GET /reports/approvals', () => buildApprovalReport());

  await pressButton('Retry');

  expect(await screen.findByText('Amina Diallo')).toBeOnTheScreen();
});
