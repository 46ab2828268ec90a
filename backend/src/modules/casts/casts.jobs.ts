import { recurringJob, type JobHandler } from '../../shared/jobs/job';
import { writeMorningCasts } from './casts.service';

// Every zone's 06:00 falls on a quarter of an hour.
export const castJobs: JobHandler[] = [recurringJob('write-morning-casts', '*/15 * * * *', writeMorningCasts)];
