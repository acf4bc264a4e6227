import { DAY_MS, LANGUAGES, TERMS } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { line, networkOf } from '../support/network';
import { generatedPages } from '../support/reports';
import { addMilestone, startDepot } from '../support/work-orders';

const AUGUST = { periodFrom: '2025-08-01', periodTo: '2025-08-31' };

test("a defects summary counts its period's first and last minute in the organization's zone, and no more", async () => {
  const { server, engineer, seedDefects } = await startDepot();
  const at = (athensTime: string) => Date.parse(`${athensTime}+03:00`);
  await seedDefects(
    { firstSeenAt: at('2025-07-31T23:59:59') },
    { firstSeenAt: at('2025-08-01T00:00:00'), type: 'crack', severity: 2, status: 'validated' },
    { firstSeenAt: at('2025-08-15T12:00:00'), severity: 5, status: 'rejected' },
    { firstSeenAt: at('2025-08-31T23:59:59'), severity: 5 },
    { firstSeenAt: at('2025-09-01T00:00:00') },
  );
  const other = await server.organization('other.test');
  await other.seedDefects({ firstSeenAt: at('2025-08-10T12:00:00') });

  const [page] = await generatedPages(server.url, engineer, AUGUST);
  expect(page).toContain('Total 3 Pending 1 Validated 1 Rejected 1 Resolved 0');
  expect(page).toContain('5 · Critical 2 4 · High 0 3 · Moderate 0 2 · Low 1');
  expect(page).toContain('By type Pothole 2 Crack 1 Rutting 0');
  expect(page).toMatch(/Aug 31, 2025 Pothole .* Aug 1, 2025 Crack .* Aug 15, 2025 Pothole/);
});

test("a defects summary gives the backlog at its period's end by whole street, and leaves withdrawn defects out", async () => {
  const depot = await startDepot();
  const { server, engineer, seedDefects } = depot;
  const [west, east] = await networkOf(server, depot).saveRoads(
    {},
    { geometry: line([100, 0], [300, 0]) },
  );
  const [july, august, september] = ['07', '08', '09'].map((month) =>
    Date.parse(`2025-${month}-15`),
  );
  const old = { firstSeenAt: july!, roadId: west! };
  const [reopened] = await seedDefects(
    { ...old, severity: 1 },
    { ...old, severity: 5 },
    { ...old, status: 'resolved', resolvedAt: september },
    { ...old, status: 'resolved', resolvedAt: august },
    { ...old, withdrawn: 'gone', withdrawnAt: september },
    { ...old, withdrawn: 'gone', withdrawnAt: august },
    { firstSeenAt: august!, withdrawn: 'mistake', withdrawnAt: september },
    { firstSeenAt: august!, roadId: east!, severity: 4 },
    { firstSeenAt: september! },
  );
  server.clock.offsetMs = august! - Date.now();
  await engineer.call('rejectDefect', { id: reopened!, reason: 'Shadow' });
  server.clock.offsetMs = 0;
  await engineer.call('reopenDefect', { id: reopened! });

  const [page] = await generatedPages(server.url, engineer, AUGUST);
  expect(page).toContain(
    'Backlog on Aug 31, 2025 Open 4 5 · Critical 1 4 · High 1 3 · Moderate 2 2 · Low 0',
  );
  expect(page).toMatch(
    /most open defects Egnatia 4 First seen in the period \(withdrawn and left out: 1\) Total 1 Pending 1/,
  );
  const [everything] = await generatedPages(server.url, engineer, { periodFrom: '1960-01-01' });
  expect(everything).toContain('Total 6');
});

test('a work order report goes by the milestones, and shows each order as it stood at the end', async () => {
  const { server, engineer, issue, inDays } = await startDepot();
  const period = { periodFrom: inDays(-30), periodTo: inDays(-10) };
  const daysAgo = (days: number) => (server.clock.offsetMs = -days * DAY_MS);
  daysAgo(50);
  const closedThroughout = await issue({ title: 'Closed throughout' });
  const closedWithin = await issue({ title: 'Closed within' });
  const finishedSince = await issue({ title: 'Finished since', dueDate: inDays(25) });
  await addMilestone(engineer, closedThroughout, { status: 'done' });
  daysAgo(20);
  await addMilestone(engineer, closedWithin, { status: 'done' });
  daysAgo(0);
  for (const order of [closedThroughout, closedWithin])
    await addMilestone(engineer, order, { status: 'open', note: 'Sunk' });
  await engineer.call('updateWorkOrder', {
    id: finishedSince.id,
    dueDate: inDays(5),
    priority: 'urgent',
  });
  await addMilestone(engineer, finishedSince, { status: 'done' });

  const [page] = await generatedPages(server.url, engineer, {
    template: 'work_order_status',
    ...period,
  });
  expect(page).toContain('Total 2 Still open 1 Overdue 1 Done 1 Cancelled 0');
  expect(page).toMatch(/Finished since Open Medium – · North .*\(overdue\) 2 Closed within Done/);
});

test('a long table is paged under repeated headings, with every row once', async () => {
  const { server, engineer, seedDefects } = await startDepot();
  const firstSeenAt = Date.now() - DAY_MS;
  await seedDefects(
    ...Array.from({ length: 620 }, (_, at) => ({ firstSeenAt, lat: 40 + at / 1e4 })),
  );

  const pages = await generatedPages(server.url, engineer, {});
  expect(pages[0]).toContain('Total 620');
  const latitudes = pages.join(' ').match(/40\.0\d{4}/g)!;
  expect([latitudes.length, new Set(latitudes).size]).toEqual([620, 620]);
  pages.forEach((page, at) => {
    expect(page).toContain('First seen Type Severity Status Street Position');
    expect(page).toContain(`Page ${at + 1} of ${pages.length}`);
  });
});

test("a work order report keeps old open orders, marks overdue ones, and prints people's text as typed", async () => {
  const { server, engineer, member, issue, inDays } = await startDepot();
  const title = 'Οδός (Εγνατία) \\ <b>{{page}}</b> Їжак';
  await issue({ title, dueDate: inDays(-20), priority: 'urgent', assigneeId: engineer.id });
  await addMilestone(engineer, await issue({ title: 'Closed early' }), { status: 'done' });
  const finishedLater = await issue({ title: 'Closed in the period' });
  server.clock.offsetMs = 10 * DAY_MS;
  const operations = await member('operations', { email: 'later@roads.test' });
  await addMilestone(operations, finishedLater, { status: 'done' });

  const [page] = await generatedPages(server.url, operations, {
    template: 'work_order_status',
    periodFrom: inDays(-3),
    periodTo: inDays(0),
  });
  expect(page).toContain('Total 2 Still open 1 Overdue 1 Done 1 Cancelled 0');
  expect(page).toContain('Οδός (Εγνατία) \\ <b>{{page}}</b>');
  expect(page).toMatch(/Їжак Open Urgent Test engineer .*\(overdue\) 3 Closed in the period/);
  expect(page).not.toContain('Closed early');
});

test("a report is written in the language asked for, or else in the account's", async () => {
  const { server, engineer } = await startDepot();
  for (const language of LANGUAGES) {
    const [page] = await generatedPages(server.url, engineer, { ...AUGUST, language });
    expect(page).toContain(TERMS[language].reportTemplate.defects_summary);
    expect(page).not.toContain('{{');
  }
  await engineer.call('updateAccount', { language: 'el' });
  const [page] = await generatedPages(server.url, engineer, AUGUST);
  expect(page).toContain('Αυγούστου 2025');
  expect(page).toContain('Δεν υπάρχουν εγγραφές');
});
