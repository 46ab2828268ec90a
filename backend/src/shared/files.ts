import { mkdirSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Keys are made by the server and are plain file names. */
export interface FileStore {
  write(key: string, bytes: Buffer): Promise<void>;
  read(key: string): Promise<Buffer>;
  remove(key: string): Promise<void>;
}

export function diskFileStore(dataDir: string): FileStore {
  const folder = join(dataDir, 'files');
  mkdirSync(folder, { recursive: true });
  return {
    write: (key, bytes) => writeFile(join(folder, key), bytes, { flush: true }),
    read: (key) => readFile(join(folder, key)),
    remove: (key) => rm(join(folder, key), { force: true }),
  };
}
