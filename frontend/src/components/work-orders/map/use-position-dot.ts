import type { LatLng } from '@road-inspect/domain';
import { useMemo } from 'react';
import { collectionOf, pointFeature, type MapSource } from '@/src/application/map/map-source';
import { useRoughPosition } from '@/src/hooks/use-position';
import { useTheme } from '@/src/theme';
import { positionLayers } from '../../map/layers/pin-layers';

const DOT_STEP_M = 10;

export function usePositionDot(): { origin: LatLng | null; dot: MapSource } {
  const theme = useTheme();
  const origin = useRoughPosition(DOT_STEP_M);
  const dot = useMemo(
    () => ({
      id: 'position',
      features: collectionOf(origin ? [pointFeature(origin)] : []),
      layers: positionLayers(theme),
    }),
    [origin, theme],
  );
  return { origin, dot };
}
