import type { Flag } from '../database';

/** One window of one traveller's way. It is kept so that it can be matched to a new road file. */
export interface TrackRow {
  id: string;
  orgId: string;
  /** One of the two is set: a camera vehicle, or a person on patrol. */
  vehicleId: string | null;
  userId: string | null;
  /** As the vehicle or the person was called at the time. */
  name: string;
  startAt: number;
  /** The length of its passes. */
  passedM: number;
  /** Whether it waits to be matched. */
  isDue: Flag;
  /** When its pings were read, so that a slow instance never overwrites a newer result. */
  readAt: number;
  /** As `encodeRuns` gives them. */
  runs: string;
}

export interface PassRow {
  roadId: string;
  passedAt: number;
  trackId: string;
  /** JSON of `Extent[]`. */
  extents: string;
}

export interface CoverageTables {
  tracks: TrackRow;
  passes: PassRow;
  patrols: { id: string; orgId: string; userId: string; requestHash: string };
  /** A row for each ingest call, with JSON of its `PingWindow[]`. */
  unmatchedPings: { id: string; windows: string };
  /** JSON of a checksum of the roads in each square, as they were when the tracks were matched. */
  matchedNetworks: { orgId: string; squares: string };
  /** `toAt` is null while the fault lasts. */
  cameraFaults: { deviceId: string; fromAt: number; toAt: number | null };
}
