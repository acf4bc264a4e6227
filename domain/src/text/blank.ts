/** Spaces, control characters, the likes of a zero-width space, and the empty braille cell. */
const NOTHING_TO_SEE = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

export function isBlank(text: string): boolean {
  return NOTHING_TO_SEE.test(text);
}
