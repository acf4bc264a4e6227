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
import {
  BacklogCard,
  MyOrdersDueCard,
  OverdueOrdersCard,
  TeamLoadCard,
} from '../work-orders/today-cards/OrderTaskCards';
import { UnassignedOrdersCard } from '../work-orders/today-cards/UnassignedOrdersCard';

/** Each role's briefing, most pressing first. A card with nothing to say renders nothing. */
// prettier-ignore
export const TODAY_CARDS: Record<Role, ComponentType<{ today: Today }>[]> = {
  inspector: [
    WaitingFindingsCard,
    MyOrdersDueCard,
    DoneTodayCard,
  ],
  engineer: [
    SevereFindingsCard,
    BacklogCard,
    OverdueOrdersCard,
    FailedRepairsCard,
    MyOrdersDueCard,
    TeamLoadCard,
    DashboardEntry,
  ],
  operations: [
    FleetTroubleCards,
    UnassignedOrdersCard,
    FleetPulseCard,
    OverdueOrdersCard,
    MyOrdersDueCard,
    TeamLoadCard,
    DashboardEntry,
  ],
};
