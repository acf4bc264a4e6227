import { isProblem, problem, type Grant, type Problem } from '@road-inspect/domain';
import type { Tokens } from './stored-session';

interface TokenManagerOptions {
  refresh(refreshToken: string): Promise<Grant>;
  onGrant(grant: Grant): void;
  onRefused(refusal: Problem): void;
}

/** Holds a session's tokens, and shares one refresh among all the calls that find theirs expired. */
export class TokenManager {
  private renewing: Promise<string> | null = null;

  constructor(
    private tokens: Tokens | null,
    private readonly options: TokenManagerOptions,
  ) {}

  current(): Tokens {
    if (!this.tokens) throw problem('unauthenticated');
    return this.tokens;
  }

  async renew(rejected: string): Promise<string> {
    const { accessToken, refreshToken } = this.current();
    if (accessToken !== rejected) return accessToken;
    this.renewing ??= this.refresh(refreshToken).finally(() => (this.renewing = null));
    return this.renewing;
  }

  forget(): void {
    this.tokens = null;
  }

  private async refresh(refreshToken: string): Promise<string> {
    const grant = await this.options.refresh(refreshToken).catch((error: unknown) => {
      // Only the server's refusal ends a session: a timeout or a 503 does not.
      if (isProblem(error, 'unauthenticated')) this.options.onRefused(error);
      throw error;
    });
    if (!this.tokens) throw problem('unauthenticated');
    this.tokens = grant;
    this.options.onGrant(grant);
    return grant.accessToken;
  }
}
