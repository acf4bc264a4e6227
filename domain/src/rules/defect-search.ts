import type { Defect } from '../contract/defect';
import { defectNumberIn } from '../text/defect-number';
import { foldForSearch } from '../text/fold';

const WORD_LENGTH = 24;
/** The words of a note are indexed together, and PostgreSQL's index entries end at 2,700 bytes. */
const INDEXED_LENGTH = 800;

/** The different words of a text, as a search compares them. */
export function wordsIn(text: string): string[] {
  const words = foldForSearch(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  return [...new Set(words.map((word) => [...word].slice(0, WORD_LENGTH).join('')))];
}

/** What a defect can be found by. Each word has a space on both sides. Null for nothing. */
export function searchWordsOf({
  reference,
  note,
}: Partial<Pick<Defect, 'reference' | 'note'>>): string | null {
  if (!reference && !note) return null;
  const all = ` ${wordsIn(`${reference ?? ''} ${note ?? ''}`).join(' ')} `;
  return all.slice(0, all.lastIndexOf(' ', INDEXED_LENGTH) + 1);
}

export interface DefectSearch {
  number: number | null;
  /** Each must occur in the defect's search words, after a space. A number is a whole word. */
  beginnings: string[];
  /** Null for a number, which would otherwise be lost among the defects of "Route 12". */
  streetName: string | null;
}

/** Null when there is nothing to look for. */
export function defectSearchOf(q = ''): DefectSearch | null {
  const number = defectNumberIn(q);
  // A road may be called D12.
  if (number !== null)
    return {
      number,
      beginnings: wordsIn(q).map((word) => `${word} `),
      streetName: /d/i.test(q) ? q : null,
    };
  return q.trim() === '' ? null : { number, beginnings: wordsIn(q), streetName: q };
}

export function matchesDefectSearch(
  defect: Defect,
  { number, beginnings, streetName }: DefectSearch,
): boolean {
  const words = searchWordsOf(defect) ?? '';
  const name = foldForSearch(defect.roadName ?? '');
  return (
    (number !== null && defect.number === number) ||
    (beginnings.length > 0 && beginnings.every((beginning) => words.includes(` ${beginning}`))) ||
    (streetName !== null &&
      foldForSearch(streetName)
        .split(' ')
        .every((part) => name.includes(part)))
  );
}
