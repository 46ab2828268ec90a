import { pageQuery } from '../../../../contract/fields';
import { newPlanBody } from '../../../../contract/plans';
import { togetherRequestBody } from '../../../../contract/together';
import { route, type Route } from '../../shared/http/route';
import { DAY_SECONDS, type RateRule } from '../../shared/rate-limits';
import { NEW_PLANS } from '../plans/plans.routes';
import { answerProposal, listPlansForTwo, proposePlan } from './plans-for-two.service';
import { askForTogether, listCandidates, moveTogether, showTogether, TOGETHER_MOVES } from './together.service';

const REQUESTS: RateRule = {
  name: 'together-requests',
  most: 10,
  seconds: DAY_SECONDS,
  message: 'That is a lot of Together requests for one day. Try again tomorrow.',
};

export const togetherRoutes: Route[] = [
  route('GET /together', { access: 'active' }, ({ ctx, viewer }) => showTogether(ctx, viewer.id)),
  route('GET /together/candidates', { access: 'active', query: pageQuery }, ({ ctx, viewer, query }) =>
    listCandidates(ctx, viewer.id, query.cursor),
  ),
  route('POST /together', { access: 'member', body: togetherRequestBody, rate: REQUESTS }, ({ ctx, viewer, body }) =>
    askForTogether(ctx, viewer.id, body.user_id),
  ),
  ...Object.entries(TOGETHER_MOVES).map(([verb, move]) =>
    route(`POST /together/:id/${verb}`, { access: 'active' }, ({ ctx, viewer, params }) =>
      moveTogether(ctx, viewer.id, params.id, move),
    ),
  ),
  route('GET /together/:id/plans', { access: 'active', query: pageQuery }, ({ ctx, viewer, params, query }) =>
    listPlansForTwo(ctx, viewer.id, params.id, query.cursor),
  ),
  route(
    'POST /together/:id/plans',
    { access: 'member', body: newPlanBody, rate: NEW_PLANS },
    ({ ctx, viewer, params, body }) => proposePlan(ctx, viewer.id, params.id, body),
  ),
  ...['accept', 'decline'].map((verb) =>
    route(`POST /plans/:id/${verb}`, { access: 'member' }, ({ ctx, viewer, params }) =>
      answerProposal(ctx, viewer.id, params.id, verb === 'accept'),
    ),
  ),
];
