import { problem } from '@road-inspect/domain';

interface Create {
  id: string;
  photoKeys: string[];
  note?: string;
  notes?: string;
}

/** The two promises that the outbox leans on: photos are keyed by content, and creates by their id. */
export class SimulatedServer {
  readonly media = new Map<string, string>();
  /** In the order of arrival. */
  readonly records: {
    id: string;
    author: string;
    note: string;
    photos: string[];
    request: string;
  }[] = [];

  upload(content: string) {
    this.media.set(`key of ${content}`, content);
    return `key of ${content}`;
  }

  create(author: string, input: Create) {
    const request = JSON.stringify([author, input]);
    const existing = this.records.find(({ id }) => id === input.id);
    if (existing && existing.request !== request) throw problem('id_conflict');
    if (existing) return existing;
    if (!input.photoKeys.every((key) => this.media.has(key))) throw problem('unknown_media');
    const photos = input.photoKeys.map((key) => this.media.get(key)!);
    const record = { id: input.id, author, note: input.note ?? input.notes ?? '', photos, request };
    this.records.push(record);
    return record;
  }

  get notes() {
    return this.records.map(({ note }) => note);
  }
}
