import Sqlite from 'better-sqlite3';
import wkx from 'wkx';
import { chooseLayer, damageRefusal } from './archive';
import { tableOfFeatures, type SourceTable } from './source-table';

// A GeoPackage is an SQLite database whose geometries are WKB behind a header: geopackage.org/spec.

interface Layer {
  name: string;
  geometryColumn: string;
  srsId: number;
  authority: string | null;
  code: number | null;
  definition: string | null;
}

const HEADER_BYTES = 8;
/** By bits 1 to 3 of the header's flags. */
const ENVELOPE_BYTES = [0, 32, 48, 48, 64];
const EMPTY_FLAG = 0b1_0000;
const LAYERS = `select table_name as name, column_name as geometryColumn, srs_id as srsId,
    organization as authority, organization_coordsys_id as code, definition
  from gpkg_geometry_columns left join gpkg_spatial_ref_sys using (srs_id) order by 1`;

function geometryOfBlob(blob: unknown): unknown {
  if (!Buffer.isBuffer(blob)) return null;
  const flags = blob[3] ?? 0;
  if (flags & EMPTY_FLAG) return null;
  try {
    const start = HEADER_BYTES + (ENVELOPE_BYTES[(flags >> 1) & 0b111] ?? 0);
    return wkx.Geometry.parse(blob.subarray(start)).toGeoJSON();
  } catch {
    // A curve, or damage: only this row is left out.
    return 'unreadable';
  }
}

function crsOf({ srsId, authority, code, definition }: Layer): string | undefined {
  if (authority?.toUpperCase() === 'EPSG') return `EPSG:${code}`;
  // 0 and -1 stand for no system, as does the engineering one that GDAL writes.
  const isKnown = srsId > 0 && definition && !/^(undefined|LOCAL_CS)/.test(definition);
  return isKnown ? definition : undefined;
}

function readLayer(database: Sqlite.Database, wanted: string | undefined): SourceTable {
  const layer = chooseLayer(database.prepare<[], Layer>(LAYERS).all(), wanted);
  const rows = database
    .prepare<[], Record<string, unknown>>(`select * from "${layer.name.replaceAll('"', '""')}"`)
    .safeIntegers()
    .iterate();
  const features = Array.from(rows, ({ [layer.geometryColumn]: blob, ...columns }) => ({
    properties: Object.fromEntries(
      Object.entries(columns).filter(([, value]) => !Buffer.isBuffer(value)),
    ),
    geometry: geometryOfBlob(blob),
  }));
  return tableOfFeatures(features, crsOf(layer));
}

export function readGeoPackage(file: string, layer: string | undefined): SourceTable {
  let database: Sqlite.Database | undefined;
  try {
    database = new Sqlite(file, { readonly: true });
    return readLayer(database, layer);
  } catch (error) {
    throw error instanceof Sqlite.SqliteError ? damageRefusal('GeoPackage', error) : error;
  } finally {
    database?.close();
  }
}
