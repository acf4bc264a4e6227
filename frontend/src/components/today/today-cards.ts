import type { Role, Today } from '@road-inspect/domain';
import type { ComponentType } from 'react';
import { DueAssetsCard, FailedAssetsCard } from '../assets/AssetTodayCards';
import { DueStreetsCard, FleetCoverageCard } from '../coverage/CoverageCards';
import { DashboardEntry } from '../dashboard/DashboardEntry';
import {
  DoneTodayCard,
  FailedRepairsCard,
  PastResponseCard,
  SevereFindingsCard,
  WaitingFindingsCard,
  WorsenedCard,
} from '../findings/FindingsCards';
import { FleetPulseCard, FleetTroubleCards } from '../fleet/FleetTodayCards';
import {
  BacklogCard,
  MyOrdersDueCard,
  OverdueOrdersCard,
  UrgentOrdersCard,
} from '../work-orders/today-cards/OrderTaskCards';
import { StrandedOrdersCards } from '../work-orders/today-cards/StrandedOrdersCards';
import { TeamLoadCard } from '../work-orders/today-cards/TeamLoadCard';
import { UnassignedOrdersCard } from '../work-orders/today-cards/UnassignedOrdersCard';

/** Each role's briefing, most pressing first. A card with nothing to say renders nothing. */
// prettier-ignore
export const TODAY_CARDS: Record<Role, ComponentType<{ today: Today }>[]> = {
  inspector: [
    WaitingFindingsCard,
    WorsenedCard,
    MyOrdersDueCard,
    DueStreetsCard,
    DueAssetsCard,
    DoneTodayCard,
  ],
  engineer: [
    SevereFindingsCard,
    WorsenedCard,
    PastResponseCard,
    FailedAssetsCard,
    BacklogCard,
    StrandedOrdersCards,
    OverdueOrdersCard,
    FailedRepairsCard,
    MyOrdersDueCard,
    TeamLoadCard,
    DashboardEntry,
  ],
  operations: [
    UnassignedOrdersCard,
    StrandedOrdersCards,
    UrgentOrdersCard,
    OverdueOrdersCard,
    TeamLoadCard,
    FleetTroubleCards,
    FleetPulseCard,
    FleetCoverageCard,
    MyOrdersDueCard,
    DashboardEntry,
  ],
};
