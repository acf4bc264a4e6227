import { idSchema, latSchema, lngSchema } from '@road-inspect/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { z } from 'zod';
import { STREET_ZOOM } from '@/src/application/map/clusters';
import { MAP_MODES, MAP_VIEWS } from '@/src/application/map/map-settings';
import { cameraAbovePanel, type Selection } from '@/src/application/map/selection';
import { useChangeMapSettings } from '@/src/hooks/map/use-map-settings';
import type { MapHandle } from '../map/MapCanvas';

const linkSchema = z.object({
  lat: z.coerce.number().pipe(latSchema).optional().catch(undefined),
  lng: z.coerce.number().pipe(lngSchema).optional().catch(undefined),
  layer: z.enum(MAP_MODES).optional().catch(undefined),
  view: z.enum(MAP_VIEWS).optional().catch(undefined),
  zoom: z.coerce.number().optional().catch(undefined),
  streetId: idSchema.optional().catch(undefined),
  defectId: idSchema.optional().catch(undefined),
  assetId: idSchema.optional().catch(undefined),
  vehicleId: idSchema.optional().catch(undefined),
  /** For a place that has no pin of its own. */
  marker: z.stringbool().optional().catch(undefined),
});
const NO_PARAMS = Object.fromEntries(
  Object.keys(linkSchema.shape).map((name) => [name, undefined]),
);

export interface MapLink {
  pinned: Selection | null;
  /** Given for one render, so that the same link works twice. */
  vehicleId: string | undefined;
}

/** Follows `/map?lat&lng&zoom&layer&view&streetId&defectId&assetId&vehicleId&marker` once, then clears it from the address. */
export function useMapLink(map: RefObject<MapHandle | null>): MapLink {
  const { lat, lng, zoom, layer, view, streetId, defectId, assetId, vehicleId, marker } =
    linkSchema.parse(useLocalSearchParams());
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const { height } = useWindowDimensions();
  const changeSettings = useChangeMapSettings();
  const [link, setLink] = useState<MapLink>({ pinned: null, vehicleId: undefined });

  useEffect(() => {
    const place = lat === undefined || lng === undefined ? null : { lat, lng };
    // With a zoom the place is the camera's, and without one it is on the street.
    const point = zoom === undefined ? place : null;
    const pinned: Selection | null = streetId
      ? { kind: 'street', id: streetId, name: '', point }
      : defectId
        ? { kind: 'defect', id: defectId }
        : assetId
          ? { kind: 'asset', id: assetId }
          : marker && place
            ? { kind: 'coordinates', point: place }
            : null;
    const mode = layer ?? (vehicleId ? 'fleet' : pinned || view ? 'defects' : undefined);
    if (!mode && !place)
      return setLink((held) => (held.vehicleId ? { ...held, vehicleId: undefined } : held));
    if (mode) changeSettings({ mode, ...(view && { view }) });
    if (place && zoom !== undefined) map.current?.moveTo({ ...place, zoom });
    else if (place)
      map.current?.moveTo(cameraAbovePanel(place, STREET_ZOOM, pinned || vehicleId ? height : 0));
    setLink({ pinned, vehicleId });
    navigation.setParams(NO_PARAMS);
  }, [
    lat,
    lng,
    zoom,
    layer,
    view,
    streetId,
    defectId,
    assetId,
    vehicleId,
    marker,
    height,
    map,
    navigation,
    changeSettings,
  ]);

  return link;
}
