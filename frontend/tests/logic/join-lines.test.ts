import type { Position } from '@road-inspect/domain';
import { expect, it } from 'vitest';
import { joinLines } from '@/src/application/map/join-lines';

const line = (...text: string[]) => text.map((point) => point.split(' ').map(Number) as Position);

it('joins the lines of a street whichever way they run, and leaves a side turning apart', () => {
  expect(
    joinLines([line('1 0', '2 0'), line('2 0', '2 1'), line('3 0', '2 0'), line('1 0', '0 0')]),
  ).toEqual([line('3 0', '2 0', '1 0', '0 0'), line('2 1', '2 0')]);
});
