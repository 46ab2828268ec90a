import type { Request, Response } from 'express';
import type { z } from 'zod';

import type { Viewer } from '../../modules/auth/viewer';
import type { Context } from '../context';
import type { RateRule } from '../rate-limits';

/**
 * Who may call a route:
 * - `anyone`: no token
 * - `account`: any token, even a suspended member's
 * - `active`: an account in good standing, whose profile may be unfinished
 * - `member`: the same, with a complete profile
 * - `staff`: an address in STAFF_EMAILS
 */
export type Access = 'anyone' | 'account' | 'active' | 'member' | 'staff';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type Signature = `${Method} /${string}`;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

interface Rules {
  access: Access;
  body?: z.ZodType;
  query?: z.ZodType;
  /** Multipart with the field `file`. Its other fields are the body. */
  upload?: true;
  /** Counted for each member, after the input has passed. */
  rate?: RateRule;
}

interface Call<Line extends Signature, Given extends Rules> {
  ctx: Context;
  viewer: Given['access'] extends 'anyone' ? undefined : Viewer;
  /** Every path parameter is a UUID: anything else is a 404 before the handler runs. */
  params: Record<ParamNames<Line>, string>;
  body: z.output<Given['body']>;
  query: z.output<Given['query']>;
  /** The path of the upload, which is deleted when the handler ends. */
  file: Given['upload'] extends true ? string : undefined;
  req: Request;
  res: Response;
}

export interface Route extends Rules {
  method: Method;
  path: string;
  /** Its result is sent as `data`, or as a list when it is a `Listing`, unless it has answered through `res`. */
  handle(call: Record<keyof Call<Signature, Rules>, unknown>): unknown;
}

export function route<Line extends Signature, const Given extends Rules>(
  signature: Line,
  rules: Given,
  handle: (call: Call<Line, Given>) => unknown,
): Route {
  const [method, path] = signature.split(' ') as [Method, string];
  return { ...rules, method, path, handle: handle as Route['handle'] };
}
