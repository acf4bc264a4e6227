import { z } from 'zod';
import { languageSchema } from './accounts';
import type { EndpointTable } from './endpoint';
import {
  byIdSchema,
  dateSchema,
  idSchema,
  pageOf,
  pageQuerySchema,
  timestampSchema,
} from './fields';

export const REPORT_TEMPLATES = ['defects_summary', 'work_order_status'] as const;
export type ReportTemplate = (typeof REPORT_TEMPLATES)[number];

const REPORT_STATUSES = ['queued', 'ready', 'failed'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const PERIOD_YEARS = { first: 1900, last: 2999 } as const;
export const PERIOD_BACKWARDS = 'The period may not end before it starts';

const periodDateSchema = dateSchema.refine(
  (date) => date >= `${PERIOD_YEARS.first}` && date <= `${PERIOD_YEARS.last}-12-31`,
  `Must lie between the years ${PERIOD_YEARS.first} and ${PERIOD_YEARS.last}`,
);

const reportSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  template: z.enum(REPORT_TEMPLATES),
  /** Both dates are inclusive, in the organization's time zone. */
  periodFrom: dateSchema,
  periodTo: dateSchema,
  language: languageSchema,
  status: z.enum(REPORT_STATUSES),
  fileKey: z.string().nullable(),
  /** Signed and relative to the server's address. */
  fileUrl: z.string().nullable(),
  requestedBy: idSchema,
  requestedByName: z.string(),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const newReportSchema = z
  .object({
    id: idSchema,
    template: z.enum(REPORT_TEMPLATES),
    periodFrom: periodDateSchema,
    periodTo: periodDateSchema,
    /** When absent: the language saved to the account, or else English. */
    language: languageSchema.optional(),
  })
  .refine(({ periodFrom, periodTo }) => periodFrom <= periodTo, {
    path: ['periodTo'],
    message: PERIOD_BACKWARDS,
  });
export type NewReport = z.infer<typeof newReportSchema>;

export const reportEndpoints = {
  listReports: {
    method: 'GET',
    path: '/reports',
    summary: "The organization's reports, newest first",
    access: 'use_reports',
    query: pageQuerySchema,
    response: pageOf(reportSchema),
  },
  createReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Queue a PDF report',
    access: 'use_reports',
    body: newReportSchema,
    response: reportSchema,
  },
  getReport: {
    method: 'GET',
    path: '/reports/:id',
    summary: 'One report, with the URL of its PDF once it is ready',
    access: 'use_reports',
    params: byIdSchema,
    response: reportSchema,
  },
  retryReport: {
    method: 'POST',
    path: '/reports/:id/retry',
    summary: 'Queue a failed report again; any other is returned as it is',
    access: 'use_reports',
    params: byIdSchema,
    response: reportSchema,
  },
} as const satisfies EndpointTable;
