export interface SourceRow {
  /** As a spreadsheet numbers it, or a feature's place in its file, from 1. */
  row: number;
  cells: string[];
  /** A feature's GeoJSON geometry, not yet checked. */
  geometry?: unknown;
  /** Why the row cannot be trusted at all. */
  fault?: string;
}

/** A file of any format, as text cells under column names. */
export interface SourceTable {
  columns: string[];
  rows: SourceRow[];
  /** False where positions are in the cells. */
  hasGeometry: boolean;
  /** The coordinate system that the file declares. */
  crs?: string | undefined;
}

function cellText(value: unknown): string {
  if (value === null || value === undefined || Number.isNaN(value)) return '';
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

export function tableOfFeatures(
  features: { properties: Record<string, unknown>; geometry: unknown }[],
  crs: string | undefined,
): SourceTable {
  const names = new Set<string>();
  for (const { properties } of features) for (const name in properties) names.add(name);
  const columns = [...names];
  const rows = features.map(({ properties, geometry }, index) => ({
    row: index + 1,
    cells: columns.map((name) => cellText(properties[name])),
    geometry,
  }));
  return { columns, rows, crs, hasGeometry: features.some(({ geometry }) => Boolean(geometry)) };
}
