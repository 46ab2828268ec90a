import { codeCheckBody, codeRequestBody, type CodeRequested } from '../../../../contract/auth';
import { route, type Route } from '../../shared/http/route';
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS, type RateRule } from '../../shared/rate-limits';
import { endSession, mailSignInCode, signInWithCode } from './auth.service';
import { mayUseStandIn, STAND_IN_CODE } from './stand-in';

const CODES_IN_A_ROW: RateRule = {
  name: 'codes-in-a-row',
  most: 5,
  seconds: 10 * MINUTE_SECONDS,
  message: 'Too many codes were sent to this address. Try again in 10 minutes.',
};

const CODES_A_DAY: RateRule = {
  name: 'codes-a-day',
  most: 20,
  seconds: DAY_SECONDS,
  message: 'Too many codes were sent to this address today. Try again tomorrow.',
};

const CODES_FROM_ONE_NETWORK: RateRule = {
  name: 'codes-from-network',
  most: 100,
  seconds: HOUR_SECONDS,
  message: 'Too many codes were asked for from this network. Try again in an hour.',
};

export const signInRoutes: Route[] = [
  route(
    'POST /auth/otp/request',
    { access: 'anyone', body: codeRequestBody },
    async ({ ctx, body, req }): Promise<CodeRequested> => {
      const standIn = mayUseStandIn(ctx.settings, req);
      if (ctx.settings.production) await ctx.limiter.spend(CODES_FROM_ONE_NETWORK, req.ip ?? '');
      if (!standIn) for (const rule of [CODES_IN_A_ROW, CODES_A_DAY]) await ctx.limiter.spend(rule, body.email);
      await mailSignInCode(ctx, body.email);
      return { stand_in_code: standIn ? STAND_IN_CODE : null };
    },
  ),

  route('POST /auth/otp/verify', { access: 'anyone', body: codeCheckBody }, ({ ctx, body, req }) =>
    signInWithCode(ctx, body, body.code === STAND_IN_CODE && mayUseStandIn(ctx.settings, req)),
  ),

  route('POST /auth/sign-out', { access: 'account' }, ({ ctx, viewer }) => endSession(ctx, viewer)),
];
