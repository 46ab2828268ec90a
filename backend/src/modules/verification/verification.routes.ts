import { route, type Route } from '../../shared/http/route';
import { HOUR_SECONDS, type RateRule } from '../../shared/rate-limits';
import { submitSelfie } from './verification.service';

const SELFIES: RateRule = {
  name: 'selfies',
  most: 30,
  seconds: HOUR_SECONDS,
  message: 'That is a lot of selfies. Try again in an hour.',
};

export const verificationRoutes: Route[] = [
  route('POST /verification', { access: 'active', upload: true, rate: SELFIES }, ({ ctx, viewer, file }) =>
    submitSelfie(ctx, viewer.id, file),
  ),
];
