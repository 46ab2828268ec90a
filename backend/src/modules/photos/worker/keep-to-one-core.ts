import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

// proc_pid_stat(5): "processor" is field 39, and what follows the command's name starts at field 3.
const PROCESSOR_FIELD = 39 - 3;

/**
 * libvips hands each strip of a photo from thread to thread, and every hand-over may wake on the core that is serving
 * chat. So on Linux this process stays on the core that it started on. Without `taskset` it only runs less tidily.
 */
export function keepToOneCore(): void {
  if (process.platform !== 'linux') return;
  const core = readFileSync('/proc/self/stat', 'utf8').split(') ').at(-1)!.split(' ')[PROCESSOR_FIELD];
  spawnSync('taskset', ['-apc', core, String(process.pid)], { stdio: 'ignore' });
}
