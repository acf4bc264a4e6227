import type { TapShield } from './tap-shield';

const shield = document.createElement('div');
shield.dataset.testid = 'tap-shield';
// A press on it would take the focus from a field that has just opened.
shield.onmousedown = (event) => event.preventDefault();

export const tapShield: TapShield = {
  raise({ left, top, size }, onTap) {
    shield.style.cssText = `position: fixed; z-index: 100000; touch-action: none; cursor: pointer;
      left: ${left}px; top: ${top}px; width: ${size}px; height: ${size}px`;
    shield.onclick = onTap;
    if (!shield.isConnected) document.body.append(shield);
  },
  lower: () => shield.remove(),
};
