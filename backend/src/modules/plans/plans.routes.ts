import { joinRequestBody, newPlanBody, ownPlansQuery, planChangeBody } from '../../../../contract/plans';
import { readingOptInBody } from '../../../../contract/readings';
import { route, type Route } from '../../shared/http/route';
import { DAY_SECONDS, type RateRule } from '../../shared/rate-limits';
import { cancelPlan, changePlan, listOwnPlans, publishPlan, showPlan } from './plans.service';
import { askToJoin, moveRequest, REQUEST_MOVES, setReadingOptIn } from './requests.service';

export const NEW_PLANS: RateRule = {
  name: 'new-plans',
  most: 100,
  seconds: DAY_SECONDS,
  message: 'That is a lot of plans for one day. Try again tomorrow.',
};
const PLAN_CHANGES: RateRule = {
  name: 'plan-changes',
  most: 200,
  seconds: DAY_SECONDS,
  message: 'That is a lot of changes for one day. Try again tomorrow.',
};
const JOIN_REQUESTS: RateRule = {
  name: 'join-requests',
  most: 100,
  seconds: DAY_SECONDS,
  message: 'That is a lot of requests for one day. Try again tomorrow.',
};

export const planRoutes: Route[] = [
  route('GET /me/plans', { access: 'active', query: ownPlansQuery }, ({ ctx, viewer, query }) =>
    listOwnPlans(ctx, viewer.id, query.when === 'upcoming', query.cursor),
  ),
  route('POST /plans', { access: 'member', body: newPlanBody, rate: NEW_PLANS }, ({ ctx, viewer, body }) =>
    publishPlan(ctx, viewer.id, body),
  ),
  route('GET /plans/:id', { access: 'active' }, ({ ctx, viewer, params }) => showPlan(ctx, viewer.id, params.id)),
  route(
    'PATCH /plans/:id',
    { access: 'member', body: planChangeBody, rate: PLAN_CHANGES },
    ({ ctx, viewer, params, body }) => changePlan(ctx, viewer.id, params.id, body),
  ),
  route('POST /plans/:id/cancel', { access: 'active' }, ({ ctx, viewer, params }) =>
    cancelPlan(ctx, viewer.id, params.id),
  ),
  route(
    'POST /plans/:id/requests',
    { access: 'member', body: joinRequestBody, rate: JOIN_REQUESTS },
    ({ ctx, viewer, params, body }) => askToJoin(ctx, viewer.id, params.id, body.message),
  ),
  ...Object.entries(REQUEST_MOVES).map(([verb, move]) =>
    route(`POST /requests/:id/${verb}`, { access: 'active' }, ({ ctx, viewer, params }) =>
      moveRequest(ctx, viewer.id, params.id, move),
    ),
  ),
  route(
    'PUT /plans/:id/reading-opt-in',
    { access: 'member', body: readingOptInBody },
    ({ ctx, viewer, params, body }) => setReadingOptIn(ctx, viewer.id, params.id, body.opt_in),
  ),
];
