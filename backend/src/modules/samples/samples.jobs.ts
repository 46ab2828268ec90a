import { recurringJob, type JobHandler } from '../../shared/jobs/job';
import { renewSamplePlans } from './samples.service';

export const sampleJobs: JobHandler[] = [recurringJob('renew-sample-plans', '5 * * * *', renewSamplePlans)];
