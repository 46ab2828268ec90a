import type { Request, RequestHandler } from 'express';
import { z } from 'zod';

import { admit } from '../../modules/auth/viewer';
import type { Context } from '../context';
import { Listing } from '../paging';
import { parseInput } from '../parse-input';
import { MINUTE_SECONDS, type RateRule } from '../rate-limits';
import { missing } from '../refusal';
import { readJson } from './read-json';
import type { Route } from './route';

const ALL_CALLS: RateRule = {
  name: 'calls',
  most: 3000,
  seconds: MINUTE_SECONDS,
  message: 'Too many requests. Wait a minute and try again.',
  batch: 100,
};

function idsIn(req: Request): Record<string, string> {
  const ids: Record<string, string> = {};
  for (const [name, value] of Object.entries(req.params)) {
    if (typeof value !== 'string' || !z.regexes.guid.test(value)) throw missing('item');
    ids[name] = value.toLowerCase();
  }
  return ids;
}

/** Checks who is calling before it reads a body, so a stranger can't make the server store an upload. */
export function serveRoute(ctx: Context, route: Route): RequestHandler {
  return async (req, res) => {
    const token = /^bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
    const viewer = route.access === 'anyone' ? undefined : await admit(ctx, token, route.access);
    if (viewer) await ctx.limiter.spend(ALL_CALLS, viewer.id);
    else if (ctx.settings.production) await ctx.limiter.spend(ALL_CALLS, req.ip ?? '');

    const params = idsIn(req);
    const query = route.query && parseInput(route.query, req.query);
    async function handle(file?: string): Promise<unknown> {
      const body = route.body && parseInput(route.body, req.body ?? {});
      if (route.rate && viewer) await ctx.limiter.spend(route.rate, viewer.id);
      res.setHeader('Cache-Control', 'no-store');
      return route.handle({ ctx, viewer, params, query, body, file, req, res });
    }

    if (route.body && !route.upload) await readJson(req, res);
    const result = await (route.upload ? ctx.uploads.withFile(req, res, handle) : handle());
    if (!res.headersSent) res.json(result instanceof Listing ? result : { data: result === undefined ? {} : result });
  };
}
