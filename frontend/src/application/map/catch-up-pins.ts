import {
  matchesDefectFilter,
  pinOf,
  tileAt,
  type Defect,
  type DefectFilter,
  type DefectTile,
} from '@road-inspect/domain';
import { pinPatch } from './defect-patches';
import type { HeldTile } from './tile-cache';

/** A stored tile of pins, with the changes to its defects that the phone heard while the map was elsewhere. */
export function catchUpPins(
  { tile, content, savedAt }: HeldTile<DefectTile>,
  known: Iterable<Defect>,
  filter: DefectFilter,
): DefectTile {
  const drawn = new Set(content.pins.map(({ id }) => id));
  const hasArrived = (defect: Defect): boolean => {
    const { x, y } = tileAt(defect, tile.z);
    return x === tile.x && y === tile.y && Date.parse(defect.updatedAt) > savedAt;
  };
  return [...known]
    .filter((defect) => drawn.has(defect.id) || hasArrived(defect))
    .reduce(
      (patched, defect) =>
        pinPatch(pinOf(defect), matchesDefectFilter(defect, filter))(patched, tile) ?? patched,
      content,
    );
}
