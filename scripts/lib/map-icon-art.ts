import { readFileSync } from 'node:fs';
import { SEVERITIES, type KnownAssetType } from '@road-inspect/domain';
import { openSync, type Font } from 'fontkit';
import { severityColour, THEMES } from '../../frontend/src/theme/themes';
import { packageFile } from './run';

export interface Art {
  width: number;
  height: number;
  shapes: string;
}

const VENDORED = 'build/vendor/react-native-vector-icons';
const numerals = openSync(
  packageFile('@expo-google-fonts/inter', '700Bold/Inter_700Bold.ttf'),
) as Font;
const pictograms = openSync(
  packageFile('@expo/vector-icons', `${VENDORED}/Fonts/MaterialCommunityIcons.ttf`),
) as Font;
const pictogramCodes = JSON.parse(
  readFileSync(
    packageFile('@expo/vector-icons', `${VENDORED}/glyphmaps/MaterialCommunityIcons.json`),
    'utf8',
  ),
) as Record<string, number>;

const { ground: INK, tones } = THEMES.dark;
const PAPER = '#FFFFFF';
const SLATE = '#3B4D6B';
const ASH = '#A9B3C2';

function centred(
  font: Font,
  code: number,
  x: number,
  y: number,
  size: number,
  colour: string,
): string {
  const glyph = font.glyphForCodePoint(code);
  const { minX, maxX, minY, maxY } = glyph.bbox;
  const scale = size / font.unitsPerEm;
  const place = `translate(${x} ${y}) scale(${scale} ${-scale}) translate(${-(minX + maxX) / 2} ${-(minY + maxY) / 2})`;
  return `<path transform="${place}" fill="${colour}" d="${glyph.path.toSVG()}"/>`;
}

const character = (
  text: string | number,
  x: number,
  y: number,
  size: number,
  colour: string,
): string => centred(numerals, String(text).charCodeAt(0), x, y, size, colour);
const pictogram = (name: string, x: number, y: number, size: number, colour: string): string =>
  centred(pictograms, pictogramCodes[name] ?? 0, x, y, size, colour);
const disc = (x: number, y: number, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" stroke="${INK}" stroke-width="1.5"/>`;

/** The tip is at the bottom centre, and the head is centred 20 points above it. */
function teardrop(fill: string, inside: string): Art {
  const outline = 'M21 38C18 33 8.5 28 8.5 18a12.5 12.5 0 0 1 25 0C33.5 28 24 33 21 38Z';
  return {
    width: 42,
    height: 39,
    shapes: `<path d="${outline}" fill="${fill}" stroke="${INK}" stroke-width="1.5" stroke-linejoin="round"/>${inside}`,
  };
}

function defectPins(severity: number): [string, Art][] {
  const colour = severityColour(severity);
  const numeral = (ink: string): string => character(severity, 21, 18, 15, ink);
  const badge = (name: string, fill: string): string =>
    disc(33, 8.5, 7.5, fill) + pictogram(name, 33, 8.5, 11, INK);
  const looks = {
    // Hollow until a person has confirmed it.
    pending: teardrop(colour, `<circle cx="21" cy="18" r="9.5" fill="${INK}"/>${numeral(PAPER)}`),
    validated: teardrop(colour, numeral(INK)),
    ordered: teardrop(colour, numeral(INK) + badge('wrench', PAPER)),
    waiting: teardrop(colour, numeral(INK) + badge('arrow-up-bold', tones.info)),
    resolved: teardrop(ASH, numeral(INK) + badge('check-bold', tones.live)),
    rejected: teardrop(ASH, numeral(INK) + badge('close-thick', PAPER)),
  };
  return Object.entries(looks).map(([look, art]) => [`${look}-${severity}`, art]);
}

const ASSET_PICTOGRAMS: Record<KnownAssetType | 'other', string> = {
  sign: 'sign-direction',
  traffic_signal: 'traffic-light',
  street_lamp: 'lightbulb-on',
  crossing: 'walk',
  bus_stop: 'bus',
  drain: 'water',
  manhole: 'circle-double',
  hydrant: 'fire-hydrant',
  guard_rail: 'fence',
  bollard: 'traffic-cone',
  traffic_calming: 'speedometer-slow',
  bridge: 'bridge',
  parking: 'parking',
  grit_bin: 'snowflake',
  camera: 'cctv',
  other: 'cube-outline',
};

function assetChip(name: string): Art {
  const chip = `<rect x="1" y="1" width="22" height="22" rx="7" fill="${SLATE}" stroke="${INK}" stroke-opacity="0.6"/>`;
  return { width: 24, height: 24, shapes: chip + pictogram(name, 12, 12, 16, PAPER) };
}

function token(side: number, fill: string, face: (centre: number) => string): Art {
  return {
    width: side,
    height: side,
    shapes: disc(side / 2, side / 2, side / 2 - 1, fill) + face(side / 2),
  };
}

function pictogramToken(side: number, fill: string, name: string): Art {
  return token(side, fill, (centre) => pictogram(name, centre, centre, side * 0.66, INK));
}

/** A cluster's count is spelled from these, since a phone with no signal has no font for the map. */
function countCharacters(): [string, Art][] {
  return Object.entries(THEMES).flatMap(([appearance, theme]) =>
    [...'0123456789kM'].map((text): [string, Art] => [
      `${appearance}-${text}`,
      {
        width: 14,
        height: 14,
        shapes: character(text, 7, 7, text === 'M' ? 11 : 13, theme.tones.text),
      },
    ]),
  );
}

const ORDER_LOOKS = {
  mine: [THEMES.dark.gold, 'wrench'],
  colleague: [tones.info, 'account-hard-hat'],
  unassigned: [PAPER, 'help'],
} as const;

/** Square, so that an order is not taken for a vehicle or a cluster. */
function orderPins(): [string, Art][] {
  return Object.entries(ORDER_LOOKS).flatMap(([look, [fill, name]]): [string, Art][] => {
    const pin =
      `<rect x="7" y="7" width="24" height="24" rx="6" fill="${fill}" stroke="${INK}" stroke-width="1.5"/>` +
      pictogram(name, 19, 19, 17, INK);
    const alarm =
      disc(30.5, 7.5, 6.5, tones.danger) + pictogram('exclamation-thick', 30.5, 7.5, 10, INK);
    return [
      [`order-${look}`, { width: 38, height: 38, shapes: pin }],
      [`order-${look}-urgent`, { width: 38, height: 38, shapes: pin + alarm }],
    ];
  });
}

/** Behind the count of a cluster's severe defects, with room for `length` characters after its sign. */
function severeTag(length: number): Art {
  const width = 21 + length * 8;
  const pill = `<rect x="0.75" y="0.75" width="${width - 1.5}" height="16.5" rx="8.25" fill="${severityColour(5)}" stroke="${INK}" stroke-width="1.5"/>`;
  return { width, height: 18, shapes: pill + pictogram('alert', 10, 8.7, 11.5, INK) };
}

const RESULT_TOKENS = {
  'result-pass': pictogramToken(16, tones.live, 'check-bold'),
  'result-needs_repair': pictogramToken(16, tones.warning, 'exclamation-thick'),
  'result-fail': pictogramToken(16, tones.danger, 'close-thick'),
  due: pictogramToken(16, tones.info, 'clock-outline'),
};

/** One image, so that the map shows or hides the two together. The chip stays in the middle. */
function withBadge(chip: Art, badge: Art): Art {
  const margin = 7;
  const side = chip.width + 2 * margin;
  return {
    width: side,
    height: side,
    shapes: `<g transform="translate(${margin} ${margin})">${chip.shapes}</g><g transform="translate(${side - badge.width} 0)">${badge.shapes}</g>`,
  };
}

/** Worn by a pin whose defect the AI now rates higher: a rising arrow and that severity. */
function worseTag(severity: number): [string, Art] {
  const pill = `<rect x="1" y="1" width="28" height="16" rx="8" fill="${severityColour(severity)}" stroke="${INK}" stroke-width="1.5"/>`;
  const face =
    pictogram('arrow-top-right-thick', 10, 9, 13, INK) + character(severity, 20.5, 9, 12, INK);
  return [`worse-${severity}`, { width: 30, height: 18, shapes: pill + face }];
}

export const MAP_ICON_ART: [string, Art][] = [
  ...SEVERITIES.slice(1).map(worseTag),
  ...SEVERITIES.flatMap(defectPins),
  ...[1, 2, 3, 4].map((length): [string, Art] => [`severe-${length}`, severeTag(length)]),
  ...countCharacters(),
  ...Object.entries(RESULT_TOKENS),
  ...Object.entries(ASSET_PICTOGRAMS).flatMap(([type, name]): [string, Art][] => [
    [`asset-${type}`, assetChip(name)],
    ...Object.entries(RESULT_TOKENS).map(([result, badge]): [string, Art] => [
      `asset-${type}-${result}`,
      withBadge(assetChip(name), badge),
    ]),
  ]),
  ['vehicle-moving', pictogramToken(32, tones.live, 'navigation')],
  ['vehicle-idle', pictogramToken(28, tones.warning, 'pause')],
  ['vehicle-offline', pictogramToken(28, ASH, 'signal-off')],
  ...orderPins(),
  ['place', teardrop(THEMES.dark.gold, `<circle cx="21" cy="18" r="4.5" fill="${INK}"/>`)],
];
