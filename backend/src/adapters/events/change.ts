import type { LiveKind } from '@road-inspect/domain';

/** Only ids travel between processes; each one loads the records for its own sockets. */
export type Change =
  | { kind: LiveKind; orgId: string; ids: string[] }
  /** A user, a session or the organization itself changed: sockets are checked again. */
  | { kind: 'accounts'; orgId: string }
  /** Many records changed at once: phones fetch again. */
  | { kind: 'bulk'; orgId: string };
