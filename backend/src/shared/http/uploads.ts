import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Transform, type Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { Mutex } from 'async-mutex';
import type { Request, Response } from 'express';
import type { Logger } from 'pino';
import multer from 'multer';

import { UPLOAD_LIMITS } from '../../../../contract/limits';
import { invalid, Refusal } from '../refusal';

// Longer than any request lasts.
const ABANDONED_AFTER_MS = 15 * 60_000;

const MOST_BYTES_IN_LINE = 1024 * 1024;

export interface Uploads {
  /** Gives `use` the path of the uploaded file, and deletes the file afterwards. */
  withFile<Result>(req: Request, res: Response, use: (path: string) => Promise<Result>): Promise<Result>;
  /** Waits until the uploads in hand have ended, and so left no file. */
  stop(): Promise<void>;
}

const nextChunk = new Mutex();

/** All uploads together get one chunk a millisecond, about 50 MB a second, so that parsing them never stalls chat. */
function feedSlowly(req: Request, parser: Writable): void {
  const paced = new Transform({
    transform: (chunk, _, done) => void nextChunk.runExclusive(() => sleep(1)).then(() => done(null, chunk)),
  });
  req.pipe(paced).pipe(parser);
  // Once multer has refused an upload, it drains the rest with no regard for us, and it would pile up here.
  req.on('data', () => paced.writableLength > MOST_BYTES_IN_LINE && req.unpipe(paced));
}

async function removeAbandoned(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    const facts = await stat(path).catch(() => undefined);
    if (facts && facts.mtimeMs < Date.now() - ABANDONED_AFTER_MS) await rm(path, { force: true });
  }
}

/** Uploads wait on disk, so that memory doesn't grow with their number. What a crash left there is swept away. */
export async function openUploads(dataDir: string, log: Logger): Promise<Uploads> {
  const folder = join(dataDir, 'incoming');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await removeAbandoned(folder);
  const sweeper = setInterval(
    () => removeAbandoned(folder).catch((err) => log.error({ err }, 'uploads not swept')),
    ABANDONED_AFTER_MS,
  );

  const limits = { fileSize: UPLOAD_LIMITS.megabytes * 1024 * 1024, files: 1, fields: 5, fieldSize: 1024 };
  const options = { dest: folder, limits, streamHandler: feedSlowly };
  const parse = promisify(multer(options).single('file'));
  const noFile = (): Refusal => invalid('file', 'Send one photo as multipart form data, in the field "file".');

  const inHand = new Set<Promise<unknown>>();

  const receive: Uploads['withFile'] = async (req, res, use) => {
    await parse(req, res).catch((error: NodeJS.ErrnoException) => {
      // Our own disk failing is no fault of the file.
      if (error.syscall === 'open' || error.syscall === 'write') throw error;
      if (error.code !== 'LIMIT_FILE_SIZE') throw noFile();
      throw new Refusal(413, 'too_large', `The photo is larger than ${UPLOAD_LIMITS.megabytes} MB.`);
    });
    if (!req.file) throw noFile();
    const { path } = req.file;
    return use(path).finally(() => rm(path, { force: true }));
  };

  return {
    withFile(req, res, use) {
      const upload = receive(req, res, use);
      inHand.add(upload);
      return upload.finally(() => inHand.delete(upload));
    },
    async stop() {
      clearInterval(sweeper);
      await Promise.allSettled(inHand);
    },
  };
}
