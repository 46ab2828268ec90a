import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { S3 } from '@aws-sdk/client-s3';

import { freePort } from '../../scripts/server-process';
import { eventually } from './scenes';

const Bucket = 'photos';
const credentials = { accessKeyId: 'test', secretAccessKey: 'test-secret' };

/** A real SeaweedFS on loopback, from the program at TEST_WEED_PATH, with one empty bucket. */
export async function startBucket() {
  const folder = await mkdtemp(join(tmpdir(), 'local-plans-bucket-'));
  const identity = {
    name: 'test',
    credentials: [{ accessKey: 'test', secretKey: 'test-secret' }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports: Record<string, number> = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const flag of [`${part}.port`, `${part}.port.grpc`]) ports[flag] = await freePort();
  }
  const flags = {
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.port.iceberg': 0,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 16,
    'volume.max': 20,
    'volume.minFreeSpace': 0,
  };
  const weed = spawn(
    process.env.TEST_WEED_PATH!,
    ['server', ...Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`)],
    { cwd: folder, stdio: 'ignore' },
  );
  const exited = once(weed, 'exit');
  async function stop() {
    weed.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true, force: true });
  }

  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const s3 = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  await eventually(() => s3.createBucket({ Bucket }).catch(() => undefined), 90).catch(async (error) => {
    await stop();
    throw error;
  });
  return {
    variables: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: Bucket,
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    keys: async () => ((await s3.listObjectsV2({ Bucket })).Contents ?? []).map(({ Key }) => Key!),
    stop,
  };
}
