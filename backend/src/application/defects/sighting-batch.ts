import { mergeDetection, SAME_SPOT_RADIUS_M, type LatLng } from '@road-inspect/domain';
import type { Transaction } from '../../adapters/database/database';
import { insertMany } from '../../adapters/database/insert-many';
import type { DefectRow, SightingRow } from '../../adapters/database/tables/defects';
import { loadRoadLocator } from '../network/road-locator';
import { insertDefects, takeDefectNumbers, toDefectRow, updateDefect } from './defect-writes';
import { defectsAround } from './search';
import { isByAi, sightingsOf, summarize } from './sighting-summary';

export type NewSighting = Omit<SightingRow, 'defectId'>;
/** What was seen, and where. */
export type Spot = Pick<DefectRow, 'type' | 'lat' | 'lng'>;

interface Tracked {
  /** Null for a finding that this batch made. */
  stored: DefectRow | null;
  current: DefectRow;
  /** Loaded when it is first seen again. */
  sightings?: SightingRow[];
}

/** Gives sightings to the defects that they are of, each seeing those before it, and saves them together. */
export class SightingBatch {
  private readonly defects = new Map<string, Tracked>();
  private readonly added: SightingRow[] = [];

  private constructor(
    private readonly transaction: Transaction,
    private readonly orgId: string,
    private readonly now: number,
  ) {}

  /** Takes the organization's lock. */
  static async around(
    transaction: Transaction,
    orgId: string,
    points: readonly LatLng[],
    now: number,
  ): Promise<SightingBatch> {
    const { db } = transaction;
    await transaction.lock(orgId);
    const rows = await defectsAround(db, orgId, points, SAME_SPOT_RADIUS_M);
    const keptIds = rows.flatMap(({ duplicateOf }) => duplicateOf ?? []);
    if (keptIds.length > 0)
      rows.push(
        ...(await db.selectFrom('defects').selectAll().where('id', 'in', keptIds).execute()),
      );
    const batch = new SightingBatch(transaction, orgId, now);
    for (const row of rows) batch.defects.set(row.id, { stored: row, current: row });
    return batch;
  }

  /** Returns the defect that it went to. A new finding takes `newId`. */
  async place(sighting: NewSighting, spot: Spot, newId: string): Promise<DefectRow> {
    const merge = mergeDetection({ ...sighting, ...spot }, this.candidates());
    const id = merge.sightingOf?.id ?? newId;
    if (!merge.sightingOf) await this.addFinding(id, sighting, spot, merge.failedRepairOf);
    return this.add(id, sighting);
  }

  /** Gives a sighting to a defect at one of the batch's points, whatever else lies there. */
  async add(defectId: string, sighting: NewSighting): Promise<DefectRow> {
    const tracked = this.defects.get(defectId);
    if (!tracked) throw new Error(`Defect ${defectId} is not in this batch`);
    const row = { source: null, seenBy: null, copiedFrom: null, ...sighting, defectId };
    const before = tracked.sightings ?? (await sightingsOf(this.transaction.db, defectId));
    tracked.sightings = [...before, row];
    tracked.current = {
      ...tracked.current,
      ...summarize(tracked.current, before, tracked.sightings),
    };
    this.added.push(row);
    return tracked.current;
  }

  async save(): Promise<void> {
    const { transaction, orgId, now } = this;
    const findings: DefectRow[] = [];
    for (const { stored, current } of this.defects.values()) {
      if (!stored) findings.push(current);
      else if (current !== stored) await updateDefect(transaction, stored, current, now);
    }
    if (findings.length > 0) await insertDefects(transaction, orgId, findings, now);
    await insertMany(transaction.db, 'sightings', this.added);
  }

  /** A withdrawn duplicate stands for the defect that was kept. */
  private candidates(): DefectRow[] {
    return [...this.defects.values()].map(({ current }) => {
      const kept = current.duplicateOf && this.defects.get(current.duplicateOf)?.current;
      const { type, aiType, lat, lng } = current;
      return kept ? { ...kept, type, aiType, lat, lng } : current;
    });
  }

  private async addFinding(
    id: string,
    sighting: NewSighting,
    { type, lat, lng }: Spot,
    failedRepairOf: string | null,
  ): Promise<void> {
    const { transaction, orgId, now } = this;
    const { severity, confidence, seenAt, seenBy = null } = sighting;
    const origin = isByAi(sighting)
      ? ({
          source: 'ai',
          status: 'pending',
          confidence,
          aiType: type,
          aiSeverity: severity,
        } as const)
      : ({ source: 'manual', status: 'validated', reportedBy: seenBy } as const);
    const roadId = (await loadRoadLocator(transaction.db, orgId)).roadIdAt({ lat, lng });
    const finding = {
      ...origin,
      id,
      type,
      severity,
      lat,
      lng,
      roadId,
      failedRepairOf,
      firstSeenAt: seenAt,
      sightingCount: 0,
    };
    const number = await takeDefectNumbers(transaction, orgId, 1);
    this.defects.set(id, {
      stored: null,
      current: toDefectRow(orgId, finding, number, now),
      sightings: [],
    });
  }
}
