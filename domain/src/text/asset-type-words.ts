import { KNOWN_ASSET_TYPES } from '../contract/network';
import { TERMS } from '../terms';
import { foldForSearch } from './fold';

const WORDS_BY_TYPE = new Map<string, string[]>(
  KNOWN_ASSET_TYPES.map((type) => [
    type,
    Object.values(TERMS).flatMap(({ assetType }) => foldForSearch(assetType[type]).split(' ')),
  ]),
);

/**
 * The asset types with a folded word in their name, in any language. Only the start of a word counts,
 * since a fragment of a name in a language that the user does not read would be a match out of nowhere.
 */
export function assetTypesNamedBy(word: string): string[] {
  return [...WORDS_BY_TYPE]
    .filter(([, words]) => words.some((known) => known.startsWith(word)))
    .map(([type]) => type);
}
