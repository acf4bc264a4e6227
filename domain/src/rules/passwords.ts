export const MIN_PASSWORD_LENGTH = 10;

export type PasswordFault = 'too_short' | 'needs_letter' | 'needs_digit' | 'same_as_current';

export function passwordFault(password: string, current?: string): PasswordFault | null {
  if ([...password.normalize()].length < MIN_PASSWORD_LENGTH) return 'too_short';
  if (!/\p{L}/u.test(password)) return 'needs_letter';
  if (!/\p{Nd}/u.test(password)) return 'needs_digit';
  if (password.normalize() === current?.normalize()) return 'same_as_current';
  return null;
}
