/** Each field's usual column names, best first, in English, Spanish, Italian, Ukrainian and Greek. */
// prettier-ignore
export const COLUMN_NAMES = {
  lat: ['latitude', 'lat', 'latitud', 'latitudine', 'широта', 'γεωγραφικό πλάτος', 'γεωγρ πλάτος', 'γεωγ πλάτος'],
  lng: ['longitude', 'lng', 'lon', 'long', 'longitud', 'longitudine', 'довгота', 'γεωγραφικό μήκος', 'γεωγρ μήκος', 'γεωγ μήκος'],
  position: [
    'geometry', 'wkt', 'geom', 'the geom', 'shape', 'geojson', 'geo shape', 'coordinates', 'coords', 'lat lng',
    'lat lon', 'lat long', 'position', 'location', 'geolocation', 'geo point', 'gps', 'point', 'coordenadas',
    'ubicación', 'posición', 'coordinate', 'posizione', 'geometria', 'координати', 'геометрія', 'συντεταγμένες', 'θέση',
  ],
  id: [
    'id', '@id', 'global id', 'uuid', 'asset id', 'road id', 'defect id', 'report id', 'case id', 'request id',
    'service request id', 'service request number', 'service request', 'sr number', 'case number', 'ticket',
    'reference', 'osm id', 'feature id', 'object id', 'facility id', 'fid', 'gid', 'identificador', 'identificativo',
    'código', 'codice', 'ідентифікатор', 'код', 'κωδικός', 'αναγνωριστικό',
  ],
  name: [
    'name', 'asset name', 'nombre', 'nome', 'denominazione', 'назва', 'найменування', 'όνομα', 'ονομασία', 'label',
    'title', 'sign type', 'stop name', 'feature location', 'description', 'descripción', 'descrizione', 'опис', 'περιγραφή',
  ],
  ref: ['ref', 'road number', 'route number', 'route', 'matrícula', 'sigla', 'індекс'],
  class: [
    'highway', 'road class', 'class', 'classification', 'fclass', 'functional class', 'function', 'road type', 'category',
    'type', 'clase', 'classe', 'tipo', 'клас', 'категорія', 'тип', 'κατηγορία', 'τύπος',
  ],
  type: [
    'type', 'kind', 'asset type', 'defect type', 'defect', 'feature type', 'issue type', 'issue', 'problem',
    'type of service request', 'request type', 'request reason', 'service name', 'sr type', 'tipo', 'tipologia',
    'тип', 'вид', 'τύπος', 'είδος', 'category', 'categoria', 'категорія', 'κατηγορία',
  ],
  severity: ['severity', 'gravedad', 'severidad', 'gravità', 'severità', 'серйозність', 'тяжкість', 'σοβαρότητα'],
  status: ['status', 'request status', 'case status', 'estado', 'stato', 'статус', 'стан', 'κατάσταση', 'state'],
  reported: [
    'first seen at', 'reported', 'reported at', 'reported on', 'date reported', 'report date', 'reported date', 'created',
    'created at', 'created on', 'created date', 'creation date', 'date created', 'opened', 'open date', 'requested datetime',
    'date', 'datetime', 'timestamp', 'fecha', 'fecha de alta', 'creado', 'data', 'data segnalazione', 'creato',
    'дата', 'дата створення', 'ημερομηνία', 'ημ/νία', 'ημερομηνία αναφοράς',
  ],
  closed: [
    'resolved at', 'resolved date', 'date resolved', 'closed at', 'closed on', 'closed date', 'close date', 'date closed',
    'completion date', 'completed at', 'date completed', 'repair date', 'closed', 'fecha de cierre', 'fecha cierre',
    'data chiusura', 'chiusa', 'дата закриття', 'ημερομηνία κλεισίματος', 'ημερομηνία αποκατάστασης',
  ],
  note: [
    'note', 'notes', 'description', 'comment', 'comments', 'details', 'remarks', 'descripción', 'nota', 'notas',
    'observaciones', 'descrizione', 'descrizione breve', 'опис', 'примітка', 'примітки', 'коментар', 'περιγραφή',
    'σημείωση', 'σημειώσεις', 'σχόλια', 'παρατηρήσεις',
  ],
  address: ['address', 'street address', 'final address', 'dirección', 'indirizzo', 'адреса', 'διεύθυνση'],
} as const;

export type Field = keyof typeof COLUMN_NAMES;

// prettier-ignore
export const ROAD_NAME_COLUMNS = [
  'name', 'road name', 'street name', 'full name', 'distname', 'st name', 'name1', 'nombre', 'nome', 'denominazione',
  'toponimo', 'назва', 'όνομα', 'ονομασία', 'street', 'road', 'calle', 'vía', 'strada', 'вулиця', 'οδός',
] as const;

/** Weaker names for a position: often projected, and the Greek pair also means width and length. */
export const AXIS_NAMES = {
  lat: [
    'y',
    'y coordinate',
    'y coord',
    'coord y',
    'point y',
    'coordenada y',
    'coordinata y',
    'utm y',
    'northing',
    'υ',
    'ψ',
    'у',
    'φ',
    'πλάτος',
  ],
  lng: [
    'x',
    'x coordinate',
    'x coord',
    'coord x',
    'point x',
    'coordenada x',
    'coordinata x',
    'utm x',
    'easting',
    'χ',
    'х',
    'λ',
    'μήκος',
  ],
} as const;
