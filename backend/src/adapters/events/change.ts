import type { LiveKind, Recount } from '@road-inspect/domain';

/** Past this, fetching again costs a phone less than applying each event. */
export const MAX_UNBATCHED_EVENTS = 300;

/** Records do not travel between processes; each one loads them for its own sockets. */
export type Change =
  | { kind: LiveKind; orgId: string; ids: string[] }
  /** Comes before the ids of its defects, and goes out with them. */
  | { kind: 'recounts'; orgId: string; recounts: Recount[] }
  /** A user, a session or the organization itself changed: sockets are checked again. */
  | { kind: 'accounts'; orgId: string }
  /** Many records changed at once: phones fetch again. */
  | { kind: 'bulk'; orgId: string };
