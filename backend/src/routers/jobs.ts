import type { jobEndpoints } from '@road-inspect/domain';
import { loadJob } from '../application/jobs/job-records';
import { addJobMilestone, createJob, editJob } from '../application/jobs/job-writes';
import type { Handlers } from './handler';

export const jobHandlers: Handlers<typeof jobEndpoints> = {
  createJob: (services, { user }, job) => createJob(services, user, job),
  getJob: (services, { orgId }, { id }) => loadJob(services, orgId, id),
  updateJob: (services, { user }, edit) => editJob(services, user, edit),
  addJobMilestone: (services, { user }, milestone) => addJobMilestone(services, user, milestone),
};
