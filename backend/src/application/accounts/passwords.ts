import { hash, verify } from '@node-rs/argon2';

// Normalized, because keyboards differ in whether they send an accent as a character of its own.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

let decoyHash: Promise<string> | undefined;

/** Takes as long for an unknown user as for a known one, so that timing reveals no account. */
export async function passwordMatches(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  decoyHash ??= hashPassword('decoy');
  const matches = await verify(passwordHash ?? (await decoyHash), password.normalize());
  return matches && passwordHash !== undefined;
}
