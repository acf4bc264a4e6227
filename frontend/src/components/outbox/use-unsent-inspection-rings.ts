import { useMemo } from 'react';
import { collectionOf, pointFeature, type MapSource } from '@/src/application/map/map-source';
import { useUploads } from '@/src/hooks/outbox/use-field-work';
import { useTheme } from '@/src/theme';

/** A ring on the map around each asset or place whose inspection is waiting to send, and each new asset that is. */
export function useUnsentInspectionRings(): MapSource {
  const uploads = useUploads();
  const colour = useTheme().tones.warning;
  return useMemo(
    () => ({
      id: 'waiting-inspections',
      features: collectionOf(
        uploads.flatMap(({ kind, payload }) =>
          kind === 'inspection' || kind === 'asset' ? pointFeature(payload, {}) : [],
        ),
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
