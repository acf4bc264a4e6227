import { toTimestamp, type todayEndpoints } from '@road-inspect/domain';
import type { Handlers } from './handler';

export const todayHandlers: Handlers<typeof todayEndpoints> = {
  getToday: async (services, _caller, _position) => ({
    asOf: toTimestamp(services.now()),
  }),
};
