/** Such as "D-1042". The letter tells it from an order's "#1042" over the radio. */
export function defectNumberText(number: number | null | undefined): string | undefined {
  return number ? `D-${number}` : undefined;
}

/** The number in "1042", "#1042", "d1042" or "D-1042". */
export function defectNumberIn(text: string): number | null {
  const digits = /^(?:#|d[- ]?)?(\d{1,9})$/i.exec(text.trim())?.[1];
  return digits === undefined ? null : Number(digits);
}
