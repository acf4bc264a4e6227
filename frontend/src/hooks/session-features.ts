import { keepFleetLive } from '@/src/application/fleet/live-fleet';
import type { Session } from '@/src/application/session/session';
import { keepTodayLive } from '@/src/application/today';
import { keepDefectsLive } from './use-defect';
import { reopenInterruptedForm } from './use-draft';
import { keepSending } from './use-field-work';
import { keepInspectionsLive } from './use-inspections';
import { openSavedAreas } from './use-saved-areas';
import { keepOrdersLive } from './work-orders/keep-orders-live';

/** What runs for as long as someone is signed in, whichever screen is open. Each returns the way to stop. */
// prettier-ignore
export const SESSION_FEATURES: ((session: Session) => () => void)[] = [
  keepFleetLive,
  keepTodayLive,
  keepDefectsLive,
  openSavedAreas,
  keepSending,
  keepInspectionsLive,
  keepOrdersLive,
  reopenInterruptedForm,
];
