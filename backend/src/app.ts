import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { ROUTES } from './routes';
import type { Context } from './shared/context';
import { renderFailure } from './shared/http/render-failure';
import type { Route } from './shared/http/route';
import { serveRoute } from './shared/http/serve-route';
import { webApp } from './shared/http/web-app';
import { missing } from './shared/refusal';

function securityHeaders(production: boolean): RequestHandler {
  return helmet({
    strictTransportSecurity: production,
    contentSecurityPolicy: {
      directives: {
        // Photos are fetched with the token and shown from blobs.
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: production ? [] : null,
      },
    },
  });
}

/** Logs the route's pattern and not the address, which can hold what a member searched for. */
function requestLog(log: Logger): RequestHandler {
  return (req, res, next) => {
    const started = performance.now();
    res.on('finish', () => {
      const ms = Math.round(performance.now() - started);
      log.info({ method: req.method, route: req.route?.path, status: res.statusCode, ms }, 'request');
    });
    next();
  };
}

export function buildHttpApp(ctx: Context): Express {
  const app = express().set('trust proxy', ctx.settings.trustedProxies).set('etag', false);
  app.use(securityHeaders(ctx.settings.production));
  if (ctx.log.isLevelEnabled('info')) app.use(requestLog(ctx.log));

  for (const route of ROUTES) {
    app[route.method.toLowerCase() as Lowercase<Route['method']>](route.path, serveRoute(ctx, route));
  }
  app.get('/', (_req, res) => res.redirect('/app'));
  app.use('/app', webApp());

  app.use((_req, _res, next) => next(missing('address')));
  return app.use(renderFailure(ctx.log));
}
