import type { Appearance } from '@/src/application/preferences';

/** Gold (`action`) is only for the main action and the active state; emerald (`live`) for live and healthy. */
export type Tone =
  'text' | 'secondary' | 'muted' | 'action' | 'live' | 'warning' | 'danger' | 'info';

export interface Theme {
  isDark: boolean;
  ground: string;
  surface: string;
  raised: string;
  /** Each is readable as text on the ground and on both surfaces. */
  tones: Record<Tone, string>;
  /** The fill of the main action, and the text on it. */
  gold: string;
  onGold: string;
  /** In place of a tint, where a large patch of it would be a grey that reads as disabled. */
  fills: Partial<Record<Tone, string>>;
  edge: string;
  strongEdge: string;
  cardTint: readonly [string, string];
  /** Laid over a blur. */
  frost: string;
  scrim: string;
  shadow: string;
  glowOpacity: number;
}

/** A six-digit hex colour with an opacity. */
export function faded(colour: string, opacity: number): string {
  return (
    colour +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** The fill and edge of a tinted chip. */
export function tinted(colour: string): {
  backgroundColor: string;
  borderColor: string;
  borderWidth: number;
} {
  return { backgroundColor: faded(colour, 0.11), borderColor: faded(colour, 0.32), borderWidth: 1 };
}

/** The fill and edge of a tinted button, a notice, or a choice that is on. */
export function toneFill(theme: Theme, tone: Tone): ReturnType<typeof tinted> {
  const tint = tinted(theme.tones[tone]);
  return { ...tint, backgroundColor: theme.fills[tone] ?? tint.backgroundColor };
}

const SEVERITY_COLOURS = ['#8FB8F2', '#7FD6D0', '#F6DC6B', '#F79A4B', '#F2626B'] as const;
/** The numeral on a severity's colour, in both themes. */
export const SEVERITY_INK = '#050A12';

export function severityColour(severity: number): string {
  return SEVERITY_COLOURS[severity - 1] ?? SEVERITY_COLOURS[0];
}

export const THEMES: Record<Appearance, Theme> = {
  dark: {
    isDark: true,
    ground: '#050A12',
    surface: '#0F1826',
    raised: '#1A2436',
    tones: {
      text: '#F5F7FA',
      secondary: '#C7D0DC',
      muted: '#98A2B3',
      action: '#D4AF37',
      live: '#4FCB84',
      warning: '#F5B454',
      danger: '#F08080',
      info: '#74A6F0',
    },
    gold: '#D4AF37',
    onGold: '#050A12',
    fills: {},
    edge: '#FFFFFF17',
    strongEdge: '#FFFFFF33',
    cardTint: ['#182132', '#0A111D'],
    frost: '#0A111DD9',
    scrim: '#010409B8',
    shadow: '0 10px 28px #00000080',
    glowOpacity: 0.13,
  },
  daylight: {
    isDark: false,
    ground: '#F2F4F7',
    surface: '#FFFFFF',
    raised: '#E6EAF0',
    tones: {
      text: '#050A12',
      secondary: '#1F2A3C',
      muted: '#3D485A',
      action: '#5A4200',
      live: '#06502A',
      warning: '#693700',
      danger: '#860F16',
      info: '#12408A',
    },
    gold: '#E2BC3F',
    onGold: '#050A12',
    fills: {
      action: '#FBEDB7',
      text: '#FFFFFF',
      secondary: '#FFFFFF',
      live: '#DDF5E5',
      warning: '#FFEBCC',
      danger: '#FDE4E4',
      info: '#E1ECFD',
    },
    edge: '#050A1224',
    strongEdge: '#050A1259',
    cardTint: ['#FFFFFF', '#FAFBFD'],
    frost: '#FFFFFFEB',
    scrim: '#050A1280',
    shadow: '0 8px 22px #050A122B',
    glowOpacity: 0.1,
  },
};
