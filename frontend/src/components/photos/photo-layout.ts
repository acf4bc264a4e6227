import type { Box } from '@road-inspect/domain';

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  left: number;
  top: number;
}

/** The share of the frame that the box may take before the photo is drawn smaller. */
const MAX_BOX_SHARE = 0.9;
const WHOLE: Box = { x: 0, y: 0, width: 1, height: 1 };

function offsetAlong(frame: number, drawn: number, focus: number): number {
  if (drawn <= frame) return (frame - drawn) / 2;
  return Math.min(0, Math.max(frame - drawn, frame / 2 - focus * drawn));
}

/** Where a photo lies in its frame. `fill` crops it around the AI's box, and never cuts the box. */
export function placePhoto(photo: Size, frame: Size, box: Box | null, fit: 'fill' | 'whole'): Rect {
  const [across, down] = [frame.width / photo.width, frame.height / photo.height];
  const whole = Math.min(across, down);
  const holdingBox = box
    ? MAX_BOX_SHARE * Math.min(across / box.width, down / box.height)
    : Infinity;
  const scale =
    fit === 'whole' ? whole : Math.max(whole, Math.min(Math.max(across, down), holdingBox));
  const [width, height] = [photo.width * scale, photo.height * scale];
  const focus = box ?? WHOLE;
  return {
    width,
    height,
    left: offsetAlong(frame.width, width, focus.x + focus.width / 2),
    top: offsetAlong(frame.height, height, focus.y + focus.height / 2),
  };
}
