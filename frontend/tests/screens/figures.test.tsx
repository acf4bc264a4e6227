import { addDays, DAY_MS, SECOND_MS } from '@road-inspect/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { seedDefect } from '../fake/defect-records';
import { finishReports, reportsOf } from '../fake/reports';
import { seedScan } from '../fake/scans';
import { dateOf } from '../fake/work-orders';
import { killApp, openApp, tap, wait } from '../support/open-app';
import { phone } from '../support/test-phone';

function issueOrder(title: string, dueInDays: number) {
  const { backend } = phone;
  backend.callAs(backend.users.engineer, 'createWorkOrder', {
    id: backend.newId(),
    defectId: seedDefect(backend, { status: 'validated', severity: 2 }).id,
    title,
    priority: 'high',
    dueDate: addDays(dateOf(backend), dueInDays),
  });
}

function scannedPothole() {
  const { id } = seedDefect(phone.backend);
  return { id, scanId: seedScan(phone.backend, id, { depthMm: 61, areaCm2: 1240, volumeL: 4.26 }) };
}

test('the dashboard opens from Today, follows new findings, and leads to their list', async () => {
  seedDefect(phone.backend, { severity: 5 });
  seedDefect(phone.backend, { severity: 5, status: 'rejected' });
  const countCritical = (total: number) => {
    const vehicles = { moving: 0, idle: 0, offline: 1 };
    phone.backend.canned.getDashboard = {
      openDefects: { total, bySeverity: [0, 0, 0, 0, total] },
      vehicles,
    };
  };
  countCritical(1);
  const app = await openApp({ as: 'engineer', url: '/today' });
  await tap('today-dashboard');
  expect(screen.getByTestId('dashboard-severity-5')).toHaveTextContent(/Critical1$/);
  expect(screen.getByTestId('dashboard-vehicles-offline')).toHaveTextContent(/^1Offline/);
  expect(screen.getByText('No devices yet')).toBeOnTheScreen();

  countCritical(2);
  seedDefect(phone.backend, { severity: 5 });
  await wait(3 * SECOND_MS);
  expect(screen.getByTestId('dashboard-severity-5')).toHaveTextContent(/Critical2$/);
  await tap('dashboard-severity-5');
  expect(app.getPathname()).toBe('/findings');
  // Back in the tabs that were open, and not in a second copy of them above the dashboard.
  expect(router.canDismiss()).toBe(false);
  expect(phone.backend.script.callsTo('listDefects').at(-1)).toMatchObject({
    severity: [5],
    status: ['pending', 'validated'],
  });
});

test.each([DAY_MS, -DAY_MS])(
  'C5: with the server %i ms ahead of the phone, only the order due yesterday is overdue',
  async (offsetMs) => {
    phone.backend.clockOffsetMs = offsetMs;
    issueOrder('Due yesterday', -1);
    issueOrder('Due today', 0);
    phone.backend.canned.getDashboard = { workOrders: { open: 2, overdue: 1 } };
    await openApp({ as: 'operations', url: '/more' });
    await tap('more-dashboard');
    expect(screen.getByTestId('dashboard-orders-open')).toHaveTextContent(/^2Open/);
    expect(screen.getByTestId('dashboard-orders-overdue')).toHaveTextContent(/^1Overdue/);
    await tap('dashboard-orders-overdue');
    expect(await screen.findByText('Due yesterday')).toBeOnTheScreen();
    expect(screen.queryByText('Due today')).toBeNull();
  },
);

test('a report survives a lost reply and a failure, then opens, is shared and is printed', async () => {
  const { backend } = phone;
  await openApp({ as: 'operations', url: '/dashboard' });
  await tap('dashboard-reports');
  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  await tap('report-template-work_order_status');
  await tap('report-period-week');
  backend.script.loseNextReply('createReport');
  await tap('report-generate');
  expect(screen.getByTestId('error-notice')).toBeOnTheScreen();
  await tap('report-generate');
  expect(screen.getByTestId('report-queued')).toBeOnTheScreen();
  const period = { periodFrom: addDays(dateOf(backend), -6), periodTo: dateOf(backend) };
  expect([...reportsOf(backend).values()]).toMatchObject([
    { template: 'work_order_status', language: 'en', ...period },
  ]);

  finishReports(backend, 'failed');
  await wait(2 * SECOND_MS);
  await tap('report-retry');
  finishReports(backend);
  await wait(2 * SECOND_MS);
  await tap('report-share');
  await tap('report-print');
  const uri = expect.stringMatching(
    `/work-order-status_${period.periodFrom}_${period.periodTo}.pdf$`,
  );
  expect(shareAsync).toHaveBeenCalledWith(
    uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
  expect(printAsync).toHaveBeenCalledWith({ uri });

  const viewer = screen.UNSAFE_getByType('Pdf' as never);
  expect(viewer.props.source).toEqual({ uri });
  // Android's viewer crashes if it is taken away while it draws.
  fireEvent(viewer, 'pageChanged');
  act(() => router.back());
  expect(screen.queryByTestId('report') !== null).toBe(Platform.OS === 'android');
  await wait(SECOND_MS);
  expect(screen.queryByTestId('report')).toBeNull();

  await tap(`report-${[...reportsOf(backend).keys()][0]}`);
  await screen.findByTestId('report-share');
  fireEvent(screen.UNSAFE_getByType('Pdf' as never), 'error', new Error('Damaged'));
  expect(screen.getByText('The PDF cannot be shown here')).toBeOnTheScreen();
});

test('past reports refresh after a restart, and one that was opened opens again offline', async () => {
  const { backend } = phone;
  await openApp({ as: 'engineer', url: '/reports' });
  await tap('report-generate');
  finishReports(backend);
  await wait(5 * SECOND_MS);
  await wait(5 * SECOND_MS);
  killApp();
  await openApp({ url: '/reports' });
  expect(await screen.findByText('Ready')).toBeOnTheScreen();
  expect(screen.getByText('English')).toBeOnTheScreen();

  act(() => backend.goOffline());
  await tap(`report-${[...reportsOf(backend).keys()][0]}`);
  expect(await screen.findByTestId('report-share')).toBeOnTheScreen();
});

test("an inspector sees a scan's figures, but no way to the viewer, the dashboard or reports", async () => {
  const { id, scanId } = scannedPothole();
  await openApp({ as: 'inspector', url: `/defects/${id}` });
  expect(await screen.findByText('61 mm')).toBeOnTheScreen();
  expect(screen.queryByTestId('scan-open')).toBeNull();
  for (const url of [`/scans/${scanId}`, '/dashboard', '/reports']) {
    killApp();
    await openApp({ url });
    expect(screen.getByTestId('state-forbidden')).toBeOnTheScreen();
  }
});

test('D7: when the 3D view fails, an engineer still reads depth, area and volume', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await openApp({ as: 'engineer', url: `/defects/${scannedPothole().id}` });
  await tap('scan-open');
  expect(await screen.findByTestId('scan-unavailable')).toBeOnTheScreen();
  expect(screen.getByTestId('scan')).toHaveTextContent(/61 mmDepth1,240 cm²Area4\.3 LVolume/);
  logged.mockRestore();
});

jest.mock('@/src/components/scans/MeshViewer', () => ({
  __esModule: true,
  default() {
    throw new Error('No GL context');
  },
}));
