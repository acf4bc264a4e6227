import type { coverageEndpoints } from '@road-inspect/domain';
import { listPasses } from '../application/coverage/pass-records';
import { savePatrol } from '../application/coverage/whole-tracks';
import type { Handlers } from './handler';

export const coverageHandlers: Handlers<typeof coverageEndpoints> = {
  async createPatrol(services, caller, patrol) {
    await savePatrol(services, caller, patrol);
    return { id: patrol.id };
  },
  listPasses: (services, { organization }, query) => listPasses(services, organization, query),
};
