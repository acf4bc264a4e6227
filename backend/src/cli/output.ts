/** Text from users and files may hold line breaks and terminal escapes. */
export function oneLine(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

/** Results go to standard output, and everything else to standard error. */
export function printResult(
  { json }: { json?: boolean },
  result: object,
  ...lines: string[]
): void {
  console.log(json ? JSON.stringify(result) : lines.map(oneLine).join('\n'));
}

export function printList(options: { json?: boolean }, rows: object[]): void {
  const headings = Object.keys(rows[0] ?? {}).map((key) =>
    key.replace(/[A-Z]/g, ' $&').toUpperCase(),
  );
  const table = [
    headings,
    ...rows.map((row) => Object.values(row).map((value) => String(value ?? '-'))),
  ];
  const widths = headings.map((_heading, column) =>
    table.reduce((widest, cells) => Math.max(widest, cells[column]?.length ?? 0), 0),
  );
  const lines = table.map((cells) =>
    cells
      .map((cell, column) => cell.padEnd(widths[column] ?? 0))
      .join('  ')
      .trimEnd(),
  );
  printResult(options, rows, ...(rows.length > 0 ? lines : ['None yet.']));
}

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}
