import { useMemo } from 'react';
import { collectionOf, pointFeature, type MapSource } from '@/src/application/map/map-source';
import { useUnsent } from '@/src/hooks/outbox/use-field-work';
import { useTheme } from '@/src/theme';

/** A ring on the map around each asset or place whose inspection is waiting to send. */
export function useUnsentInspectionRings(): MapSource {
  const uploads = useUnsent('inspection');
  const colour = useTheme().tones.warning;
  return useMemo(
    () => ({
      id: 'waiting-inspections',
      features: collectionOf(
        uploads.map(({ payload: { lat, lng } }) => pointFeature({ lat, lng }, {})),
      ),
      layers: [
        {
          id: 'waiting-inspections',
          type: 'circle',
          paint: {
            'circle-radius': 20,
            'circle-color': colour,
            'circle-opacity': 0.16,
            'circle-stroke-color': colour,
            'circle-stroke-width': 2,
          },
        },
      ],
    }),
    [uploads, colour],
  );
}
