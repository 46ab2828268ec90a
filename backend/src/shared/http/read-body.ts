import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';
import multer from 'multer';

import { UPLOAD_LIMITS } from '../../../../contract/limits';
import { invalid, Refusal } from '../refusal';

const JSON_KILOBYTES = 64;

const parseJson = promisify(express.json({ limit: `${JSON_KILOBYTES}kb` }));
const parseUpload = promisify(
  multer({ limits: { fileSize: UPLOAD_LIMITS.megabytes * 1024 * 1024, files: 1, fields: 5, fieldSize: 1024 } }).single(
    'file',
  ),
);

export async function readJson(req: Request, res: Response): Promise<void> {
  await parseJson(req, res).catch((error: { status?: number }) => {
    if (error.status === 413) throw new Refusal(413, 'too_large', `The request is larger than ${JSON_KILOBYTES} KB.`);
    throw new Refusal(422, 'malformed_json', 'The request body is not valid JSON.');
  });
  if (req.body === undefined && Number(req.headers['content-length']) > 0) {
    throw new Refusal(422, 'malformed_json', 'Send the body as JSON, with Content-Type: application/json.');
  }
}

export async function readUpload(req: Request, res: Response): Promise<Buffer> {
  const noFile = (): Refusal => invalid('file', 'Send one photo as multipart form data, in the field "file".');
  await parseUpload(req, res).catch((error: { code?: string }) => {
    if (error.code !== 'LIMIT_FILE_SIZE') throw noFile();
    throw new Refusal(413, 'too_large', `The photo is larger than ${UPLOAD_LIMITS.megabytes} MB.`);
  });
  if (!req.file) throw noFile();
  return req.file.buffer;
}
