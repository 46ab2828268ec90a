import { accountJobs } from './modules/account/account.jobs';
import { castJobs } from './modules/casts/casts.jobs';
import { noticeJobs } from './modules/notices/notices.jobs';
import { photoJobs } from './modules/photos/photos.jobs';
import { readingJobs } from './modules/readings/readings.jobs';
import { sampleJobs } from './modules/samples/samples.jobs';
import type { JobHandler } from './shared/jobs/job';
import { upkeepJobs } from './shared/upkeep.jobs';

export const JOBS: JobHandler[] = [
  // A line for each module.
  ...upkeepJobs,
  ...accountJobs,
  ...castJobs,
  ...noticeJobs,
  ...photoJobs,
  ...readingJobs,
  ...sampleJobs,
];
