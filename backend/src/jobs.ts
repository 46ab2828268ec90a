import { photoJobs } from './modules/photos/photos.jobs';
import { readingJobs } from './modules/readings/readings.jobs';
import type { JobHandler } from './shared/jobs/job';
import { upkeepJobs } from './shared/upkeep.jobs';

export const JOBS: JobHandler[] = [...upkeepJobs, ...photoJobs, ...readingJobs];
