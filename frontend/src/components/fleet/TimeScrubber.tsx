import { memo, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type DimensionValue, type GestureResponderEvent } from 'react-native';
import type { Stage } from '@/src/application/fleet/journey';
import { TimeAxis } from '@/src/application/fleet/time-axis';
import { radii, sizes, themedStyles } from '@/src/theme';
import { AppText, Column, Row } from '../ui';
import { useFleetWords } from './use-fleet-words';
import { trailColours } from './vehicle-looks';

const THUMB_WIDTH = 10;
/** A browser would otherwise scroll the page, or go back, under the thumb. */
const KEEPS_THE_DRAG = Platform.select<object>({ web: { touchAction: 'none' } });

interface TimeScrubberProps {
  stages: Stage[];
  /** Null is the present. */
  time: number | null;
  /** Read out as the slider's value. */
  description: string;
  onChange(time: number | null): void;
  onStep(direction: -1 | 1): void;
}

const percent = (share: number): DimensionValue => `${100 * share}%`;

/** Drives are tall bars, stops are short ones, and gaps have none. */
const StageBars = memo(function StageBars({ axis }: { axis: TimeAxis }): ReactNode {
  const styles = useStyles();
  return axis.stretches.map(
    ({ stage: { kind, from }, left, width }) =>
      kind !== 'gap' && (
        <View
          key={from}
          style={[styles.bar, styles[kind], { left: percent(left), width: percent(width) }]}
        />
      ),
  );
});

/** The day at a glance, and a slider through it. */
export function TimeScrubber({
  stages,
  time,
  description,
  onChange,
  onStep,
}: TimeScrubberProps): ReactNode {
  const { t } = useTranslation();
  const words = useFleetWords();
  const styles = useStyles();
  const axis = useMemo(() => new TimeAxis(stages), [stages]);
  const share = axis.shareAt(time);
  const [width, setWidth] = useState(1);
  // Android measures `locationX` from whichever view the finger is over, so only the first one is used.
  const leftEdge = useRef(0);
  const scrub = ({ nativeEvent }: GestureResponderEvent): void =>
    onChange(axis.timeAt((nativeEvent.pageX - leftEdge.current) / width));

  return (
    <Column gap={0}>
      <View
        accessible
        role="slider"
        aria-label={t('fleet.trail.scrubber')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * share)}
        aria-valuetext={description}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
          scrub(event);
          // On Android, true keeps the page from taking the drag over.
          return true;
        }}
        onResponderMove={scrub}
        onResponderRelease={scrub}
        style={[styles.track, KEEPS_THE_DRAG]}
        testID="trail-scrubber"
      >
        <View style={styles.drawing}>
          <View style={styles.line} />
          <StageBars axis={axis} />
          <View style={[styles.thumb, { left: percent(share) }]} />
        </View>
      </View>
      <Row spread>
        {[stages[0]?.from, stages.at(-1)?.to].map((edge = 0, index) => (
          <AppText key={index} variant="caption" tone="muted" tabular>
            {words.clock(edge)}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { height: sizes.fieldTarget, userSelect: 'none' },
  drawing: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  line: { height: 2, backgroundColor: theme.strongEdge },
  bar: { position: 'absolute', minWidth: 2 },
  drive: { height: 24, borderRadius: 3, backgroundColor: trailColours(theme).drive },
  stop: { height: 6, backgroundColor: trailColours(theme).stop },
  thumb: {
    position: 'absolute',
    width: THUMB_WIDTH,
    height: 46,
    marginLeft: -THUMB_WIDTH / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: theme.surface,
    backgroundColor: theme.tones.text,
  },
}));
