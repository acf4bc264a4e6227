import { SEVERITIES } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { SEVERITY_INK, severityColour, THEMES, type Tone } from '@/src/theme/themes';

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

// WCAG 2's relative luminance.
function luminance(colour: number[]) {
  const [red, green, blue] = colour.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(ink: string, ground: string, tint = 0) {
  const tintedGround = channels(ground).map(
    (value, index) => value * (1 - tint) + channels(ink)[index]! * tint,
  );
  const [lighter, darker] = [luminance(channels(ink)), luminance(tintedGround)].sort(
    (a, b) => b - a,
  );
  return (lighter! + 0.05) / (darker! + 0.05);
}

test.each([
  ['dark', 4.5],
  ['daylight', 7],
] as const)('%s text keeps a contrast of %d, on its own tint too', (name, least) => {
  const { tones, ground, surface, raised, cardTint, gold, onGold, fills } = THEMES[name];
  for (const [tone, ink] of Object.entries(tones)) {
    expect(contrast(ink, raised), tone).toBeGreaterThanOrEqual(least);
    for (const under of [ground, surface, ...cardTint])
      expect(contrast(ink, under, 0.11), `${tone} on ${under}`).toBeGreaterThanOrEqual(least);
  }
  for (const [tone, fill] of Object.entries(fills))
    expect(contrast(tones[tone as Tone], fill), tone).toBeGreaterThanOrEqual(least);
  expect(contrast(onGold, gold)).toBeGreaterThanOrEqual(least);
});

test("a severity's numeral is readable on its colour", () => {
  for (const severity of SEVERITIES)
    expect(contrast(SEVERITY_INK, severityColour(severity))).toBeGreaterThanOrEqual(4.5);
});
