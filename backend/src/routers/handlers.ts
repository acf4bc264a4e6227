import type { Endpoints } from '@road-inspect/domain';
import { accountHandlers } from './accounts';
import { fleetHandlers } from './fleet';
import type { Handlers } from './handler';
import { scanHandlers } from './scans';
import { networkHandlers } from './network';
import { todayHandlers } from './today';

export const HANDLERS: Handlers<Endpoints> = {
  ...accountHandlers,
  ...networkHandlers,
  ...fleetHandlers,
  ...scanHandlers,
  ...todayHandlers,
};
