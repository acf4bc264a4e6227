import type { LatLng } from './distance';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = String.raw`([-+]?)(${NUMBER})(?:\s*°(?:\s*(${NUMBER})\s*['′’])?(?:\s*(${NUMBER})\s*(?:["″”]|''))?)?`;
const PAIR_ENDING_IN_SIDES = new RegExp(
  String.raw`^()${ANGLE}\s*([NSEW]?)[\s,;/]+()${ANGLE}\s*([NSEW]?)$`,
);
const PAIR_LED_BY_SIDES = new RegExp(
  String.raw`^([NSEW])\s*${ANGLE}()[\s,;/]+([NSEW])\s*${ANGLE}()$`,
);

function angleOf([before, sign, degrees, minutes = '0', seconds = '0', after]: (
  string | undefined
)[]): { value: number; side: string } {
  const side = before || after || '';
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  if (Math.max(Number(minutes), Number(seconds)) >= 60) return { value: NaN, side };
  return { value: sign === '-' || /[SW]/.test(side) ? -size : size, side };
}

/** A typed or pasted position, latitude first unless its letters say otherwise. Null for any other text. */
export function parseCoordinates(text: string): LatLng | null {
  let plain = text
    .toUpperCase()
    .replace(/^\s*GEO:|[()]/g, '')
    .replace(/[−–]/g, '-')
    .trim();
  // With no point in it, a comma between digits is a decimal one.
  if (!plain.includes('.')) plain = plain.replace(/(\d),(\d+)/g, '$1.$2');
  // Two whole numbers are more likely part of a name.
  if (!/[.°]/.test(plain)) return null;
  const parts = PAIR_ENDING_IN_SIDES.exec(plain) ?? PAIR_LED_BY_SIDES.exec(plain);
  if (!parts) return null;
  const [first, second] = [angleOf(parts.slice(1, 7)), angleOf(parts.slice(7))];
  const [lat, lng] = /[EW]/.test(first.side) ? [second, first] : [first, second];
  if (/[EW]/.test(lat.side) || /[NS]/.test(lng.side)) return null;
  return Math.abs(lat.value) <= 90 && Math.abs(lng.value) <= 180
    ? { lat: lat.value, lng: lng.value }
    : null;
}
