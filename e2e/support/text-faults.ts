import type { Page } from '@playwright/test';

/** Runs in the page. Looks at the top sheet if one is open, and otherwise at the whole screen. */
function findTextFaults() {
  const SLACK = 1.5;
  const faults = new Set<string>();
  const words: { text: string; box: DOMRect; layer: Element | null; parent: Element }[] = [];
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);

  while (walker.nextNode()) {
    const node = walker.currentNode;
    const parent = node.parentElement!;
    if (
      !parent.checkVisibility({ opacityProperty: true, visibilityProperty: true }) ||
      parent.closest('[aria-hidden="true"], [inert], select')
    )
      continue;
    const ancestors: Element[] = [];
    for (let element: Element | null = parent; element; element = element.parentElement)
      ancestors.push(element);
    const scrolls = (element: Element, axis: 'overflowX' | 'overflowY') =>
      /auto|scroll/.test(getComputedStyle(element)[axis]);
    const layer =
      ancestors.find((element) => scrolls(element, 'overflowX') || scrolls(element, 'overflowY')) ??
      null;
    const clippers = ancestors
      .slice(0, layer ? ancestors.indexOf(layer) + 1 : undefined)
      .filter((element) => getComputedStyle(element).overflow !== 'visible');

    for (const { 0: text, index } of node.textContent!.matchAll(/[\p{L}\p{N}]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      const box = range.getBoundingClientRect();
      const [firstLine] = range.getClientRects();
      if (!firstLine) continue;
      if (box.height > 1.5 * firstLine.height) faults.add(`broken in two: ${text}`);
      const isClipped = clippers.some((element) => {
        const frame = element.getBoundingClientRect();
        const middle = box.top + box.height / 2;
        const isOutsideX =
          !scrolls(element, 'overflowX') &&
          (box.left < frame.left - SLACK || box.right > frame.right + SLACK);
        return (
          isOutsideX ||
          (!scrolls(element, 'overflowY') && (middle < frame.top || middle > frame.bottom))
        );
      });
      // The demo's own names are in Latin letters, and a row may shorten a long one.
      if (isClipped && /[\p{Script=Greek}\p{Script=Cyrillic}]/u.test(text))
        faults.add(`clipped: ${node.textContent}`);
      if (!isClipped) words.push({ text, box, layer, parent });
    }
  }

  for (const [index, one] of words.entries()) {
    for (const other of words.slice(index + 1)) {
      if (one.layer !== other.layer || one.parent === other.parent) continue;
      const across =
        Math.min(one.box.right, other.box.right) - Math.max(one.box.left, other.box.left);
      const down =
        Math.min(one.box.bottom, other.box.bottom) - Math.max(one.box.top, other.box.top);
      if (across > SLACK && down > 4) faults.add(`overlapping: ${one.text} and ${other.text}`);
    }
  }
  return [...faults];
}

/** Words on the screen that are clipped, broken across lines or on top of one another. */
export function textFaultsOn(page: Page) {
  return page.evaluate(findTextFaults);
}
