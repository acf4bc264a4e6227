import type { PendingUpload } from '../outbox/stored-work';

/** The outbox's milestones, order by order. Those of a job's step all keep that step's id in the outbox. */
export function milestonesIn(uploads: readonly PendingUpload[]): PendingUpload<'milestone'>[] {
  return uploads.flatMap((upload) => {
    if (upload.kind === 'milestone') return upload;
    if (upload.kind !== 'job_milestone') return [];
    const { jobId: _jobId, milestones, ...shared } = upload.payload;
    return milestones.map((own) => ({
      ...upload,
      kind: 'milestone' as const,
      payload: { ...shared, ...own },
    }));
  });
}
