import { Semaphore } from 'async-mutex';
import workerpool from 'workerpool';

import { distPath } from '../../config/paths';
import { Refusal } from '../../shared/refusal';
import type { ImageTasks } from './worker/images.worker';

const MOST_WAITING = 30;
const STUCK_AFTER_MS = 60_000;
// On Linux a thread takes its priority from the one that starts it, so this has to run before any module loads.
const LOWER_PRIORITY = 'data:text/javascript,import os from "os"; os.setPriority(10)';

export interface ImageProcess extends ImageTasks {
  stop(): Promise<void>;
}

/**
 * Decoding and the models run in a child process, one task at a time: chat keeps the other cores, and a file that
 * crashes a decoder fails only its own upload. The process starts when it is first needed, and again after a crash.
 */
export function openImageProcess(): ImageProcess {
  const pool = workerpool.pool(distPath('server', 'images.worker.js'), {
    workerType: 'process',
    maxWorkers: 1,
    forkOpts: { serialization: 'advanced', execArgv: ['--import', LOWER_PRIORITY] },
  });
  const turn = new Semaphore(1);
  let waiting = 0;

  async function run<Result>(task: keyof ImageTasks, input: unknown, priority = 0): Promise<Result> {
    waiting++;
    try {
      return await turn.runExclusive(async () => pool.exec(task, [input]).timeout(STUCK_AFTER_MS), 1, priority);
    } catch (error) {
      // An error loses its class between processes.
      const { status, code, message, details } = error as Refusal;
      throw status ? new Refusal(status, code, message, details) : error;
    } finally {
      waiting--;
    }
  }

  return {
    async readPhoto(path) {
      if (waiting < MOST_WAITING) return run('readPhoto', path);
      throw new Refusal(429, 'busy', 'A lot of photos are coming in. Try again in a moment.');
    },
    // Its member is holding the phone up, so a selfie goes first.
    readSelfie: (path) => run('readSelfie', path, 1),
    explicitnessOf: (jpeg) => run('explicitnessOf', jpeg),
    stop: async () => void (await pool.terminate(true)),
  };
}
