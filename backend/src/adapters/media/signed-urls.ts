import { createHmac, timingSafeEqual } from 'node:crypto';
import { HOUR_MS } from '@road-inspect/domain';

/** A URL stays the same for one period, so that HTTP caches hit, and is valid for one more. */
const PERIOD_MS = 12 * HOUR_MS;

export class UrlSigner {
  constructor(
    private readonly secret: Uint8Array,
    private readonly now: () => number,
  ) {}

  urlFor(key: string): string {
    const expires = (Math.floor(this.now() / PERIOD_MS) + 2) * PERIOD_MS;
    return `/api/media/${key}?expires=${expires}&signature=${this.signatureOf(key, expires)}`;
  }

  accepts(key: string, expires: number, signature: string): boolean {
    const given = Buffer.from(signature);
    const expected = Buffer.from(this.signatureOf(key, expires));
    return (
      expires > this.now() && given.length === expected.length && timingSafeEqual(given, expected)
    );
  }

  private signatureOf(key: string, expires: number): string {
    return createHmac('sha256', this.secret)
      .update(`${key}\n${expires}`)
      .digest()
      .subarray(0, 16)
      .toString('base64url');
  }
}
