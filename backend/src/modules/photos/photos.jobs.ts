import { handleJob, recurringJob, type JobHandler } from '../../shared/jobs/job';
import { DAY_SECONDS } from '../../shared/rate-limits';
import { findUnusedPhotos } from './photos.queries';
import { discardPhotos, REMOVE_PHOTO_FILES, removePhotoFiles } from './photos.service';

export const photoJobs: JobHandler[] = [
  handleJob(REMOVE_PHOTO_FILES, { run: (ctx, { id }) => removePhotoFiles(ctx, id) }),

  recurringJob('discard-unused-photos', '17 3 * * *', async (ctx) => {
    const dayAgo = new Date(ctx.now().getTime() - DAY_SECONDS * 1000);
    await discardPhotos(ctx, await findUnusedPhotos(ctx.db, dayAgo));
  }),
];
