import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';

import { Refusal } from '../refusal';

const JSON_KILOBYTES = 64;

const parseJson = promisify(express.json({ limit: `${JSON_KILOBYTES}kb` }));

export async function readJson(req: Request, res: Response): Promise<void> {
  await parseJson(req, res).catch((error: { status?: number }) => {
    if (error.status === 413) throw new Refusal(413, 'too_large', `The request is larger than ${JSON_KILOBYTES} KB.`);
    throw new Refusal(422, 'malformed_json', 'The request body is not valid JSON.');
  });
  if (req.body === undefined && Number(req.headers['content-length']) > 0) {
    throw new Refusal(422, 'malformed_json', 'Send the body as JSON, with Content-Type: application/json.');
  }
}
