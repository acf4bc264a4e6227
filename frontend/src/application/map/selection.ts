import {
  boundsOfPositions,
  cameraFitting,
  distanceM,
  toPosition,
  type Asset,
  type Camera,
  type DefectPin,
  type LatLng,
} from '@road-inspect/domain';
import { STREET_ZOOM, type Mark } from './clusters';
import { markOf } from './defect-drawing';
import { movedOnScreen, screenOffset } from './hit-test';
import type { MapPress, MapView } from './map-source';
import { assetOf } from './network-drawings';

/** Closer than this, zooming in would hardly part two pins. */
const SAME_SPOT_M = 8;
const ZOOM_STEP = { least: 1, usual: 2, most: 3 };

export type Pinned =
  /** A link gives the id alone; the pin lets the panel say something with no connection. */
  { kind: 'defect'; id: string; pin?: DefectPin } | { kind: 'asset'; id: string; asset?: Asset };

export type Selection =
  | Pinned
  | { kind: 'spot'; point: LatLng; pins: DefectPin[]; assets: Asset[] }
  | { kind: 'coordinates'; point: LatLng }
  | StreetSelection;

export interface StreetSelection {
  kind: 'street';
  /** An overview does not tell its roads apart, so there this is null and the point finds the street. */
  id: string | null;
  /** Shown until the street itself has come. */
  name: string;
  /** Where it was tapped. Null when it was chosen as a whole. */
  point: LatLng | null;
}

export type PressOutcome = { select: Selection | null } | { zoomTo: Camera };

function cameraInto(cluster: Mark, { camera, size }: MapView): Camera {
  if (cluster.pins.length < cluster.total)
    return { lat: cluster.lat, lng: cluster.lng, zoom: camera.zoom + ZOOM_STEP.usual };
  const fitted = cameraFitting(boundsOfPositions(cluster.pins.map(toPosition)), {
    width: size.width * 0.7,
    height: size.height / 2,
  });
  return {
    ...fitted,
    zoom: Math.max(
      camera.zoom + ZOOM_STEP.least,
      Math.min(camera.zoom + ZOOM_STEP.most, fitted.zoom),
    ),
  };
}

function cannotBeParted(cluster: Mark, zoom: number): boolean {
  return (
    cluster.pins.length === cluster.total &&
    (zoom >= STREET_ZOOM + 1 || cluster.pins.every((pin) => distanceM(pin, cluster) < SAME_SPOT_M))
  );
}

/** What a tap on the defects layer means. */
export function outcomeOf({ point, features }: MapPress, view: MapView): PressOutcome {
  const [nearest] = features;
  if (!nearest) return { select: null };
  const mark = markOf(nearest);
  const place = mark ?? assetOf(nearest);
  if (!place) {
    const { streetId, name } = nearest.properties as { streetId?: string; name: string };
    return { select: { kind: 'street', id: streetId ?? null, name, point } };
  }
  if (mark && !cannotBeParted(mark, view.camera.zoom)) return { zoomTo: cameraInto(mark, view) };

  // Whatever the nearest one hides is offered beside it.
  const isHidden = (other: LatLng | undefined): boolean => {
    const { x, y } = screenOffset(other ?? place, place, view.camera.zoom);
    return other !== undefined && Math.hypot(x, y) < 10;
  };
  const hiddenPins = features
    .map(markOf)
    .flatMap((other) => (other && isHidden(other) ? other.pins : []));
  const pins = [...new Map(hiddenPins.map((pin) => [pin.id, pin])).values()].sort(
    (a, b) => b.severity - a.severity,
  );
  const assets = [...new Set(features.map(assetOf))].flatMap((asset) =>
    asset && isHidden(asset) ? asset : [],
  );
  const [[pin], [asset]] = [pins, assets];
  if (pins.length + assets.length > 1)
    return { select: { kind: 'spot', point: { lat: place.lat, lng: place.lng }, pins, assets } };
  if (pin) return { select: { kind: 'defect', id: pin.id, pin } };
  return { select: asset ? { kind: 'asset', id: asset.id, asset } : null };
}

/** How far up the view a place is put, so that the panel under it does not hide it. */
const CLEAR_OF_PANEL = 0.14;

export function cameraAbovePanel(place: LatLng, zoom: number, viewHeight: number): Camera {
  return { ...movedOnScreen(place, { x: 0, y: viewHeight * CLEAR_OF_PANEL }, zoom), zoom };
}

export function isBehindPanel(place: LatLng, { camera, size }: MapView): boolean {
  return screenOffset(place, camera, camera.zoom).y > (-size.height * CLEAR_OF_PANEL) / 2;
}
