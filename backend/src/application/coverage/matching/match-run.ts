import { distanceM, METRES_PER_DEGREE, RADIANS, SECOND_MS } from '@road-inspect/domain';
import { FASTEST_M_PER_S, goesSomewhere, type Fix, type Run } from './clean-track';
import { driftAfter, shareOfDriftKept, UNKNOWN_DRIFT, type Drift } from './gps-drift';
import type { Projection } from './segment-grid';
import type { Arc, MatchableRoad, RouteGraph } from './route-graph';
import { searchRoutes, reluctanceOf, type Route, type RouteGoal } from './route-search';

// Costs are negative log-likelihoods.
const SEARCH_RADIUS_M = 25;
/** What a fix costs off the network, alone and for each metre of its step. */
const OFF_ROAD_COST = 1.5;
const OFF_ROAD_COST_PER_M = 0.05;
const LEAVE_OR_JOIN_COST = 9;
const U_TURN_COST = 6;
/** The metres of detour that cost 1: a few, and a share of the step. */
const DETOUR_M = 10;
const DETOUR_SHARE = 0.025;
/** This share of a detour is forgiven where the pace of the steps around leaves time for it. */
const PACE_CREDIT = 0.5;
/** A state this far behind the best cannot catch up. */
const BEAM = 7;
/** This many of the likeliest states each get a search of their own, since their drifts differ. */
const OWN_SEARCHES = 8;

/** Part of a road, in metres from its start, and the times of the fixes before and after it. */
export interface Span {
  road: MatchableRoad;
  fromM: number;
  toM: number;
  after: number;
  before: number;
}

/** Where the traveller may have been at one fix, and the likeliest way there. */
interface State {
  fix: Fix;
  /** Null off the network. */
  arc: Arc | null;
  alongM: number;
  point: Projection<Arc> | null;
  drift: Drift;
  cost: number;
  previous: State | null;
  /** Null where the traveller has just joined the network. */
  route: Route<State> | null;
}

/** The first is the state off the network. */
type States = [State, ...State[]];

function statesAt({ edges }: RouteGraph, fix: Fix): States {
  const stateOn = (arc: Arc | null, alongM: number, point: State['point']): State => ({
    fix,
    arc,
    alongM,
    point,
    drift: UNKNOWN_DRIFT,
    cost: 0,
    previous: null,
    route: null,
  });
  const states: States = [stateOn(null, 0, null)];
  for (const point of edges.near(fix, SEARCH_RADIUS_M)) {
    const { owner, alongM } = point;
    states.push(
      stateOn(owner, alongM, point),
      stateOn(owner.reverse, owner.lengthM - alongM, point),
    );
  }
  return states;
}

/** Two for each state on a road: carrying on, and turning back. */
function startsFrom(states: State[], metresPerCost: number): Route<State>[] {
  const starts: Route<State>[] = [];
  for (const origin of states) {
    const add = (arc: Arc, alongM: number, turnM: number): void => {
      const effortM = turnM - alongM * reluctanceOf(arc);
      starts.push({ arc, origin, previous: null, lengthM: -alongM, effortM });
    };
    if (!origin.arc) continue;
    add(origin.arc, origin.alongM, 0);
    add(origin.arc.reverse, origin.arc.lengthM - origin.alongM, U_TURN_COST * metresPerCost);
  }
  return starts;
}

function cheapest(states: State[]): State {
  return states.reduce((best, state) => (state.cost < best.cost ? state : best));
}

/** Starts a state afresh, with no way known to it. */
function enter(state: State, previous: State | null, cost: number): void {
  if (state.point) state.drift = driftAfter(UNKNOWN_DRIFT, 0, state.point);
  state.previous = previous;
  state.cost = cost + (state.point ? state.drift.cost : OFF_ROAD_COST);
}

/** One step of the Viterbi algorithm: gives each of `states` its cheapest way from `earlier`. */
function linkStates([offRoad, ...onRoad]: States, states: States, fix: Fix, pace: number): void {
  const straightM = distanceM(offRoad.fix, fix);
  const ms = fix.recordedAt - offRoad.fix.recordedAt;
  const kept = shareOfDriftKept(ms);
  const metresPerCost = DETOUR_M + DETOUR_SHARE * straightM;
  const eastScale = Math.cos(fix.lat * RADIANS);

  const [leader = offRoad] = onRoad.sort((one, other) => one.cost - other.cost);
  const leaving = offRoad.cost < leader.cost + LEAVE_OR_JOIN_COST ? offRoad : leader;
  const unknownWayCost =
    leaving.cost + (leaving.arc ? LEAVE_OR_JOIN_COST : 0) + OFF_ROAD_COST_PER_M * straightM;
  for (const state of states)
    enter(state, leaving, unknownWayCost + (state.arc ? LEAVE_OR_JOIN_COST : 0));

  let bestCost = unknownWayCost + LEAVE_OR_JOIN_COST;
  const byArc = new Map(states.map((state) => [state.arc, state]));
  const goal: RouteGoal<State> = {
    longestM: Math.min(4 * straightM, (FASTEST_M_PER_S * ms) / SECOND_MS) + SEARCH_RADIUS_M,
    remainingM: ({ lat, lng }) =>
      Math.sqrt((lat - fix.lat) ** 2 + ((lng - fix.lng) * eastScale) ** 2) * METRES_PER_DEGREE,
    handicapM: ({ cost }) => cost * metresPerCost,
    budgetM: () => (bestCost + BEAM) * metresPerCost + straightM,
    reach(route) {
      const { arc, origin } = route;
      const state = byArc.get(arc);
      if (!state?.point) return;
      const lengthM = route.lengthM + state.alongM;
      const detourM =
        Math.abs(lengthM - straightM) -
        PACE_CREDIT * Math.max(0, Math.min(lengthM, pace * ms) - straightM);
      const effortM = Math.abs(route.effortM + state.alongM * reluctanceOf(arc));
      const routeCost = origin.cost + (detourM + effortM) / metresPerCost;
      if (routeCost >= state.cost) return;
      const drift = driftAfter(origin.drift, kept, state.point);
      const cost = routeCost + drift.cost;
      if (cost < state.cost) Object.assign(state, { cost, previous: origin, route, drift });
      bestCost = Math.min(bestCost, cost);
    },
  };
  const alone = onRoad.splice(0, Math.ceil(OWN_SEARCHES * kept)).map((state) => [state]);
  for (const origins of [...alone, onRoad]) searchRoutes(startsFrom(origins, metresPerCost), goal);
}

function likeliestStates(graph: RouteGraph, run: Run): State[] {
  let earlier: States | undefined;
  const paces = run.map((fix, index) => {
    const before = run[index - 1];
    return before ? distanceM(before, fix) / (fix.recordedAt - before.recordedAt) : 0;
  });
  for (const [index, fix] of run.entries()) {
    const states = statesAt(graph, fix);
    if (earlier)
      linkStates(earlier, states, fix, Math.max(...paces.slice(Math.max(0, index - 2), index + 3)));
    else for (const state of states) enter(state, null, 0);
    const [offRoad, ...onRoad] = states;
    const limit = Math.min(...onRoad.map(({ cost }) => cost)) + BEAM;
    earlier = [offRoad, ...onRoad.filter(({ cost }) => cost < limit)];
  }
  const path: State[] = [];
  for (let state = earlier ? cheapest(earlier) : null; state; state = state.previous)
    path.push(state);
  return path.reverse();
}

function spansInto({ route: last, alongM, fix }: State): Span[] {
  const spans: Span[] = [];
  for (let route = last; route; route = route.previous) {
    const { road, startM, sign, lengthM } = route.arc;
    const entryM = route.previous ? 0 : -route.lengthM;
    const exitM = route === last ? alongM : lengthM;
    if (!road || exitM <= entryM) continue;
    const ends = [startM + sign * entryM, startM + sign * exitM];
    const [after, before] = [route.origin.fix.recordedAt, fix.recordedAt];
    spans.push({ road, fromM: Math.min(...ends), toM: Math.max(...ends), after, before });
  }
  return spans.reverse();
}

export interface MatchedRun {
  fixes: Run;
  spans: Span[];
}

/**
 * The parts of a run that followed roads. A hidden Markov model (Newson and Krumm, 2009), with a
 * direction in each state, a state for being off the network, and an error that drifts.
 */
export function matchRun(graph: RouteGraph, run: Run): MatchedRun[] {
  const parts: MatchedRun[] = [];
  for (const state of likeliestStates(graph, run)) {
    if (!state.route) parts.push({ fixes: [], spans: [] });
    parts.at(-1)?.fixes.push(state.fix);
    parts.at(-1)?.spans.push(...spansInto(state));
  }
  return parts.filter(({ fixes }) => goesSomewhere(fixes));
}
