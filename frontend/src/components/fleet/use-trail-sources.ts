import type { Trail, Vehicle } from '@road-inspect/domain';
import { useMemo } from 'react';
import { drawStages, stagesOf, type Moment } from '@/src/application/fleet/journey';
import { collectionOf, pointFeature, type MapSource } from '@/src/application/map/map-source';
import type { Watched } from '@/src/hooks/fleet/use-live-list';
import { useTrailTail } from '@/src/hooks/fleet/use-trail';
import { useTheme } from '@/src/theme';
import { trailLayers, vehicleLayers } from './fleet-layers';
import { STAGE_STATUSES } from './vehicle-looks';

/** A vehicle's day, up to its live pin. Nothing is drawn without a trail. */
export function useTrailSources(
  vehicles: Watched<Vehicle>,
  vehicleId: string | null,
  trail: Trail | undefined,
  look: 'usual' | 'faint',
): MapSource[] {
  const theme = useTheme();
  const tail = useTrailTail(vehicles, vehicleId, trail);
  const day = useMemo(() => drawStages(trail ? stagesOf(trail) : []), [trail]);
  return useMemo(
    () => [
      { id: 'tail', features: tail, layers: trailLayers(theme, 'tail', look) },
      { id: 'trail', features: day, layers: trailLayers(theme, 'trail', look), isPressable: true },
    ],
    [tail, day, theme, look],
  );
}

/** The vehicle as it was at a moment, on the stage that it was in. */
export function useMomentSources(moment: Moment | null): MapSource[] {
  const theme = useTheme();
  const stage = moment?.stage;
  const stageSource = useMemo(
    () => ({
      id: 'stage',
      features: drawStages(stage ? [stage] : []),
      layers: trailLayers(theme, 'stage', 'picked'),
    }),
    [stage, theme],
  );
  const layers = useMemo(() => vehicleLayers(theme, { prefix: 'past' }), [theme]);
  return useMemo(() => {
    const pins = moment
      ? [
          pointFeature(moment, {
            status: STAGE_STATUSES[moment.stage.kind],
            heading: moment.heading,
            isSelected: true,
          }),
        ]
      : [];
    return [stageSource, { id: 'past', features: collectionOf(pins), layers }];
  }, [stageSource, layers, moment]);
}
