import { recurringJob, type JobHandler } from '../../shared/jobs/job';
import { purgeDeletedAccounts } from './deletion.service';

export const accountJobs: JobHandler[] = [recurringJob('purge-deleted-accounts', '47 * * * *', purgeDeletedAccounts)];
