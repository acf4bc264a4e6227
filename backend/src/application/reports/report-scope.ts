import type { Terms } from '@road-inspect/domain';
import type { ReportSheet } from '../../adapters/pdf/report-sheet';
import type { Services } from '../services';
import type { ReportWords } from './report-words';

/** What a template is given. */
export interface ReportScope {
  services: Services;
  orgId: string;
  timeZone: string;
  /** The period's first instant, and the first one after it. */
  start: number;
  end: number;
  /** The period's last date, or today while it is still running. */
  lastDate: string;
  today: string;
  words: ReportWords;
  terms: Terms;
  /** A YYYY-MM-DD date as the report's language writes it. */
  formatDate(date: string): string;
  /** Lets waiting requests run. Called between short stretches of work. */
  giveWay(): Promise<void>;
}

export interface ReportBody extends Pick<ReportSheet, 'summaries' | 'table'> {
  /** The date whose state the table shows. */
  asOf: string;
  /** How many records the figures cover, which may be more than the table lists. */
  recordCount: number;
}
