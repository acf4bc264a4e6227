import type { streetEndpoints } from '@road-inspect/domain';
import { firstOrNotFound } from '../application/own-records';
import { loadStreetDetails } from '../application/streets/street-detail';
import { listStreetDetails, listStreets, rankStreets } from '../application/streets/street-lists';
import type { Handlers } from './handler';

export const streetHandlers: Handlers<typeof streetEndpoints> = {
  listStreets: (services, { orgId }, query) => listStreets(services, orgId, query),
  rankStreets: (services, { orgId }, query) => rankStreets(services, orgId, query),
  listStreetDetails,
  getStreet: async (services, caller, { id }) =>
    firstOrNotFound(await loadStreetDetails(services, caller, [id])),
};
