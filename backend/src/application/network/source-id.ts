// A stored external id is the file's own, but for what an import adds to keep it unique: the number
// of a set of ids and two tabs in front, or a tab and more behind. One that an import made up starts with "~".

export function inIdSet(idSet: number, key: string): string {
  return idSet > 1 ? `${idSet}\t\t${key}` : key;
}

/** The id in the file that a road or asset came from, if it had one. */
export function sourceIdOf({ id, externalId }: { id: string; externalId: string }): string | null {
  const [inFile = ''] = externalId.replace(/^\d+\t\t/, '').split('\t');
  return externalId === id || inFile.startsWith('~') ? null : inFile;
}
