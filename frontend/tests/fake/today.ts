import { toTimestamp, type todayEndpoints } from '@road-inspect/domain';
import type { FakeHandlers } from './handler';

export const todayHandlers: FakeHandlers<typeof todayEndpoints> = {
  getToday: (backend, _user, _position) => ({
    asOf: toTimestamp(backend.now()),
    findings: null,

    fleet: null,

    orders: {
      mineDue: { count: 0, items: [] },
      mineOpenCount: 0,
      overdue: null,
      backlog: null,
      teamLoad: null,
      unassigned: null,
    },
  }),
};
