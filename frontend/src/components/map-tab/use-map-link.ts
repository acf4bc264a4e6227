import { idSchema, latSchema, lngSchema } from '@road-inspect/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { z } from 'zod';
import { STREET_ZOOM } from '@/src/application/map/clusters';
import { MAP_MODES } from '@/src/application/map/map-settings';
import { cameraAbovePanel, type Pinned } from '@/src/application/map/selection';
import { useChangeMapSettings } from '@/src/hooks/map/use-map-settings';
import type { MapHandle } from '../map/MapCanvas';

const linkSchema = z.object({
  lat: z.coerce.number().pipe(latSchema).optional().catch(undefined),
  lng: z.coerce.number().pipe(lngSchema).optional().catch(undefined),
  layer: z.enum(MAP_MODES).optional().catch(undefined),
  defectId: idSchema.optional().catch(undefined),
  assetId: idSchema.optional().catch(undefined),
  vehicleId: idSchema.optional().catch(undefined),
});
const NO_PARAMS = Object.fromEntries(
  Object.keys(linkSchema.shape).map((name) => [name, undefined]),
);

export interface MapLink {
  pinned: Pinned | null;
  /** Given for one render, so that the same link works twice. */
  vehicleId: string | undefined;
}

/** Follows `/map?lat&lng&layer&defectId&assetId&vehicleId` once, then clears it from the address. */
export function useMapLink(map: RefObject<MapHandle | null>): MapLink {
  const { lat, lng, layer, defectId, assetId, vehicleId } =
    linkSchema.parse(useLocalSearchParams());
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const { height } = useWindowDimensions();
  const changeSettings = useChangeMapSettings();
  const [link, setLink] = useState<MapLink>({ pinned: null, vehicleId: undefined });

  useEffect(() => {
    const pinned: Pinned | null = defectId
      ? { kind: 'defect', id: defectId }
      : assetId
        ? { kind: 'asset', id: assetId }
        : null;
    const place = lat === undefined || lng === undefined ? null : { lat, lng };
    const mode = layer ?? (vehicleId ? 'fleet' : pinned ? 'defects' : undefined);
    if (!mode && !place)
      return setLink((held) => (held.vehicleId ? { ...held, vehicleId: undefined } : held));
    if (mode) changeSettings({ mode });
    if (place)
      map.current?.moveTo(cameraAbovePanel(place, STREET_ZOOM, pinned || vehicleId ? height : 0));
    setLink({ pinned, vehicleId });
    navigation.setParams(NO_PARAMS);
  }, [lat, lng, layer, defectId, assetId, vehicleId, height, map, navigation, changeSettings]);

  return link;
}
