import type { Endpoints } from '@road-inspect/domain';
import { accountHandlers } from './accounts';
import type { Handlers } from './handler';
import { todayHandlers } from './today';

export const HANDLERS: Handlers<Endpoints> = {
  ...accountHandlers,
  ...todayHandlers,
};
