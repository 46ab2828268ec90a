// The entry of the image process. The build bundles it as a file of its own.
import { readFile } from 'node:fs/promises';

import workerpool from 'workerpool';

import { keepToOneCore } from './keep-to-one-core';
import { explicitnessOf, facesIn } from './models';
import { renditionsOf, type Renditions } from './re-encode';

// The HEIC decoder prints its complaints, and standard output is for the server's JSON log.
console.log = console.error;

async function readPhoto(path: string): Promise<Renditions> {
  return renditionsOf(await readFile(path));
}

async function readSelfie(path: string): Promise<{ renditions: Renditions; faces: number }> {
  const renditions = await readPhoto(path);
  return { renditions, faces: await facesIn(renditions.full) };
}

const tasks = { readPhoto, readSelfie, explicitnessOf };

export type ImageTasks = typeof tasks;

keepToOneCore();
workerpool.worker(tasks);
