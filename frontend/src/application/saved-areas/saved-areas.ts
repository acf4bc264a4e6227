import { MINUTE_MS, SECOND_MS, type Bounds, type Defect } from '@road-inspect/domain';
import debounce from 'lodash.debounce';
import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileFolder } from '@/src/services/file-folder';
import { upgradeDefect } from '../cache/added-fields';
import { defectRecords } from '../defects/defect-records';
import { newerOf } from '../live/versions';
import { logged } from '../log';
import { savedTilesFolder } from '../map/session-tiles';
import { perSession, type Session } from '../session/session';
import { readStored } from '../stored-json';
import { AreaDownload, type AreaContents } from './download-area';

export interface SavedArea extends AreaContents {
  format: 1;
  id: string;
  bounds: Bounds;
  savedAt: number;
}

// Written whole by this app, so its format says enough, and thousands of records go unchecked at launch.
const storedAreaSchema = z.custom<SavedArea>(
  (area) => (area as Partial<SavedArea> | null)?.format === 1,
);

export interface SavedAreasState {
  /** Newest first. Null until they have been read. */
  areas: SavedArea[] | null;
  download: { id: string; fraction: number } | null;
  failure: { id: string; error: unknown } | null;
}

export function areaIdOf(bounds: Bounds): string {
  return bounds.map((edge) => edge.toFixed(4)).join('_');
}

/** The areas kept for use with no signal. An area's own file is written last, so it is whole or absent. */
export class SavedAreas {
  readonly store: StoreApi<SavedAreasState> = createStore<SavedAreasState>(() => ({
    areas: null,
    download: null,
    failure: null,
  }));
  private readonly folder: FileFolder;
  private readonly tiles: FileFolder;
  private readonly unwritten = new Set<string>();
  private readonly writeChangesSoon = debounce(
    () => void this.inOrder(() => this.writeChanges()),
    10 * SECOND_MS,
    // The first change is written at once, since the app may be closed right after a decision.
    { leading: true, maxWait: MINUTE_MS },
  );
  private downloading = new AbortController();
  private readonly limit = pLimit(1);
  private readonly firstRead: Promise<void>;
  private hasEnded = false;

  constructor(private readonly session: Session) {
    this.folder = session.cacheFiles.folder('saved-areas', 'durable');
    this.tiles = savedTilesFolder(session);
    this.firstRead = this.inOrder(() => this.read());
    session.onEnd(defectRecords(session).onChange((records) => this.follow(records)));
    session.onEnd(() => {
      this.hasEnded = true;
      this.writeChangesSoon.cancel();
      this.cancel();
    });
  }

  /** Downloads an area, or brings it up to date. Until that succeeds, an earlier copy stays. */
  save(bounds: Bounds): Promise<void> {
    if (this.store.getState().download) return this.inOrder(() => Promise.resolve());
    const id = areaIdOf(bounds);
    const { signal } = (this.downloading = new AbortController());
    this.store.setState({ download: { id, fraction: 0 }, failure: null });
    return this.inOrder(async () => {
      const failure = await this.download(id, bounds, signal).then(
        () => null,
        (error: unknown) => (signal.aborted ? null : { id, error }),
      );
      this.store.setState({ download: null, failure });
      await this.removeUnusedFiles();
    });
  }

  /** The areas, once they have been read at launch. */
  async list(): Promise<SavedArea[]> {
    await this.firstRead;
    return this.areas;
  }

  cancel(): void {
    this.downloading.abort();
  }

  remove(id: string): Promise<void> {
    return this.inOrder(async () => {
      await this.folder.remove(id);
      this.setAreas(this.areas.filter((area) => area.id !== id));
      await this.removeUnusedFiles();
    });
  }

  private get areas(): SavedArea[] {
    return this.store.getState().areas ?? [];
  }

  /** One job at a time, since the clean-up after one would take the files of another. */
  private inOrder(job: () => Promise<void>): Promise<void> {
    return this.limit(job).catch(logged('update saved areas'));
  }

  private setAreas(areas: SavedArea[]): void {
    this.store.setState({ areas: areas.sort((a, b) => b.savedAt - a.savedAt) });
    defectRecords(this.session).saved.setState(
      areas.flatMap(({ defects }) => defects),
      true,
    );
  }

  private async read(): Promise<void> {
    const names = (await this.folder.list().catch(logged('list saved areas', []))).map(
      ({ name }) => name,
    );
    const areas = await Promise.all(
      names.map((name) => readStored(this.folder.readText(name), storedAreaSchema)),
    );
    this.setAreas(
      areas.flatMap((area) => (area ? { ...area, defects: area.defects.map(upgradeDefect) } : [])),
    );
    await this.removeUnusedFiles();
  }

  private async download(id: string, bounds: Bounds, signal: AbortSignal): Promise<void> {
    const { api, now, thumbnails, connection } = this.session;
    const contents = await new AreaDownload(bounds, {
      api,
      now,
      signal,
      tiles: this.tiles,
      thumbnails: thumbnails.saved,
      isOnline: () => connection.check(),
      onProgress: (fraction) => this.store.setState({ download: { id, fraction } }),
    }).run();
    if (signal.aborted) return;
    const bytes = contents.bytes + JSON.stringify(contents.defects).length;
    const area: SavedArea = { ...contents, format: 1, id, bounds, bytes, savedAt: now() };
    await this.folder.writeText(id, JSON.stringify(area));
    this.setAreas([area, ...this.areas.filter((other) => other.id !== id)]);
  }

  /** Areas overlap, so a file goes only when none of them names it. This also clears a broken download. */
  private async removeUnusedFiles(): Promise<void> {
    // Sign-out clears everything, and the folders may already be the next user's.
    if (this.hasEnded) return;
    const kept = this.areas;
    const wanted: [FileFolder, string[]][] = [
      [this.folder, kept.map(({ id }) => id)],
      [this.tiles, kept.flatMap(({ tiles }) => tiles)],
      [this.session.thumbnails.saved, kept.flatMap(({ thumbnails }) => thumbnails)],
    ];
    for (const [folder, names] of wanted) {
      const used = new Set(names);
      for (const { name } of await folder.list()) if (!used.has(name)) await folder.remove(name);
    }
  }

  /** Updates saved findings with each decision, so that one decided this morning is not pending again offline. */
  private follow(records: Defect[]): void {
    const changed = new Map(records.map((record) => [record.id, record]));
    for (const area of this.areas) {
      if (!area.defects.some(({ id }) => changed.has(id))) continue;
      area.defects = area.defects.map((held) => newerOf(changed.get(held.id), held));
      this.unwritten.add(area.id);
      this.writeChangesSoon();
    }
  }

  private async writeChanges(): Promise<void> {
    for (const area of this.areas) {
      if (this.unwritten.delete(area.id) && !this.hasEnded)
        await this.folder.writeText(area.id, JSON.stringify(area));
    }
  }
}

export const savedAreasOf = perSession((session) => new SavedAreas(session));
