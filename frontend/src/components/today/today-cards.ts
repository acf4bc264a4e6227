import type { Role, Today } from '@road-inspect/domain';
import type { ComponentType } from 'react';
import { DashboardEntry } from '../dashboard/DashboardEntry';
import {
  DoneTodayCard,
  FailedRepairsCard,
  SevereFindingsCard,
  WaitingFindingsCard,
} from '../findings/FindingsCards';
import { FleetPulseCard, FleetTroubleCards } from '../fleet/FleetTodayCards';

/** Each role's briefing, most pressing first. A card with nothing to say renders nothing. */
// prettier-ignore
export const TODAY_CARDS: Record<Role, ComponentType<{ today: Today }>[]> = {
  inspector: [
    WaitingFindingsCard,
    DoneTodayCard,
  ],
  engineer: [
    SevereFindingsCard,
    FailedRepairsCard,
    DashboardEntry,
  ],
  operations: [
    FleetTroubleCards,
    FleetPulseCard,
    DashboardEntry,
  ],
};
