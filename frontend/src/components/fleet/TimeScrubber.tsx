import { memo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type GestureResponderEvent } from 'react-native';
import type { Stage } from '@/src/application/fleet/journey';
import { radii, sizes, themedStyles } from '@/src/theme';
import { AppText, Column, Row } from '../ui';
import { useFleetWords } from './use-fleet-words';

const THUMB_WIDTH = 6;

interface Span {
  start: number;
  end: number;
}

interface TimeScrubberProps extends Span {
  stages: Stage[];
  time: number;
  /** Read out as the slider's value. */
  description: string;
  onChange(time: number): void;
  onStep(direction: -1 | 1): void;
}

function percentOf(milliseconds: number, { start, end }: Span): DimensionValue {
  return `${(100 * milliseconds) / (end - start)}%`;
}

/** Drives stand tall, stops lie low, and gaps leave the bare line. */
const StageBars = memo(function StageBars({
  stages,
  ...span
}: Span & { stages: Stage[] }): ReactNode {
  const styles = useStyles();
  return stages.map(
    ({ kind, from, to }) =>
      kind !== 'gap' && (
        <View
          key={from}
          style={[
            styles.bar,
            styles[kind],
            { left: percentOf(from - span.start, span), width: percentOf(to - from, span) },
          ]}
        />
      ),
  );
});

/** The day at a glance, and a slider through it. */
export function TimeScrubber({
  stages,
  start,
  end,
  time,
  description,
  onChange,
  onStep,
}: TimeScrubberProps): ReactNode {
  const { t } = useTranslation();
  const words = useFleetWords();
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  // Android measures `locationX` from whichever view the finger is over, so only the first one is used.
  const leftEdge = useRef(0);
  const scrub = ({ nativeEvent }: GestureResponderEvent): void =>
    onChange(
      start +
        (end - start) * Math.min(1, Math.max(0, (nativeEvent.pageX - leftEdge.current) / width)),
    );

  return (
    <Column gap={0}>
      <View
        accessible
        role="slider"
        aria-label={t('fleet.trail.scrubber')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((100 * (time - start)) / (end - start))}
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
        style={styles.track}
        testID="trail-scrubber"
      >
        <View style={styles.drawing}>
          <View style={styles.line} />
          <StageBars stages={stages} start={start} end={end} />
          <View style={[styles.thumb, { left: percentOf(time - start, { start, end }) }]} />
        </View>
      </View>
      <Row spread>
        {[start, end].map((edge) => (
          <AppText key={edge} variant="caption" tone="muted" tabular>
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
  drive: { height: 28, borderRadius: 1, backgroundColor: theme.tones.live },
  stop: { height: 8, backgroundColor: theme.tones.warning },
  thumb: {
    position: 'absolute',
    width: THUMB_WIDTH + 4,
    height: 48,
    marginLeft: -THUMB_WIDTH / 2 - 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: theme.surface,
    backgroundColor: theme.tones.text,
  },
}));
