import { subtle, type webcrypto } from 'node:crypto';
import { MINUTE_MS, problem } from '@road-inspect/domain';
import { jwtVerify, SignJWT } from 'jose';

const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE_MS;

/** A token names only its session. Role and standing are read afresh on each call. */
export class AccessTokens {
  private constructor(
    private readonly key: webcrypto.CryptoKey,
    private readonly now: () => number,
  ) {}

  static async signedWith(secret: Uint8Array, now: () => number): Promise<AccessTokens> {
    const key = await subtle.importKey('raw', secret, { name: 'HMAC', hash: 'SHA-256' }, false, [
      'sign',
      'verify',
    ]);
    return new AccessTokens(key, now);
  }

  issue(sessionId: string): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(sessionId)
      .setExpirationTime(new Date(this.now() + ACCESS_TOKEN_LIFE_MS))
      .sign(this.key);
  }

  async sessionIdOf(token: string): Promise<string> {
    const verified = await jwtVerify(token, this.key, {
      algorithms: ['HS256'],
      currentDate: new Date(this.now()),
    }).catch(() => null);
    if (verified?.payload.sub === undefined) throw problem('unauthenticated');
    return verified.payload.sub;
  }
}
