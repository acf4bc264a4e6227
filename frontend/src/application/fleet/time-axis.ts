import { SECOND_MS } from '@road-inspect/domain';
import type { Stage } from './journey';

/** A wait of this length keeps its true width. Longer ones grow by their square root. */
const UNFOLDED_WAIT_MS = 20 * SECOND_MS;

export interface Stretch {
  stage: Stage;
  /** Shares of the axis, from 0 to 1. */
  left: number;
  width: number;
}

/** Lays a day along the scrubber. On a plain axis the night would dwarf each drive, so waits are compressed. */
export class TimeAxis {
  readonly stretches: Stretch[];

  constructor(stages: readonly Stage[]) {
    const weightOf = ({ kind, from, to }: Stage): number =>
      kind === 'drive' ? to - from : Math.sqrt((to - from) * UNFOLDED_WAIT_MS);
    const total = stages.reduce((sum, stage) => sum + weightOf(stage), 0);
    let left = 0;
    this.stretches = stages.map((stage) => {
      const stretch = { stage, left, width: weightOf(stage) / total };
      left += stretch.width;
      return stretch;
    });
  }

  /** Null is the right end. */
  shareAt(time: number | null): number {
    const stretch = this.stretches.find(({ stage }) => time !== null && time < stage.to);
    if (!stretch || time === null) return 1;
    const { stage, left, width } = stretch;
    return left + (width * Math.max(0, time - stage.from)) / (stage.to - stage.from);
  }

  /** Null at the right end and beyond. */
  timeAt(share: number): number | null {
    const stretch = this.stretches.find(({ left, width }) => share < Math.min(1, left + width));
    if (!stretch) return null;
    const { stage, left, width } = stretch;
    return stage.from + ((stage.to - stage.from) * Math.max(0, share - left)) / width;
  }
}
