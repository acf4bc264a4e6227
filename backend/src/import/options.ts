import type { Field } from './column-names';

export type DateOrder = 'dmy' | 'mdy';

/** The flags that resolve what is ambiguous in a file. */
export interface ReadOptions {
  /** Columns by field. An empty name leaves the field unread. */
  map?: Partial<Record<Field, string>>;
  encoding?: string;
  /** An EPSG code, or a PROJ or WKT definition. It overrides the file's own. */
  crs?: string;
  /** Whether latitude and longitude are to be exchanged. Unset, a likely swap is refused. */
  swap?: boolean;
  dateOrder?: DateOrder;
  /** For rows that have none. */
  type?: string;
  severity?: number;
}
