import { handleJob, recurringJob, type JobHandler } from '../../shared/jobs/job';
import { findQueuedBefore, markFailed } from './writing.queries';
import { WRITE_READING, writeReading } from './writing.service';

const LONGEST_WAIT_MS = 60_000;

export const readingJobs: JobHandler[] = [
  handleJob(WRITE_READING, {
    run: (ctx, { id }) => writeReading(ctx, id),
    giveUp: (ctx, { id }) => markFailed(ctx.db, id),
  }),

  // A job that a crash cut off stays "active" for a quarter of an hour, which no reader should have to wait out.
  recurringJob('resume-readings', '* * * * *', async (ctx) => {
    const overdue = new Date(Math.max(ctx.startedAt.getTime(), Date.now() - LONGEST_WAIT_MS));
    await ctx.jobs.add(ctx, WRITE_READING, await findQueuedBefore(ctx.db, overdue));
  }),
];
