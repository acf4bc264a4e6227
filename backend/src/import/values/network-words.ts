import { KNOWN_ASSET_TYPES, type KnownAssetType, type RoadClass } from '@road-inspect/domain';
import { vocabulary } from './vocabulary';

/** OpenStreetMap's and Ordnance Survey's classes, and the usual national ones. */
// prettier-ignore
export const roadClassOf = vocabulary<RoadClass>([
  ['motorway', ['motorway', 'freeway', 'interstate', 'expressway', 'autopista', 'autovía', 'autostrada', 'автомагістраль', 'αυτοκινητόδρομος']],
  ['service', ['service', 'access road', 'alley', 'track', 'private', 'footway', 'cycleway', 'path', 'pedestrian', 'shared use', 'camino', 'vicinale', 'проїзд', 'πεζόδρομος']],
  ['secondary', ['secondary', 'b road', 'minor arterial', 'secundaria', 'autonómica', 'secondaria', 'provincial*', 'regional*', 'регіональн*', 'επαρχιακ*', 'δευτερεύ*']],
  ['primary', ['primary', 'trunk', 'a road', 'arterial', 'principal*', 'primaria', 'nacional', 'statale', 'національн*', 'міжнародн*', 'εθνικ*', 'πρωτεύ*']],
  ['tertiary', ['tertiary', 'minor road', 'c road', 'collector', 'terciaria', 'terziaria', 'територіальн*', 'συλλεκτήρι*']],
  ['local', ['local*', 'residential', 'unclassified', 'living street', 'road', 'street', 'comunale', 'місцев*', 'τοπικ*', 'δημοτικ*']],
]);

// prettier-ignore
const OTHER_NAMES: Partial<Record<KnownAssetType, string[]>> = {
  sign: ['signs', 'traffic sign', 'road sign', 'señal', 'segnale', 'cartello', 'знак', 'дорожній знак', 'πινακίδα'],
  traffic_signal: ['traffic signals', 'traffic light', 'traffic lights', 'semaforo', 'світлофор', 'φανάρι', 'σηματοδότης'],
  street_lamp: ['lamp', 'lamp post', 'street light', 'streetlight', 'farola', 'lampione', 'ліхтар', 'φωτιστικό'],
  crossing: ['crosswalk', 'pedestrian crossing', 'διάβαση'],
  drain: ['gully', 'catch basin', 'sumidero', 'caditoia'],
  hydrant: ['fire hydrant'],
  guard_rail: ['guardrail', 'safety barrier'],
  grit_bin: ['gbin', 'salt bin'],
};

export const knownAssetTypeOf = vocabulary(
  KNOWN_ASSET_TYPES.map((type) => [type, [type, ...(OTHER_NAMES[type] ?? [])]] as const),
  { whole: true },
);
