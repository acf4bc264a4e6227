import type { KeyboardEvent } from 'react';
import type { KeyboardAccess } from './keyboard-access';

export const keyboardAccess: KeyboardAccess = {
  pressedBySpace: (press) => ({
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || event.target !== event.currentTarget) return;
      // It would scroll the page as well.
      event.preventDefault();
      if (!event.repeat) press();
    },
  }),
  outOfReach: { inert: true },
};
