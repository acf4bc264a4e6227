import {
  addToCounts,
  cellIndexOf,
  matchesDefectFilter,
  noDefects,
  showsPins,
  toWorld,
  type DefectCell,
  type DefectFilter,
  type DefectPin,
  type DefectTile,
  type DefectTraits,
  type Recount,
} from '@road-inspect/domain';
import type { TilePatch } from './tile-cache';

/** A copy with the item at `index` replaced or removed. An index of -1 adds it. */
function withItem<Item>(items: Item[], index: number, item: Item | null): Item[] {
  const changed = items.slice();
  changed.splice(index < 0 ? items.length : index, 1, ...(item ? [item] : []));
  return changed;
}

/** For a tile of pins. A cell does not say which defects it counts, so it waits for the recount. */
export function pinPatch(pin: DefectPin, isShown: boolean): TilePatch<DefectTile> {
  return (content) => {
    if (content.cells.length > 0) return content;
    const index = content.pins.findIndex(({ id }) => id === pin.id);
    const held = content.pins[index];
    if (held ? held.version >= pin.version : !isShown) return content;
    return { pins: withItem(content.pins, index, isShown ? pin : null), cells: [] };
  };
}

export const refetchCells: TilePatch<DefectTile> = (content) =>
  content.cells.length > 0 ? null : content;

/** For a tile of cells. A cell stays where it is, so that clusters do not drift under the thumb. */
export function cellPatch(recount: Recount, filter: DefectFilter): TilePatch<DefectTile> {
  const { lat, lng, revision } = recount;
  const ifShown = (traits: DefectTraits | null): DefectTraits | null =>
    traits && matchesDefectFilter(traits, filter) ? traits : null;
  const [leaving, joining] = [ifShown(recount.before), ifShown(recount.after)];
  return (content, tile) => {
    // The defect's own event reaches only the tile that its pin has moved to.
    if (leaving && !recount.after && content.pins.length > 0) return null;
    if (revision <= (content.revision ?? Infinity) || !(leaving || joining)) return content;
    const index = cellIndexOf(tile, toWorld(recount));
    const at = content.cells.findIndex((cell) => cell.index === index);
    const held = content.cells[at] ?? { ...noDefects(), index, lat, lng };
    const cell: DefectCell = {
      ...held,
      bySeverity: held.bySeverity.slice(),
      byStatus: { ...held.byStatus },
    };
    if (leaving) addToCounts(cell, leaving, -1);
    if (joining) addToCounts(cell, joining, 1);
    const cells = withItem(content.cells, at, cell.total > 0 ? cell : null);
    if (joining) return { pins: [], cells, revision };
    // Only the server knows where a cell's last defect is, and the pins of a tile that has thinned out.
    const total = cells.reduce((sum, counted) => sum + counted.total, 0);
    return cell.total === 1 || showsPins(tile, total) ? null : { pins: [], cells, revision };
  };
}
