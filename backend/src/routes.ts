import { sql } from 'kysely';

import { accountRoutes } from './modules/account/account.routes';
import { assistantRoutes } from './modules/assistant/assistant.routes';
import { signInRoutes } from './modules/auth/auth.routes';
import { blockRoutes } from './modules/blocks/blocks.routes';
import { castRoutes } from './modules/casts/casts.routes';
import { catalogRoutes } from './modules/catalog/catalog.routes';
import { chatRoutes } from './modules/chat/chat.routes';
import { communityRoutes } from './modules/communities/communities.routes';
import { connectionRoutes } from './modules/connections/connections.routes';
import { discoverRoutes } from './modules/discover/discover.routes';
import { noticeRoutes } from './modules/notices/notices.routes';
import { photoRoutes } from './modules/photos/photos.routes';
import { placeRoutes } from './modules/places/places.routes';
import { planRoutes } from './modules/plans/plans.routes';
import { profileRoutes } from './modules/profiles/profiles.routes';
import { readingRoutes } from './modules/readings/readings.routes';
import { staffRoutes } from './modules/staff/staff.routes';
import { verificationRoutes } from './modules/verification/verification.routes';
import { supportRoutes } from './modules/support/support.routes';
import { reportRoutes } from './modules/reports/reports.routes';
import { togetherRoutes } from './modules/together/together.routes';
import { travelRoutes } from './modules/travel/travel.routes';
import { route, type Route } from './shared/http/route';
import { Refusal } from './shared/refusal';

const health = route('GET /health', { access: 'anyone' }, async ({ ctx }) => {
  await sql`select 1`.execute(ctx.db).catch(() => {
    throw new Refusal(503, 'not_ready', "The database can't be reached.");
  });
  return { status: 'ok' };
});

export const ROUTES: Route[] = [
  health,
  ...signInRoutes,
  ...accountRoutes,
  ...supportRoutes,
  ...staffRoutes,
  ...catalogRoutes,
  ...placeRoutes,
  ...profileRoutes,
  ...photoRoutes,
  ...verificationRoutes,
  ...noticeRoutes,
  ...discoverRoutes,
  ...connectionRoutes,
  ...blockRoutes,
  ...reportRoutes,
  ...planRoutes,
  ...chatRoutes,
  ...castRoutes,
  ...assistantRoutes,
  ...communityRoutes,
  ...readingRoutes,
  ...travelRoutes,
  ...togetherRoutes,
];
