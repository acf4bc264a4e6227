import type { Endpoints } from '@road-inspect/domain';
import { accountHandlers } from './accounts';
import type { Handlers } from './handler';
import { scanHandlers } from './scans';
import { todayHandlers } from './today';

export const HANDLERS: Handlers<Endpoints> = {
  ...accountHandlers,
  ...scanHandlers,
  ...todayHandlers,
};
