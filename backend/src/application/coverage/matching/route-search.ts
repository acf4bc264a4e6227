import type { LatLng, RoadClass } from '@road-inspect/domain';
import TinyQueue from 'tinyqueue';
import { turnBetween, type Arc } from './route-graph';

/** Drivers would go this many metres further to save a right-angled turn. */
const TURN_M = 2;
/** And this many to keep to the class of road that they are on. */
const CLASS_CHANGE_M = 6;
/** How much longer a metre feels on each class of road. */
const RELUCTANCE: Record<RoadClass, number> = {
  motorway: 0,
  primary: 0,
  secondary: 0.015,
  tertiary: 0.03,
  local: 0.06,
  service: 0.14,
};

/** A way to the start of `arc`. */
export interface Route<Origin> {
  arc: Arc;
  origin: Origin;
  /** Null for the arc that the origin lies on, whose start is behind it. */
  previous: Route<Origin> | null;
  lengthM: number;
  /** What its turns and minor roads add to its length. */
  effortM: number;
}

export function reluctanceOf({ road }: Arc): number {
  return road ? RELUCTANCE[road.roadClass] : 1;
}

function turnEffortM(from: Arc, to: Arc): number {
  if (from.end.exits.length <= 2 || !from.road || !to.road) return 0;
  const changeM = from.road.roadClass === to.road.roadClass ? 0 : CLASS_CHANGE_M;
  return changeM + TURN_M * (1 - Math.cos(turnBetween(from.headingOut, to.headingIn)));
}

export interface RouteGoal<Origin> {
  /** The least distance that is left to go from a place. */
  remainingM(from: LatLng): number;
  longestM: number;
  /** How far behind the others an origin sets out. */
  handicapM(origin: Origin): number;
  /** The most handicap, length and effort that is still worth exploring. It may shrink as arcs are reached. */
  budgetM(): number;
  reach(route: Route<Origin>): void;
}

/** An A* search from all the starts at once, which reaches each arc by its easiest route. */
export function searchRoutes<Origin>(starts: Route<Origin>[], goal: RouteGoal<Origin>): void {
  const reached = new Set<Arc>();
  const queue = new TinyQueue<{ route: Route<Origin>; leastM: number }>(
    [],
    (one, other) => one.leastM - other.leastM,
  );
  function extend(previous: Route<Origin>): void {
    const { arc, origin } = previous;
    const lengthM = previous.lengthM + arc.lengthM;
    const wholeM = lengthM + goal.remainingM(arc.end);
    if (wholeM > goal.longestM) return;
    for (const next of arc.end.exits) {
      if (next === arc.reverse || reached.has(next)) continue;
      const effortM = previous.effortM + arc.lengthM * reluctanceOf(arc) + turnEffortM(arc, next);
      const leastM = goal.handicapM(origin) + wholeM + effortM;
      if (leastM < goal.budgetM())
        queue.push({ route: { arc: next, origin, previous, lengthM, effortM }, leastM });
    }
  }

  for (const start of starts) {
    goal.reach(start);
    extend(start);
  }
  for (let next = queue.pop(); next && next.leastM < goal.budgetM(); next = queue.pop()) {
    if (reached.has(next.route.arc)) continue;
    reached.add(next.route.arc);
    goal.reach(next.route);
    extend(next.route);
  }
}
