import type { InspectionResult, RoadClass } from '@road-inspect/domain';

export interface RoadRow {
  id: string;
  orgId: string;
  /** The id in the imported file, by which a second import finds the road again. */
  externalId: string;
  name: string;
  roadClass: RoadClass;
  lengthM: number;
  /** JSON of a `RoadGeometry`. */
  geometry: string;
  /** Written only by `regroupStreets`. Null until then, and once the road is retired. */
  streetId: string | null;
  /** A route number, which names the street of a road that has no name. */
  ref: string | null;
  retiredAt: number | null;
  lastSurveyedAt: number | null;
}

export interface AssetRow {
  id: string;
  orgId: string;
  externalId: string;
  type: string;
  name: string;
  /** JSON of a `Geometry`. */
  geometry: string;
  lat: number;
  lng: number;
  roadId: string | null;
  lastResult: InspectionResult | null;
  lastInspectedAt: number | null;
  /** JSON of the imported file's other columns, as text by name. */
  properties: string;
  retiredAt: number | null;
  /** When a person last added, corrected, retired or restored it. An import must not silently undo that. */
  editedAt: number | null;
  /** The import that added it, which tells one file's assets from another's. */
  importId?: string | null;
  version: number;
}

export type NetworkPart = 'roads' | 'assets';

export interface NetworkTables {
  roads: RoadRow;
  assets: AssetRow;
  /** Replaced with each save, so that every process knows when its index in memory is out of date. */
  /** `rollups` stands for the map's defect counts. */
  networkRevisions: { orgId: string; part: NetworkPart | 'rollups'; revision: string };
  /** Open defects on each road, updated by every defect write. */
  roadTallies: { orgId: string; roadId: string } & Record<`open${1 | 2 | 3 | 4 | 5}`, number>;
}
