export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48, xxxl: 64 } as const;
export const radii = { sm: 10, md: 18, lg: 26, xl: 34, pill: 999 } as const;
export const durations = { quick: 200, usual: 360, slow: 580 } as const;

export const sizes = {
  target: 48,
  /** For what a gloved thumb must hit. */
  fieldTarget: 56,
  /** The readable column on a tablet or desktop. */
  column: 640,
  /** From this width, the map's panel docks at the side and a sheet is a dialog. */
  wideScreen: 820,
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export const typeScale = {
  display: { fontFamily: fonts.semibold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subheading: { fontFamily: fonts.semibold, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23, letterSpacing: -0.1 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  capitals: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16, letterSpacing: 1.8 },
} as const;

export type TextVariant = keyof typeof typeScale;
