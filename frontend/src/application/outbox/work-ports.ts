import type { Api } from '@/src/api/api';
import type { KeyValueStore } from '@/src/services/key-value-store';
import type { PhotoFiles, PhotoPicker } from '../photos/photo-ports';

export type Cancel = () => void;

export interface WorkClock {
  now(): number;
  after(delayMs: number, task: () => void): Cancel;
}

/** All that drafts and the outbox need from the phone and the session. */
export interface WorkPorts {
  /** Names the user and the server. No other owner's work is read or sent. */
  owner: string;
  api: Api;
  storage: KeyValueStore;
  photos: PhotoFiles;
  picker: PhotoPicker;
  clock: WorkClock;
  newId: () => string;
}
