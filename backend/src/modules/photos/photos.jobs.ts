import { handleJob, recurringJob, type JobHandler } from '../../shared/jobs/job';
import { DAY_SECONDS } from '../../shared/rate-limits';
import { findUnusedPhotos } from './photos.queries';
import { discardPhotos, REMOVE_PHOTO_FILES, removePhotoFiles, SCREEN_PHOTO } from './photos.service';
import { findUnscreenedBefore, holdPhoto } from './review.queries';
import { screenPhoto } from './review.service';

export const photoJobs: JobHandler[] = [
  handleJob(SCREEN_PHOTO, {
    run: (ctx, { id }) => screenPhoto(ctx, id),
    giveUp: (ctx, { id }) => holdPhoto(ctx.db, id, 'unscreened'),
  }),

  // Takes up photos whose job a crash cut off.
  recurringJob('resume-screening', '47 * * * *', async (ctx) => {
    await ctx.jobs.add(ctx, SCREEN_PHOTO, await findUnscreenedBefore(ctx.db, ctx.startedAt));
  }),

  handleJob(REMOVE_PHOTO_FILES, { run: (ctx, { id }) => removePhotoFiles(ctx, id) }),

  recurringJob('discard-unused-photos', '17 3 * * *', async (ctx) => {
    const dayAgo = new Date(ctx.now().getTime() - DAY_SECONDS * 1000);
    await discardPhotos(ctx, await findUnusedPhotos(ctx.db, dayAgo));
  }),
];
