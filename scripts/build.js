// Usage: node scripts/build.js [places|server|web ...]. Builds dist/<part>, unless its inputs are unchanged.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { gzipSync } from 'node:zlib';

import { build } from 'esbuild';

import { filesIn, ROOT, run } from './project.js';

const MAX_ENTRY_GZIP_KB = 450;
const EXPO_CONFIG = ['app.json', 'babel.config.cjs', 'metro.config.cjs', 'tsconfig.json'];

const PARTS = {
  places: {
    inputs: [
      'backend/scripts/index-places.ts',
      'backend/src/modules/places/place-index.ts',
      'backend/src/modules/places/spelling.ts',
    ],
    make: () => run(process.execPath, ['--import', 'tsx', 'backend/scripts/index-places.ts']),
  },
  server: { inputs: ['backend/src', 'contract'], make: bundleServer },
  web: { inputs: ['app', 'src', 'contract', 'assets', 'public', ...EXPO_CONFIG], make: exportWeb },
};

/** @returns {Promise<void>} */
async function bundleServer() {
  const options = {
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    outdir: 'dist/server',
    absWorkingDir: ROOT,
  };
  const workers = filesIn('backend/src').filter((file) => file.endsWith('.worker.ts'));
  await build({ ...options, entryPoints: ['backend/src/cli.ts'] });
  await build({ ...options, entryPoints: workers.map((file) => ({ in: file, out: basename(file, '.ts') })) });

  // Written here, with its mode, so that the command runs whether or not the source starts with a shebang.
  const code = readFileSync('dist/server/cli.js', 'utf8').replace(/^#!.*\n/, '');
  rmSync('dist/server/cli.js');
  writeFileSync('dist/server/cli.js', `#!/usr/bin/env node\n${code}`, { mode: 0o755 });
}

/** @returns {void} */
function exportWeb() {
  // The web app talks to the server that serves it, whatever address is set for phones.
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: undefined };
  run(process.execPath, ['node_modules/expo/bin/cli', 'export', '-p', 'web', '--output-dir', 'dist/web'], {
    env: { ...process.env, ...env, NODE_ENV: 'production' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const page = readFileSync('dist/web/index.html', 'utf8');
  const entryScripts = filesIn('dist/web').filter((file) => file.endsWith('.js') && page.includes(basename(file)));
  const kb = Math.ceil(entryScripts.reduce((sum, file) => sum + gzipSync(readFileSync(file)).length, 0) / 1024);
  console.error(`The web entry bundle is ${kb} KB gzip; the limit is ${MAX_ENTRY_GZIP_KB}.`);
  if (kb > MAX_ENTRY_GZIP_KB) process.exit(1);
}

/** @type {(inputs: string[]) => string} */
function fingerprint(inputs) {
  const hash = createHash('sha256');
  const files = [...inputs, 'package-lock.json', 'scripts/build.js'].flatMap(filesIn);
  for (const file of files.filter((name) => !/\.test\.tsx?$/.test(name))) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

process.chdir(ROOT);
const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(PARTS, name));
if (unknown) {
  console.error(`There is no part "${unknown}". Choose from: ${Object.keys(PARTS).join(', ')}.`);
  process.exit(2);
}

for (const name of asked.length > 0 ? asked : Object.keys(PARTS)) {
  const stamp = `dist/${name}/.inputs`;
  const inputs = fingerprint(PARTS[name].inputs);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === inputs) continue;

  console.error(`Building ${name}…`);
  rmSync(`dist/${name}`, { recursive: true, force: true });
  await PARTS[name].make();
  writeFileSync(stamp, inputs);
}
