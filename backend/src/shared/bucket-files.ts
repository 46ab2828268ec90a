import { S3 } from '@aws-sdk/client-s3';

import { StartupError, type BucketSettings } from '../config/settings';
import type { FileStore } from './files';

/** A private bucket in any S3-compatible store, which several nodes can share. */
export async function bucketFileStore({ bucket: Bucket, ...connection }: BucketSettings): Promise<FileStore> {
  const s3 = new S3({
    ...connection,
    // Self-hosted stores seldom have a host name for each bucket, or the newer checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 3000, socketTimeout: 10_000 },
  });
  await s3
    .headBucket({ Bucket })
    .catch((error: NodeJS.ErrnoException & { $metadata?: { httpStatusCode?: number } }) => {
      throw new StartupError(
        `S3_BUCKET ${Bucket} can't be opened at S3_ENDPOINT (${error.$metadata?.httpStatusCode ?? error.code}).`,
      );
    });

  return {
    write: async (Key, Body) => void (await s3.putObject({ Bucket, Key, Body })),
    read: async (Key) => Buffer.from(await (await s3.getObject({ Bucket, Key })).Body!.transformToByteArray()),
    remove: async (Key) => void (await s3.deleteObject({ Bucket, Key })),
  };
}
