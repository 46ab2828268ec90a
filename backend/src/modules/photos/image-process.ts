import { Semaphore } from 'async-mutex';
import workerpool from 'workerpool';

import { distPath } from '../../config/paths';
import { Refusal } from '../../shared/refusal';
import type { ImageTasks } from './worker/images.worker';

const MOST_WAITING = 30;
const STUCK_AFTER_MS = 60_000;
// On Linux a thread takes its priority from the one that starts it, so this has to run before any module loads.
const LOWER_PRIORITY = 'data:text/javascript,import os from "os"; os.setPriority(Math.max(10, os.getPriority()))';

export interface ImageProcess extends ImageTasks {
  /** Ends the process, and fails every task that is running or waiting. */
  stop(): void;
}

/**
 * Decoding and the models run in a child process, one task at a time: chat keeps the other cores, and a file that
 * crashes a decoder fails only its own upload. The process starts when it is first needed, and again after a crash.
 */
export function openImageProcess(): ImageProcess {
  // Not `pool.terminate`, which waits for ever on a process that has already died.
  const ending = new AbortController();
  const { signal } = ending;
  const pool = workerpool.pool(distPath('server', 'images.worker.js'), {
    workerType: 'process',
    maxWorkers: 1,
    forkOpts: { serialization: 'advanced', execArgv: ['--import', LOWER_PRIORITY], signal, killSignal: 'SIGKILL' },
  });
  const turn = new Semaphore(1);
  let waiting = 0;

  /** The process may have died while idle, or of a Ctrl-C meant for the server, so a task gets one more try. */
  async function attempt<Result>(task: keyof ImageTasks, input: unknown, isLast = false): Promise<Result> {
    signal.throwIfAborted();
    try {
      return await pool.exec(task, [input]).timeout(STUCK_AFTER_MS);
    } catch (error) {
      if (isLast || !(error instanceof workerpool.TerminateError)) throw error;
      return attempt(task, input, true);
    }
  }

  async function run<Result>(task: keyof ImageTasks, input: unknown, priority = 0): Promise<Result> {
    waiting++;
    try {
      return await turn.runExclusive(() => attempt<Result>(task, input), 1, priority);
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
    stop: () => ending.abort(new Refusal(503, 'stopping', 'The server is restarting. Try again in a moment.')),
  };
}
