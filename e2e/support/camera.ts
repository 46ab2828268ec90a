import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { installedChromium } from './chromium';

// Chromium reads an .mjpeg file as a run of JPEGs, so one photo is a still video.
const video = join(mkdtempSync(join(tmpdir(), 'local-plans-camera-')), 'camera.mjpeg');

/** For `test.use`. */
export const withFakeCamera = {
  launchOptions: {
    executablePath: installedChromium(),
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${video}`],
  },
};

/** Call before the camera opens. */
export function pointCameraAt(jpeg: Buffer): void {
  writeFileSync(video, jpeg);
}
