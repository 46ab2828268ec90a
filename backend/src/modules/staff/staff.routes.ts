import { pageQuery } from '../../../../contract/fields';
import { photoFetchQuery } from '../../../../contract/photos';
import { birthDateCorrectionBody, seenBody, staffAnswerBody, suspensionBody } from '../../../../contract/staff';
import { STAFF_QUEUES } from '../../../../contract/staff-limits';
import { route, type Route } from '../../shared/http/route';
import { reviewItem, settleReports, settleTicket } from './decisions.service';
import { countQueues, listQueue, listStaffLog, readQueuedPhoto } from './queues.service';
import { correctBirthDateAsStaff, liftAsStaff, suspendAsStaff, undoLogged } from './standing.service';

const access = 'staff';

export const staffRoutes: Route[] = [
  route('GET /staff/counts', { access }, ({ ctx }) => countQueues(ctx)),

  ...STAFF_QUEUES.map((queue) =>
    route(`GET /staff/${queue}`, { access, query: pageQuery }, ({ ctx, query }) => listQueue(ctx, queue, query.cursor)),
  ),

  route('GET /staff/photos/:id', { access, query: photoFetchQuery }, async ({ ctx, params, query, res }) => {
    const bytes = await readQueuedPhoto(ctx, params.id, query.size);
    res.set('Cache-Control', 'no-store').type('jpeg').send(bytes);
  }),

  ...(['hide', 'dismiss'] as const).map((action) =>
    route(`POST /staff/reports/:id/${action}`, { access, body: seenBody }, ({ ctx, viewer, params, body }) =>
      settleReports(ctx, viewer.id, params.id, action, body.seen),
    ),
  ),

  ...(['texts', 'photos', 'selfies'] as const).flatMap((queue) =>
    (['approve', 'reject'] as const).map((action) =>
      route(`POST /staff/${queue}/:id/${action}`, { access }, ({ ctx, viewer, params }) =>
        reviewItem(ctx, viewer.id, queue, params.id, action),
      ),
    ),
  ),

  route('POST /staff/tickets/:id/answer', { access, body: staffAnswerBody }, ({ ctx, viewer, params, body }) =>
    settleTicket(ctx, viewer.id, params.id, body),
  ),

  route('POST /staff/tickets/:id/close', { access, body: seenBody }, ({ ctx, viewer, params, body }) =>
    settleTicket(ctx, viewer.id, params.id, body),
  ),

  route('POST /staff/members/:id/suspend', { access, body: suspensionBody }, ({ ctx, viewer, params, body }) =>
    suspendAsStaff(ctx, viewer.id, params.id, body.reason),
  ),

  route('POST /staff/members/:id/lift', { access }, ({ ctx, viewer, params }) =>
    liftAsStaff(ctx, viewer.id, params.id),
  ),

  route(
    'PUT /staff/members/:id/birth-date',
    { access, body: birthDateCorrectionBody },
    ({ ctx, viewer, params, body }) => correctBirthDateAsStaff(ctx, viewer.id, params.id, body.birth_date),
  ),

  route('GET /staff/log', { access, query: pageQuery }, ({ ctx, query }) => listStaffLog(ctx, query.cursor)),

  route('POST /staff/log/:id/undo', { access }, ({ ctx, viewer, params }) => undoLogged(ctx, viewer.id, params.id)),
];
