import { fleetCountsOf, fleetTodayOf, may, toTimestamp } from '@road-inspect/domain';
import type { FakeHandlers } from './handlers';
import { pageFrom } from './lookups';

// The fake computes no figures. These calls answer "nothing", with whatever a test puts in `backend.canned` on top.

export const digestOf = <Item>(...items: Item[]) => ({
  items,
  count: items.length,
  total: items.length,
  totalIsExact: true,
});

export const NO_FINDINGS = {
  waiting: null,
  severe: null,
  failedRepairs: null,
  done: { validated: 0, rejected: 0, reported: 0, inspected: 0 },
};
export const NO_ORDERS = {
  mineDue: digestOf<never>(),
  mineOpenCount: 0,
  overdue: null,
  backlog: null,
  teamLoad: null,
  teams: null,
  unassigned: null,
  urgent: null,
};

export const cannedHandlers: FakeHandlers = {
  getToday: (backend, { role }) => ({
    asOf: toTimestamp(backend.now()),
    findings: may(role, 'review_defect') ? NO_FINDINGS : null,
    fleet: may(role, 'monitor_fleet') ? fleetTodayOf([], [], backend.now()) : null,
    coverage: null,
    orders: NO_ORDERS,
    assets: { failed: null, failedPlaces: null, due: null },
  }),
  getDashboard: (backend) => ({
    asOf: toTimestamp(backend.now()),
    openDefects: { total: 0, bySeverity: [0, 0, 0, 0, 0] },
    workOrders: { open: 0, overdue: 0 },
    coverage: { networkM: 0, seenIn30DaysM: 0, seenTodayM: 0, overdueM: 0 },
    ...fleetCountsOf([], [], backend.now()),
  }),
  listBacklogStreets: () => ({
    ...pageFrom([]),
    totals: { roadCount: 0, streetCount: 0, defectCount: 0, severeCount: 0 },
  }),
  listPasses: () => pageFrom([]),
  createPatrol: (_backend, _user, { id }) => ({ id }),
  listBacklogDefects: () => pageFrom([]),
};
