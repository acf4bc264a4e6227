import type { Trail, Vehicle } from '@road-inspect/domain';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { drawStages, momentAt, stagesOf } from '@/src/application/fleet/journey';
import {
  collectionOf,
  NO_FEATURES,
  pointFeature,
  type MapPress,
  type MapSource,
} from '@/src/application/map/map-source';
import type { Watched } from '@/src/hooks/fleet/use-live-list';
import { useTrailTail } from '@/src/hooks/fleet/use-trail';
import { useVehiclePins } from '@/src/hooks/fleet/use-vehicle-pins';
import { space, useTheme } from '@/src/theme';
import { MapCanvas, type MapHandle } from '../map/MapCanvas';
import { AppText, Card, Column, IconButton, Row } from '../ui';
import { fitPlaces } from './fit-places';
import { trailLayers, vehicleLayers } from './fleet-layers';
import { TimeScrubber } from './TimeScrubber';
import { useFleetWords } from './use-fleet-words';
import { STAGE_STATUSES } from './vehicle-looks';

const MAP_HEIGHT = 280;

/** The day on a map, with a scrubber that moves the vehicle back through it. */
export function TrailCard({
  vehicles,
  vehicleId,
  trail,
}: {
  vehicles: Watched<Vehicle>;
  vehicleId: string;
  trail: Trail;
}): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const words = useFleetWords();
  const map = useRef<MapHandle>(null);
  /** Null shows the vehicle as it is now. */
  const [pickedTime, setPickedTime] = useState<number | null>(null);
  const stages = useMemo(() => stagesOf(trail), [trail]);
  const [start, end] = [stages[0]?.from ?? 0, stages.at(-1)?.to ?? 0];
  const time = Math.max(start, pickedTime ?? end);
  const moment = useMemo(
    () => (pickedTime === null ? null : momentAt(stages, time)),
    [stages, pickedTime, time],
  );
  const stage = moment?.stage;

  const [firstPlaces] = useState(trail.items);
  useEffect(() => fitPlaces(map.current, firstPlaces), [firstPlaces]);

  const pins = useVehiclePins(vehicles, { shown: 'none', selectedId: stage ? null : vehicleId });
  const tail = useTrailTail(vehicles, vehicleId, trail);
  const look = stage ? 'faint' : 'usual';
  const day = useMemo(
    (): MapSource[] => [
      { id: 'tail', features: tail, layers: trailLayers(theme, 'tail', look) },
      {
        id: 'trail',
        features: drawStages(stages),
        layers: trailLayers(theme, 'trail', look),
        isPressable: true,
      },
    ],
    [stages, tail, theme, look],
  );
  const picked = useMemo(
    (): MapSource => ({
      id: 'stage',
      features: drawStages(stage ? [stage] : []),
      layers: trailLayers(theme, 'stage', 'picked'),
    }),
    [stage, theme],
  );
  const pinLayers = useMemo(
    () => ({ live: vehicleLayers(theme), past: vehicleLayers(theme, 'past') }),
    [theme],
  );
  const sources = useMemo((): MapSource[] => {
    const past =
      moment &&
      pointFeature(moment, {
        status: STAGE_STATUSES[moment.stage.kind],
        heading: moment.heading,
        isSelected: true,
      });
    return [
      ...day,
      picked,
      { id: 'vehicle', features: pins, layers: pinLayers.live },
      { id: 'past', features: past ? collectionOf([past]) : NO_FEATURES, layers: pinLayers.past },
    ];
  }, [day, picked, pins, pinLayers, moment]);

  function step(direction: -1 | 1): void {
    const index = (stage ? stages.indexOf(stage) : stages.length) + direction;
    if (index >= 0) setPickedTime(stages[index]?.from ?? null);
  }
  function showWholeDay(): void {
    setPickedTime(null);
    fitPlaces(map.current, trail.items);
  }
  function pickStop({ features }: MapPress): void {
    const arrival: unknown = features[0]?.properties?.from;
    if (typeof arrival === 'number') setPickedTime(arrival);
  }

  const title = !moment
    ? t('fleet.trail.now')
    : stage?.kind === 'drive'
      ? `${words.clock(time)} · ${words.speed(moment.speedKmh)}`
      : words.clock(time);
  const hint = stage ? words.stage(stage) : t('fleet.trail.hint');
  return (
    <Card padding="none" testID="trail">
      <View style={styles.map}>
        <MapCanvas
          ref={map}
          label={t('fleet.trail.map')}
          initialCamera={null}
          sources={sources}
          gestures="embedded"
          onPress={pickStop}
        />
        <IconButton
          kind="floating"
          icon="maximize"
          label={t('fleet.trail.wholeDay')}
          onPress={showWholeDay}
          style={styles.corner}
          testID="trail-whole-day"
        />
      </View>
      {stages.length > 0 && (
        <Column gap={space.xs} style={styles.controls}>
          <TimeScrubber
            stages={stages}
            start={start}
            end={end}
            time={time}
            description={`${title}, ${hint}`}
            onChange={(scrubbed) => setPickedTime(scrubbed < end ? scrubbed : null)}
            onStep={step}
          />
          <Row style={styles.readout}>
            <IconButton
              icon="skip-back"
              label={t('fleet.trail.earlier')}
              disabled={stage === stages[0]}
              onPress={() => step(-1)}
              testID="trail-earlier"
            />
            <Column fill gap={0} testID="trail-readout">
              <AppText variant="strong" centred tabular>
                {title}
              </AppText>
              <AppText variant="small" tone="muted" centred>
                {hint}
              </AppText>
            </Column>
            <IconButton
              icon="skip-forward"
              label={t('fleet.trail.later')}
              disabled={!stage}
              onPress={() => step(1)}
              testID="trail-later"
            />
          </Row>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  corner: { position: 'absolute', top: space.sm, right: space.sm },
  controls: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: 12 },
  readout: { minHeight: 64 },
});
