/** Props that a browser needs for use with a keyboard. A phone's own views see to these matters. */
export interface KeyboardAccess {
  /** For a control that is no button, such as a checkbox, so that the space bar presses it too. */
  pressedBySpace(press: () => void): object;
  /** For a screen that lies under another, so that Tab passes its controls by. */
  outOfReach: object;
}

export const keyboardAccess: KeyboardAccess = { pressedBySpace: () => ({}), outOfReach: {} };
