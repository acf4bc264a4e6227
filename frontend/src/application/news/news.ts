import type { KeyValueStore } from '@/src/services/key-value-store';
import { z } from 'zod';
import { persistedStore } from '../persisted-store';
import { perSession } from '../session/session';

const newsItemSchema = z.object({
  /** News with the id of an unread item takes its place. */
  id: z.string(),
  /** Already translated. */
  message: z.string(),
  /** The route of what it is about. */
  href: z.string().optional(),
});
export type NewsItem = z.infer<typeof newsItemSchema>;

const newsSchema = z.object({ unread: z.array(newsItemSchema).default([]) });

/** What became of a user's work while they were not looking. It is kept on the phone until they read it. */
export class News {
  readonly store;
  private readonly restored: Promise<void>;

  constructor(storage: KeyValueStore, owner: string) {
    this.store = persistedStore(storage, `news/${encodeURIComponent(owner)}`, newsSchema);
    this.restored = Promise.resolve(this.store.restore());
  }

  async tell(item: NewsItem): Promise<void> {
    await this.restored;
    this.store.setState({ unread: [...this.unreadWithout(item.id), item] });
  }

  markRead(id: string): void {
    this.store.setState({ unread: this.unreadWithout(id) });
  }

  private unreadWithout(id: string): NewsItem[] {
    return this.store.getState().unread.filter((item) => item.id !== id);
  }
}

export const newsOf = perSession(({ storage, owner }) => new News(storage, owner));
