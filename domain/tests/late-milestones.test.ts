import { expect, test } from 'vitest';
import { effectOfMilestone, type OrderStatus } from '../src';

const crew = { id: 'crew', role: 'inspector', teamId: 'north' } as const;

type Move = [authorId: string, status: OrderStatus];

/** The crew saw version 1, and their milestone arrives after these moves. */
function arriveAfter(moves: Move[], basedOnStatus: OrderStatus, status: OrderStatus) {
  const timeline = moves.map(([authorId, to], index) => ({
    authorId,
    status: to,
    previousStatus: moves[index - 1]?.[1] ?? 'open',
    orderVersion: index + 2,
    previousTeamId: null,
  }));
  const order = { status: moves.at(-1)![1], teamId: 'north', createdAt: 0, closedAt: null };
  const intent = { basedOnStatus, basedOnVersion: 1, status, note: 'On site', photoKeys: [] };
  const effect = effectOfMilestone(crew, order, timeline, intent, 1);
  return [effect.status, effect.overtakenBy, effect.intendedStatus];
}

// prettier-ignore
test.each<[string, Move[], OrderStatus, OrderStatus, unknown[]]>([
  ['Start lifts no hold set meanwhile', [['boss', 'on_hold']], 'open', 'in_progress', ['on_hold', 'hold', 'in_progress']],
  ['nor does Done', [['boss', 'on_hold']], 'in_progress', 'done', ['on_hold', 'hold', 'done']],
  ["a note's author hears of the hold", [['boss', 'on_hold']], 'open', 'open', ['on_hold', 'hold', null]],
  ['Resume lifts the hold that the crew queued before it', [['crew', 'on_hold']], 'on_hold', 'in_progress', ['in_progress', null, null]],
  ["Resume lifts no hold that took the place of the crew's", [['crew', 'on_hold'], ['boss', 'open'], ['boss', 'on_hold']], 'on_hold', 'in_progress', ['on_hold', 'hold', 'in_progress']],
  ['a hold that is over stops nothing', [['boss', 'on_hold'], ['boss', 'open']], 'open', 'done', ['done', null, null]],
  ['Done on a cancelled order keeps its meaning', [['boss', 'cancelled']], 'open', 'done', ['cancelled', 'closing', 'done']],
])('%s', (_name, moves, seen, wanted, expected) => {
  expect(arriveAfter(moves, seen, wanted)).toEqual(expected);
});
