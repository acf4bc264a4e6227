import type { Language, ReportStatus, ReportTemplate } from '@road-inspect/domain';

export interface ReportRow {
  id: string;
  orgId: string;
  template: ReportTemplate;
  periodFrom: string;
  periodTo: string;
  language: Language;
  status: ReportStatus;
  fileKey: string | null;
  requestedBy: string;
  requestHash: string;
  createdAt: number;
  /** How often a server has started on it since it was queued. */
  attempts: number;
  /** Until when a server's claim on it holds. After that, any server may take it. */
  claimedUntil: number;
}

export interface ReportTables {
  reports: ReportRow;
}
