import { hash } from 'node:crypto';

export function sha256(content: string | Uint8Array): string {
  return hash('sha256', content);
}

/** A version 8 UUID from a hexadecimal hash, so that the same content always gets the same id. */
export function uuidOfHash(hex: string): string {
  // Joined, since a template's result keeps all its pieces, at several times the memory.
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `8${hex.slice(13, 16)}`,
    `8${hex.slice(17, 20)}`,
    hex.slice(20, 32),
  ].join('-');
}
