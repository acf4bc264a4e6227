export interface StoredFile {
  name: string;
  bytes: number;
  savedAt: number;
}

/** A flat folder of cached files. Names hold no slash. Writes give the size in bytes. */
export interface FileFolder {
  list(): Promise<StoredFile[]>;
  readText(name: string): Promise<string | null>;
  writeText(name: string, text: string): Promise<number>;
  download(name: string, url: string): Promise<number>;
  /** A URI that an image can show, or null when there is no such file. */
  uriOf(name: string): Promise<string | null>;
  remove(name: string): Promise<void>;
}

/** Copies of the server's data, all of which go at sign-out. The outbox's photos are kept elsewhere. */
export interface CacheFiles {
  /** The system may empty a purgeable folder when the phone is short of space. */
  folder(name: string, keeping: 'purgeable' | 'durable'): FileFolder;
  clear(): Promise<void>;
}
