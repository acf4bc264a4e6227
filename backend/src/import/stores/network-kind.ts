import type { Geometry } from '@road-inspect/domain';
import type { Queries, Transaction } from '../../adapters/database/database';
import type { AssetRow, NetworkPart, RoadRow } from '../../adapters/database/tables/network';
import { sourceIdOf } from '../../application/network/source-id';
import type { AssetContent, RoadContent } from '../network-rows';

export type NetworkContent = RoadContent | AssetContent;
export type NetworkRow = RoadRow | AssetRow;

/** Where roads and assets differ, for an import. */
export interface NetworkKind<Content extends NetworkContent, Row extends NetworkRow> {
  table: NetworkPart;
  created(content: Content, importId: string): Partial<Row>;
  /** The columns that a stored row should have, now that the file says `content`. */
  revised(row: Row, content: Content): Partial<Row>;
  /** Gives the columns that follow from any write, for a row as it will be. */
  deriver(db: Queries, orgId: string): Promise<(row: Row) => Partial<Row>>;
  /** Whether a row of the same shape may be this record. */
  couldBe(row: Row, content: Content): boolean;
  /** Why the file may not change the row, if so. */
  objection(row: Row, content: Content): string | undefined;
  isEdited(row: Row): boolean;
  /** Tells the rows that a file with these contents, which mentions these rows, stands for. */
  scopeOf(contents: Content[], mentioned: Row[]): (row: Row) => boolean;
  /** Those of the rows that other work depends on. */
  findInUse(db: Queries, rows: Row[]): Promise<Row[]>;
  /** Whether work since a change rests on it. */
  isWorkedOnSince(row: Row, at: number): boolean;
  remove(transaction: Transaction, orgId: string, ids: string[]): Promise<void>;
}

export function shapeOf(row: NetworkRow): Geometry {
  return JSON.parse(row.geometry) as Geometry;
}

export function labelOf(row: NetworkRow): string {
  const sourceId = sourceIdOf(row);
  const name = row.name || ('type' in row ? row.type : 'Unnamed road');
  return sourceId ? `${name} (${sourceId})` : name;
}
