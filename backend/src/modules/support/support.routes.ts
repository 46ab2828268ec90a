import { pageQuery } from '../../../../contract/fields';
import { newTicketBody, ticketReplyBody } from '../../../../contract/support';
import { TICKET_LIMITS } from '../../../../contract/support-limits';
import { route, type Route } from '../../shared/http/route';
import { DAY_SECONDS, type RateRule } from '../../shared/rate-limits';
import { followUpTicket, listOwnTickets, openTicket, showOwnTicket } from './support.service';

const NEW_TICKETS: RateRule = {
  name: 'new-tickets',
  most: TICKET_LIMITS.ticketsPerDay,
  seconds: DAY_SECONDS,
  message: `You can open ${TICKET_LIMITS.ticketsPerDay} tickets a day. Reply to one of them, or try again tomorrow.`,
};

const TICKET_REPLIES: RateRule = {
  name: 'ticket-replies',
  most: TICKET_LIMITS.repliesPerDay,
  seconds: DAY_SECONDS,
  message: `You can send ${TICKET_LIMITS.repliesPerDay} replies a day. Try again tomorrow.`,
};

export const supportRoutes: Route[] = [
  route(
    'POST /support/tickets',
    { access: 'account', body: newTicketBody, rate: NEW_TICKETS },
    ({ ctx, viewer, body }) => openTicket(ctx, viewer.id, body),
  ),
  route('GET /support/tickets', { access: 'account', query: pageQuery }, ({ ctx, viewer, query }) =>
    listOwnTickets(ctx, viewer.id, query.cursor),
  ),
  route('GET /support/tickets/:id', { access: 'account' }, ({ ctx, viewer, params }) =>
    showOwnTicket(ctx, viewer.id, params.id),
  ),
  route(
    'POST /support/tickets/:id/replies',
    { access: 'account', body: ticketReplyBody, rate: TICKET_REPLIES },
    ({ ctx, viewer, params, body }) => followUpTicket(ctx, viewer.id, params.id, body.body),
  ),
];
