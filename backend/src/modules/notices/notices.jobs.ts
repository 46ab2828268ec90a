import { handleJob, type JobHandler } from '../../shared/jobs/job';
import { MAIL_NOTICE } from './notify';
import { findOwedLetter, markMailed } from './notify.queries';

const FOOTER = `Open Local Plans for the details.

To stop these e-mails, go to Me, Settings, Notifications.
`;

export const noticeJobs: JobHandler[] = [
  handleJob(MAIL_NOTICE, {
    async run(ctx, { id, user_id }) {
      const letter = await findOwedLetter(ctx.db, user_id, id);
      if (!letter) return;
      await ctx.mail.send({ ...letter, text: `${letter.text}\n\n${FOOTER}` });
      await markMailed(ctx.db, user_id, id);
    },
  }),
];
