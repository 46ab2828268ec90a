import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer, type Server as HttpServer } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

import { Server } from 'socket.io';

import { buildHttpApp } from './app';
import { StartupError, type Settings } from './config/settings';
import { openDatabase } from './database/connection';
import { JOBS } from './jobs';
import { openImageProcess } from './modules/photos/image-process';
import { loadGazetteer } from './modules/places/gazetteer';
import { prepareSampleCity } from './modules/samples/samples.service';
import type { Context } from './shared/context';
import { diskFileStore } from './shared/files';
import { openUploads } from './shared/http/uploads';
import { openJobQueue } from './shared/jobs/queue';
import { openLog } from './shared/log';
import { openMailer } from './shared/mail';
import { oneNodeAtATime } from './shared/one-node-at-a-time';
import { openRateLimiter } from './shared/rate-limits';
import { acceptSockets } from './socket/accept';
import { joinOtherNodes } from './socket/other-nodes';

const SOCKET_MESSAGE_BYTES = 64 * 1024;
const DRAIN_MS = 5000;
// Longer than a proxy's or client's own, so that we never close a connection just as it is being reused.
const KEEP_ALIVE_MS = 65_000;

export interface RunningServer {
  url: string;
  ctx: Context;
  stop(): Promise<void>;
}

async function listen(http: HttpServer, { host, port }: Settings): Promise<string> {
  await once(http.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Can't listen on HOST ${host} and PORT ${port} (${error.code}).`);
  });
  return `http://${isIPv6(host) ? `[${host}]` : host}:${(http.address() as AddressInfo).port}`;
}

export async function startServer(settings: Settings, now = (): Date => new Date()): Promise<RunningServer> {
  const log = openLog(settings.logLevel);
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 }).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`DATA_DIR ${settings.dataDir} can't be made (${error.code}).`);
  });
  const files = settings.s3
    ? await (await import('./shared/bucket-files')).bucketFileStore(settings.s3)
    : diskFileStore(settings.dataDir);
  const { db, asOwner, close } = await openDatabase(settings, log);

  const ctx: Context = {
    settings,
    db,
    asOwner,
    now,
    startedAt: new Date(),
    log,
    jobs: openJobQueue(db, log),
    mail: openMailer(settings),
    files,
    uploads: await openUploads(settings.dataDir, log),
    images: openImageProcess(),
    limiter: openRateLimiter(db, settings.rateLimits),
    places: loadGazetteer(),
    io: new Server({ serveClient: false, maxHttpBufferSize: SOCKET_MESSAGE_BYTES }),
    afterCommit: (effect) => effect(),
  };
  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, buildHttpApp(ctx));
  const leaveOtherNodes = joinOtherNodes(ctx);
  ctx.io.attach(http);
  acceptSockets(ctx);

  async function stop(): Promise<void> {
    const cutOff = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
    await ctx.io.close();
    clearTimeout(cutOff);
    await ctx.jobs.stop();
    ctx.images.stop();
    await ctx.uploads.stop();
    await leaveOtherNodes();
    await close();
  }

  try {
    await oneNodeAtATime(ctx, async () => {
      await ctx.jobs.install(JOBS);
      await prepareSampleCity(ctx);
    });
    await ctx.jobs.work(ctx, JOBS);
    return { url: await listen(http, settings), ctx, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
