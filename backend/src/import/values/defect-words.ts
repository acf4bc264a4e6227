import { DEFECT_TYPES, SEVERITIES, type DefectType } from '@road-inspect/domain';
import type { ReportState } from '../options';
import { parseNumber } from './coordinates';
import { termsFor, vocabulary } from './vocabulary';

// prettier-ignore
const TYPE_WORDS: Record<DefectType, string[]> = {
  pothole: ['pothole*', 'pot hole*', 'bache*', 'socavón', 'buca', 'buche', 'вибоїн*', 'яма', 'ями', 'λακκούβ*', 'λακούβ*'],
  crack: ['crack*', 'grieta*', 'fisura*', 'crepa', 'crepe', 'fessur*', 'тріщин*', 'ρωγμ*', 'ρηγμάτωσ*'],
  rutting: ['rut', 'ruts', 'rodera*', 'ormai*', 'колійність', 'τροχοαυλάκωσ*'],
  marking_wear: ['marking*', 'striping', 'marcas viales', 'señalización horizontal', 'segnaletica orizzontale', 'розмітк*', 'διαγράμμισ*'],
  sign_damage: ['sign', 'signs', 'signage', 'señal*', 'segnal', 'segnale', 'segnali', 'segnaletica', 'cartell*', 'знак*', 'πινακίδ*'],
  other: [],
};
const namedType = vocabulary(
  DEFECT_TYPES.map(
    (type) => [type, [type, ...termsFor((terms) => terms.defectType[type])]] as const,
  ),
  { whole: true },
);
const mentionedType = vocabulary(
  (['pothole', 'crack', 'rutting', 'marking_wear', 'sign_damage'] as const).map(
    (type) => [type, [type, ...TYPE_WORDS[type]]] as const,
  ),
);

export function defectTypeOf(text: string): DefectType | undefined {
  return namedType(text) ?? mentionedType(text);
}

// prettier-ignore
const SEVERITY_WORDS = {
  1: ['very low'],
  2: ['baja', 'bajo', 'bassa', 'basso', 'низьк*', 'χαμηλ*'],
  3: ['medium', 'media', 'medio', 'середн*', 'μεσαί*', 'μέτρι*'],
  4: ['high', 'major', 'alta', 'alto', 'висок*', 'υψηλ*'],
  5: ['very high', 'urgent'],
};
const namedSeverity = vocabulary(
  SEVERITIES.map(
    (level) =>
      [level, [...termsFor((terms) => terms.severity[level]), ...SEVERITY_WORDS[level]]] as const,
  ),
  { whole: true },
);

export function severityOf(text: string): number | undefined {
  const number = parseNumber(text);
  return number === undefined ? namedSeverity(text) : SEVERITIES.find((level) => level === number);
}

// prettier-ignore
export const flagOf = vocabulary([
  [true, ['true', 't', 'yes', 'y', 'x', '1', 'sí', 'verdadero', 'vero', 'так', 'істина', 'ναι', 'αληθές']],
  [false, ['false', 'f', 'no', 'n', '0', 'falso', 'ні', 'хибність', 'όχι', 'ψευδές']],
], { whole: true });

/** In order of precedence: "Open - Dup" is a duplicate, and "not fixed" is open. */
// prettier-ignore
const statedStateOf = vocabulary<ReportState>([
  ['open', ['not closed', 'not fixed', 'not repaired', 'not resolved', 'not complete*', 'not done', 'not finished', 'not filled', 'not patched', 'not yet', 'awaiting', 'no atendid*', 'to be', 'partially', 'no resuelt*', 'no reparad*', 'non risolt*', 'non riparat*', 'не', 'δεν', 'μη']],
  ['duplicate', ['dup', 'dupe', 'duplica*', 'дубл*', 'διπλότυπ*', 'διπλοεγγραφ*']],
  ['dismissed', ['reject*', 'cancel*', 'invalid', 'void', 'withdrawn', 'rechazad*', 'anulad*', 'annullat*', 'respint*', 'rifiutat*', 'відхилен*', 'скасован*', 'απορρίφθηκε', 'απορριφθ*', 'ακυρ*', ...termsFor((terms) => terms.defectStatus.rejected)]],
  ['closed', ['closed', 'complete', 'completed', 'resolved', 'fixed', 'repaired', 'patched', 'done', 'finished', 'filled', 'atendid*', 'solucionad*', 'terminad*', 'conclu*', 'cerrad*', 'resuelt*', 'reparad*', 'finalizad*', 'completad*', 'chius*', 'risolt*', 'riparat*', 'completat*', 'закрит*', 'виконан*', 'усунен*', 'усунут*', 'вирішен*', 'κλειστ*', 'έκλεισε', 'ολοκληρώθηκε', 'ολοκληρωμέν*', 'επιλύθηκε', 'αποκαταστάθηκε', ...termsFor((terms) => terms.defectStatus.resolved)]],
  ['open', ['open*', 'reopened', 'new', 'in progress', 'assigned', 'reported', 'unresolved', 'outstanding', 'incomplete', 'abiert*', 'en curso', 'apert*', 'in corso', 'in lavorazione', 'відкрит*', 'нова', 'новий', 'ανοικτ*', 'ανοιχτ*', 'εκκρεμ*', 'σε εξέλιξη', ...termsFor((terms) => terms.defectStatus.pending), ...termsFor((terms) => terms.defectStatus.validated)]],
]);

// prettier-ignore
const namesStage = vocabulary([[true, [
  'active', 'received', 'submitted', 'logged', 'acknowledged', 'accepted', 'scheduled', 'planned', 'dispatched', 'started',
  'ongoing', 'on hold', 'overdue', 'review', 'investigat*', 'inspect*', 'en proceso', 'nuev*', 'nuov*', 'в роботі',
]]]);

/** "Inspected" is open, unless the report has a closing date. */
export function isStageOfWork(text: string): boolean {
  return !statedStateOf(text) && namesStage(text) === true;
}

export function reportStateOf(text: string): ReportState | undefined {
  return statedStateOf(text) ?? (namesStage(text) ? 'open' : undefined);
}
