// A file's name starts with the id of its record, so it finds its owner even if that cannot be read.

export function photoNameFor(recordId: string, uniquePart: string): string {
  return `${recordId}_${uniquePart}.jpg`;
}

export function recordIdOfPhoto(name: string): string {
  return name.slice(0, name.indexOf('_'));
}
