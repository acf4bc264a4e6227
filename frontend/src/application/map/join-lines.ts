import type { Position } from '@road-inspect/domain';

/** The cosine of the sharpest turn, 45°, at which one line still carries on another. */
const LEAST_STRAIGHTNESS = 0.7;

function straightness([ax, ay]: Position, [bx, by]: Position, [cx, cy]: Position): number {
  const along = (bx - ax) * (cx - bx) + (by - ay) * (cy - by);
  return along / (Math.hypot(bx - ax, by - ay) * Math.hypot(cx - bx, cy - by));
}

/** Joins lines that meet end to end, whichever way each runs. A name is drawn only along a line longer than itself. */
export function joinLines(lines: Position[][]): Position[][] {
  const startingAt = new Map<string, { line: Position[]; onward: Position[] }[]>();
  for (const line of lines) {
    for (const onward of [line, [...line].reverse()]) {
      const key = String(onward[0]);
      startingAt.set(key, [...(startingAt.get(key) ?? []), { line, onward }]);
    }
  }
  const unused = new Set(lines);
  function extend(run: Position[]): Position[] {
    for (;;) {
      const [before, end] = run.slice(-2);
      const next = startingAt
        .get(String(end))
        ?.find(
          ({ line, onward: [, after] }) =>
            unused.has(line) &&
            before &&
            end &&
            after &&
            straightness(before, end, after) >= LEAST_STRAIGHTNESS,
        );
      if (!next) return run;
      unused.delete(next.line);
      run.push(...next.onward.slice(1));
    }
  }
  return lines.flatMap((line) =>
    unused.delete(line) ? [extend(extend([...line]).reverse())] : [],
  );
}
