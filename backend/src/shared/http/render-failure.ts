import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import type { Failure } from '../../../../contract/envelope';
import { missing, Refusal } from '../refusal';

/** Anything but a Refusal is our fault, and its own message is not for members. */
export function asRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  // Express throws this for a path with a broken percent escape.
  if (error instanceof URIError) return missing('address');
  log.error({ err: error }, 'request failed');
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
}

export function renderFailure(log: Logger): ErrorRequestHandler {
  return (error, _req, res, next) => {
    if (res.headersSent) return next(error);
    const { status, code, message, details } = asRefusal(error, log);
    res.status(status).json({ error: { code, message, details } } satisfies Failure);
  };
}
