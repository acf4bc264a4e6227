import { deleteMany } from '../../adapters/database/change-many';
import type { Queries } from '../../adapters/database/database';
import { insertMany } from '../../adapters/database/insert-many';
import type { Tables } from '../../adapters/database/tables';
import type { DefectRow } from '../../adapters/database/tables/defects';

type Worded = Pick<DefectRow, 'orgId' | 'number' | 'searchWords'>;

function entriesOf({ orgId, number, searchWords }: Worded): Tables['defectWords'][] {
  return (searchWords?.match(/\S+/g) ?? []).map((word) => ({ orgId, word, number }));
}

/** Updates the index of words for one organization's defects that were `before` and are now `after`. */
export async function updateSearchWords(
  db: Queries,
  before: readonly Worded[],
  after: readonly Worded[],
): Promise<void> {
  const differingFrom = (others: readonly Worded[]): ((row: Worded) => boolean) => {
    const words = new Map(others.map(({ number, searchWords }) => [number, searchWords]));
    return ({ number, searchWords }) => words.get(number) !== searchWords;
  };
  await deleteMany(db, 'defectWords', before.filter(differingFrom(after)).flatMap(entriesOf));
  await insertMany(db, 'defectWords', after.filter(differingFrom(before)).flatMap(entriesOf));
}
