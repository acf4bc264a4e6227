import type { Field } from './column-names';

export const READ_FORMATS = 'CSV, .xlsx, GeoJSON, GeoPackage, KML, KMZ or a zipped shapefile';

export const REPORT_STATES = ['open', 'closed', 'duplicate', 'dismissed'] as const;
export type ReportState = (typeof REPORT_STATES)[number];

export type DateOrder = 'dmy' | 'mdy';

/** The flags that resolve what is ambiguous in a file. */
export interface ReadOptions {
  /** Columns by field. An empty name leaves the field unread. */
  map?: Partial<Record<Field, string>>;
  /** Which sheet or layer, in a file of several. */
  layer?: string;
  encoding?: string;
  /** An EPSG code, or a PROJ or WKT definition. It overrides the file's own. */
  crs?: string;
  /** Whether latitude and longitude are to be exchanged. Unset, a likely swap is refused. */
  swap?: boolean;
  dateOrder?: DateOrder;
  /** What the file's own words for a status mean. */
  status?: Record<string, ReportState>;
  /** For rows that have none. */
  type?: string;
  severity?: number;
}
