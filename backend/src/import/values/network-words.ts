import { KNOWN_ASSET_TYPES, type KnownAssetType, type RoadClass } from '@road-inspect/domain';
import { vocabulary } from './vocabulary';

/** OpenStreetMap's and Ordnance Survey's classes, and the usual national ones. */
// prettier-ignore
const ROAD_CLASSES: [RoadClass, string[]][] = [
  ['motorway', ['motorway', 'freeway', 'interstate', 'expressway', 'autopista', 'autovía', 'autostrada', 'автомагістраль', 'αυτοκινητόδρομος']],
  ['service', ['service', 'access road', 'alley', 'track', 'private', 'footway', 'cycleway', 'path', 'pedestrian', 'shared use', 'camino', 'vicinale', 'проїзд', 'πεζόδρομος']],
  ['secondary', ['secondary', 'b road', 'minor arterial', 'secundaria', 'autonómica', 'secondaria', 'provincial*', 'regional*', 'регіональн*', 'επαρχιακ*', 'δευτερεύ*']],
  ['primary', ['primary', 'trunk', 'a road', 'arterial', 'principal*', 'primaria', 'nacional', 'statale', 'національн*', 'міжнародн*', 'εθνικ*', 'πρωτεύ*']],
  ['tertiary', ['tertiary', 'minor road', 'c road', 'collector', 'terciaria', 'terziaria', 'територіальн*', 'συλλεκτήρι*']],
  ['local', ['local*', 'residential', 'unclassified', 'living street', 'road', 'street', 'comunale', 'місцев*', 'τοπικ*', 'δημοτικ*']],
];

export const roadClassOf = vocabulary(ROAD_CLASSES);
const exactRoadClassOf = vocabulary(ROAD_CLASSES, { whole: true });

/** For text that is a class and nothing more: "Local Road", but not "Mill Road". */
export function wholeRoadClassOf(text: string): RoadClass | undefined {
  return exactRoadClassOf(text) ?? exactRoadClassOf(text.replace(/[ _](road|street|link)$/i, ''));
}

// prettier-ignore
const streetWordIn = vocabulary([[true, [
  'street', 'st', 'road', 'rd', 'avenue', 'ave', 'lane', 'ln', 'drive', 'dr', 'way', 'boulevard', 'blvd', 'close', 'court', 'place',
  'terrace', 'calle', 'avenida', 'paseo', 'carrer', 'rua', 'rue', 'via', 'viale', 'corso', 'piazza', 'вулиця', 'вул', 'проспект',
  'провулок', 'οδός', 'λεωφόρος',
]]]);

/** One word alone is the end of a name, kept in a column of its own. */
export function mentionsStreet(text: string): boolean {
  return text.includes(' ') && streetWordIn(text) === true;
}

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
