/** Colours for white paper. Every bar also has its label and figure, so a grey print loses nothing. */
export const INK = {
  text: '#0F1826',
  muted: '#566173',
  rule: '#D5DAE2',
  wash: '#F3F5F8',
  accent: '#B8931F',
  bar: '#33486B',
  alarm: '#B3261E',
  severity: { 1: '#6F9FE6', 2: '#3FB5AC', 3: '#E0B92B', 4: '#EE8435', 5: '#DB4550' },
} as const;

export interface Figure {
  label: string;
  value: number;
  colour?: string | undefined;
}

export interface Chart {
  title: string;
  bars: Figure[];
}

export interface Table {
  /** Widths are relative to each other. */
  columns: { title: string; width: number }[];
  rowCount: number;
  /** Made one by one, since formatting thousands of dates at once would hold up requests. */
  rows(): Iterable<string[]>;
}

/** A row of totals with the charts that break them down. */
export interface Summary {
  title?: string;
  totals: Figure[];
  charts: Chart[];
}

/** All that a report says, already in its language. */
export interface ReportSheet {
  language: string;
  organization: string;
  title: string;
  period: string;
  scope: string;
  summaries: Summary[];
  tableNote: string;
  table: Table;
  formatNumber(value: number): string;
  pageLabel(page: number, pages: number): string;
}
