import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// `#package` resolves to the same file from the source tree and from the bundle.
const packageRoot = dirname(createRequire(import.meta.url).resolve('#package'));

/** The absolute path of something that the build writes. */
export function distPath(...parts: string[]): string {
  return join(packageRoot, 'dist', ...parts);
}
