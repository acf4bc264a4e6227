import {
  boundsAround,
  cameraFitting,
  ROAD_CLASSES,
  type Bounds,
  type Camera,
  type Geometry,
  type LatLng,
  type StreetDetail,
  type StreetSection,
  type ViewSize,
} from '@road-inspect/domain';
import type { Feature } from 'geojson';
import { distanceOnScreen } from '../map/hit-test';
import { cameraAbovePanel } from '../map/selection';

/** About two metres to the point, so that a distance on screen can stand for one on the ground. */
const MEASURING_ZOOM = 15;
/** A tap in an overview may be this many of those points from the road that it means. */
const REACH_POINTS = 300;
const CLOSEST_FIT_ZOOM = 16.5;

/** The item whose line passes nearest to a point, if any is close to it. */
export function nearestTo<Item extends { geometry: Geometry }>(
  point: LatLng,
  items: readonly Item[],
): Item | undefined {
  let nearest: Item | undefined;
  let least = REACH_POINTS;
  for (const item of items) {
    const distance = distanceOnScreen(item.geometry, point, MEASURING_ZOOM);
    if (distance < least) [nearest, least] = [item, distance];
  }
  return nearest;
}

export function streetNearestTo<Item extends StreetDetail>(
  point: LatLng,
  streets: readonly Item[],
): Item | undefined {
  const [west, south, east, north] = boundsAround(point, 500);
  const sections = streets
    .filter(
      ({ bounds }) =>
        bounds[0] <= east && bounds[2] >= west && bounds[1] <= north && bounds[3] >= south,
    )
    .flatMap((street) => street.sections.map(({ geometry }) => ({ street, geometry })));
  return nearestTo(point, sections)?.street;
}

export function sectionFeatures(
  { sections, roadClass }: StreetDetail,
  chosen?: StreetSection,
): Feature[] {
  return sections.map((section) => ({
    type: 'Feature',
    geometry: section.geometry,
    properties: {
      rank: ROAD_CLASSES.indexOf(roadClass),
      condition: section.condition,
      isChosen: section === chosen,
    },
  }));
}

/** Fits a street into the part of the map between the top bar and its panel. */
export function cameraOnStreet(bounds: Bounds, { width, height }: ViewSize): Camera {
  const fitted = cameraFitting(bounds, { width: width * 0.85, height: height * 0.36 });
  return cameraAbovePanel(fitted, Math.min(fitted.zoom, CLOSEST_FIT_ZOOM), height);
}

/** A long street's sections in at most `most` even runs, so that each bar of its strip can be seen. */
export function stripRuns(sections: readonly StreetSection[], most: number): StreetSection[][] {
  const size = Math.ceil(sections.length / most);
  return Array.from({ length: Math.ceil(sections.length / size) }, (_, run) =>
    sections.slice(run * size, (run + 1) * size),
  );
}
