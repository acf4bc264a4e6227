export interface ScreenSquare {
  left: number;
  top: number;
  size: number;
}

/** Keeps a second tap from what has no guard of its own: a browser's text fields, links and map. */
export interface TapShield {
  raise(square: ScreenSquare, onTap: () => void): void;
  lower(): void;
}

/** A phone has no view that lies over every modal, so there each control asks the guard. */
export const tapShield: TapShield = { raise: () => undefined, lower: () => undefined };
