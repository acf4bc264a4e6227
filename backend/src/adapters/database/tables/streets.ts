import type { BacklogCounts } from './counts';

export interface StreetRow {
  id: string;
  orgId: string;
  /** Its roads' name, or else their `ref`, or else empty. */
  name: string;
  /** What its roads have in common; see `groupKeyOf`. */
  groupKey: string;
  /** Zero once it has no roads. The row stays for its orders, and in case the roads return. */
  lengthM: number;
  /** A point on it, about halfway along. */
  lat: number;
  lng: number;
  /** JSON of its `Bounds`. */
  bounds: string;
  /** JSON of `Position[]`: the middle of each section, from one end to the other. */
  sections: string;
  /** When the period that its trend is counted over began. */
  trendFrom: number;
}

export type OpenCounts = Record<`open${1 | 2 | 3 | 4 | 5}`, number>;
type OfStreet = { orgId: string; streetId: string };

/** The tallies are updated by every defect write. No row of them is all zeros. */
export interface StreetTables {
  streets: StreetRow;
  /** Open defects by severity, and the change in their number and wear since `trendFrom`. */
  streetTallies: OfStreet & OpenCounts & { trendCount: number; trendWear: number };
  /** Defects that await an order. Those on no road count under `NO_ROAD`. */
  streetBacklogTallies: OfStreet & BacklogCounts;
  sectionTallies: OfStreet & OpenCounts & { section: number };
  /** Defects found and repaired. See `periodOf`. */
  streetHistory: OfStreet & { period: number; found: number; repaired: number };
}
