/** A road in a viewfinder, on a square of 100 units. The app and its icon files are drawn from these. */
export const LOGO = {
  frame:
    'M8 28V20A12 12 0 0 1 20 8H28M72 8H80A12 12 0 0 1 92 20V28M92 72V80A12 12 0 0 1 80 92H72M28 92H20A12 12 0 0 1 8 80V72',
  frameWidth: 6,
  /** Filled by the even-odd rule, which cuts out the centre line. */
  road: 'M43.5 22.5H56.5Q58.7 22.5 59.4 24.3L79.3 74Q80.4 77.5 77 77.5H53.2L52.5 60H47.5L46.8 77.5H23Q19.6 77.5 20.7 74L40.6 24.3Q41.3 22.5 43.5 22.5ZM48.7 28H51.3L51.6 36H48.4ZM48.2 42H51.8L52.2 53H47.8Z',
} as const;

/** Its width on the native splash screen, from which the launch animation takes over. */
export const SPLASH_LOGO_WIDTH = 112;
