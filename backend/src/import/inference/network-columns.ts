import type { Field } from '../column-names';
import { spacedName, wordsOf, type Column } from '../columns';
import type { Reading } from '../reading';
import { knownAssetTypeOf, mentionsStreet, wholeRoadClassOf } from '../values/network-words';
import { isDate } from './date-columns';
import { soleReading } from './questions';

const NAME_WORD = /name|\bnm\b|\bnaam|nimi|\bnom(e|bre)?\b|denomina|назв|ονομα/;
/** The names of people and of areas, and the streets at a stretch's ends. */
const ANOTHERS_NAME =
  /\b(from|to|cross|by|alt|old)|user|owner|editor|creator|inspector|contractor|city|town|county|ward|district|parish|municip|region|country|layer|file|folder/;

function isWords(text: string): boolean {
  return /\p{L}{3}/u.test(text) && !/^[[{]|^https?:|^\S*\d\S*$/.test(text) && !isDate(text);
}

/** For roads, values that read as streets; then columns called a name; then the one column of proper nouns. */
export function inferName(reading: Reading, of: 'road' | 'asset'): Column | undefined {
  const { finder } = reading;
  return finder.infer('name', (unused) => {
    const nameOf = (column: Column): string => wordsOf(spacedName(column)).join(' ');
    const texts = unused.filter(
      (column) =>
        finder.shareOf(column, isWords) >= 0.6 &&
        finder.shareOf(column, wholeRoadClassOf) < 0.5 &&
        !ANOTHERS_NAME.test(nameOf(column)),
    );
    const called = texts.filter((column) => NAME_WORD.test(nameOf(column)));
    const streets = texts.filter(
      (column) => of === 'road' && finder.shareOf(column, mentionsStreet) >= 0.3,
    );
    const likeliest = [streets.filter((column) => called.includes(column)), streets, called].find(
      (columns) => columns.length > 0,
    );
    if (likeliest) return soleReading(reading, 'name', likeliest, `each ${of}'s name`);
    const varied = texts.filter((column) => {
      const values = finder.sample(column);
      const isVaried = new Set(values).size > Math.max(1, values.length / 3);
      return isVaried && finder.shareOf(column, (text) => /^\p{Lu}.{0,60}$/u.test(text)) >= 0.8;
    });
    // An inventory has many such columns, and a nameless asset still shows them all.
    if (of === 'asset' && varied.length > 1) return undefined;
    return soleReading(reading, 'name', varied, `each ${of}'s name`);
  });
}

function inferFromWords(
  reading: Reading,
  field: Field,
  what: string,
  meaningOf: (text: string) => string | undefined,
): Column | undefined {
  const { finder } = reading;
  return finder.infer(field, (unused) => {
    const candidates = unused.filter((column) => finder.shareOf(column, meaningOf) >= 0.5);
    return soleReading(reading, field, candidates, what, meaningOf);
  });
}

export function inferRoadClass(reading: Reading): Column | undefined {
  return inferFromWords(reading, 'class', 'the class of road', (text) =>
    // A column of "Street", "Road" and "Avenue" holds the ends of names.
    /^(street|road)$/i.test(text) ? undefined : wholeRoadClassOf(text),
  );
}

export function inferAssetType(reading: Reading): Column | undefined {
  return inferFromWords(reading, 'type', 'the type of asset', knownAssetTypeOf);
}
