import type { LatLng, Trail, Vehicle } from '@road-inspect/domain';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { momentAt, stagesOf } from '@/src/application/fleet/journey';
import { screenOffset } from '@/src/application/map/hit-test';
import type { MapPress } from '@/src/application/map/map-source';
import type { Watched } from '@/src/hooks/fleet/use-live-list';
import { useVehiclePins } from '@/src/hooks/fleet/use-vehicle-pins';
import { space, useTheme } from '@/src/theme';
import { MapCanvas, type MapHandle } from '../map/MapCanvas';
import { AppText, Card, Column, IconButton, Row } from '../ui';
import { fitPlaces } from './fit-places';
import { vehicleLayers } from './fleet-layers';
import { TimeScrubber } from './TimeScrubber';
import { useFleetWords } from './use-fleet-words';
import { useMomentSources, useTrailSources } from './use-trail-sources';

const MAP_HEIGHT = 280;

function isInSight(map: MapHandle | null, place: LatLng): boolean {
  const view = map?.view();
  if (!view) return true;
  const { x, y } = screenOffset(place, view.camera, view.camera.zoom);
  return Math.abs(x) < view.size.width / 2 && Math.abs(y) < view.size.height / 2;
}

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
  const [time, setTime] = useState<number | null>(null);
  const stages = useMemo(() => stagesOf(trail), [trail]);
  const moment = useMemo(() => (time === null ? null : momentAt(stages, time)), [stages, time]);
  const stage = moment?.stage;

  const [firstPlaces] = useState(trail.items);
  useEffect(() => fitPlaces(map.current, firstPlaces), [firstPlaces]);

  const day = useTrailSources(vehicles, vehicleId, trail, stage ? 'faint' : 'usual');
  const past = useMomentSources(moment);
  const pins = useVehiclePins(vehicles, { shown: 'none', selectedId: stage ? null : vehicleId });
  const live = useMemo(
    () => ({ id: 'vehicle', features: pins, layers: vehicleLayers(theme) }),
    [pins, theme],
  );
  const sources = useMemo(() => [...day, ...past, live], [day, past, live]);

  function showWholeDay(): void {
    setTime(null);
    fitPlaces(map.current, trail.items);
  }
  function scrubTo(scrubbed: number | null): void {
    setTime(scrubbed);
    const place = momentAt(stages, scrubbed ?? Infinity);
    if (place && !isInSight(map.current, place)) fitPlaces(map.current, trail.items);
  }
  function step(direction: -1 | 1): void {
    const index = (stage ? stages.indexOf(stage) : stages.length) + direction;
    const next = stages[Math.max(0, index)];
    if (!next) return showWholeDay();
    setTime(next.kind === 'drive' ? (next.from + next.to) / 2 : next.from);
    fitPlaces(map.current, next.points);
  }
  function pickStop({ features }: MapPress): void {
    const arrival: unknown = features[0]?.properties?.from;
    if (typeof arrival === 'number') setTime(arrival);
  }

  const speed = moment?.stage.kind === 'drive' ? ` · ${words.speed(moment.speedKmh)}` : '';
  const title = time === null ? t('fleet.trail.now') : words.clock(time) + speed;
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
            time={time}
            description={`${title}, ${hint}`}
            onChange={scrubTo}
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
