// Image work that computes for too long to share a thread with chat. The build bundles it as a file of its own.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, sep } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type * as Tensorflow from '@tensorflow/tfjs';
import type { Human } from '@vladmandic/human';
import type { NSFWJS } from 'nsfwjs';
import { move, transferableSymbol, valueSymbol } from 'piscina';

import { UPLOAD_LIMITS } from '../../../../../contract/limits';

/** A square of RGB bytes. */
export interface Square {
  pixels: Uint8Array;
  side: number;
}

export interface DecodedHeic {
  width: number;
  height: number;
  /** RGBA. Absent when the picture is over the limit. */
  pixels?: Uint8Array;
}

const SURE_OF_FACE = 0.7;

// These libraries must share one TensorFlow, and only their CommonJS builds do.
const load = createRequire(import.meta.url);

function once<Value>(make: () => Promise<Value>): () => Promise<Value> {
  let made: Promise<Value> | undefined;
  return () => (made ??= make());
}

const wasmPath = (): string => dirname(load.resolve('@tensorflow/tfjs-backend-wasm')) + sep;

const tensorflow = once(async () => {
  const tf: typeof Tensorflow = load('@tensorflow/tfjs');
  tf.enableProdMode();
  load('@tensorflow/tfjs-backend-wasm').setWasmPaths(wasmPath());
  await tf.setBackend('wasm');
  return tf;
});

function modelFrom(
  tf: typeof Tensorflow,
  json: Tensorflow.io.ModelJSON,
  weights: Buffer,
): Promise<Tensorflow.io.ModelArtifacts> {
  return tf.io.getModelArtifactsForJSON(json, async (manifest) => [
    tf.io.getWeightSpecs(manifest),
    new Uint8Array(weights).buffer,
  ]);
}

const faceFinder = once(async (): Promise<Human> => {
  const tf = await tensorflow();
  const fromDisk = (url: string): Tensorflow.io.IOHandler => ({
    async load() {
      const path = fileURLToPath(url);
      return modelFrom(tf, JSON.parse(await readFile(path, 'utf8')), await readFile(path.replace(/json$/, 'bin')));
    },
  });
  tf.io.registerLoadRouter(
    (url) => (String(url).startsWith('file://') ? fromDisk(String(url)) : null) as Tensorflow.io.IOHandler,
  );

  const dist = dirname(load.resolve('@vladmandic/human'));
  const off = { enabled: false };
  const human: Human = new (load(join(dist, 'human.node-wasm.js')).Human)({
    backend: 'wasm',
    wasmPath: wasmPath(),
    modelBasePath: `${pathToFileURL(join(dist, '..', 'models'))}/`,
    cacheSensitivity: 0,
    face: {
      detector: { maxDetected: 5, minConfidence: 0.4 },
      mesh: { enabled: true },
      iris: off,
      description: off,
      emotion: off,
    },
    ...{ filter: off, body: off, hand: off, object: off, gesture: off },
  });
  await human.load();
  // A model that fails to load is only logged, and every selfie would then have no face.
  if (human.models.loaded().length < 2) throw new Error("The face models didn't load.");
  return human;
});

const classifier = once(async (): Promise<NSFWJS> => {
  const tf = await tensorflow();
  const folder = join(dirname(load.resolve('nsfwjs/core')), '..', 'models', 'mobilenet_v2');
  const weights = Buffer.from(load(join(folder, 'group1-shard1of1.min.js')), 'base64');
  const handler = { load: () => modelFrom(tf, load(join(folder, 'model.min.js')), weights) };
  const model: NSFWJS = new (load('nsfwjs/core').NSFWJS)(handler, { size: 224 });
  await model.load();
  return model;
});

async function withTensor<Result>(
  { pixels, side }: Square,
  work: (image: Tensorflow.Tensor3D) => Promise<Result>,
): Promise<Result> {
  const image = (await tensorflow()).tensor3d(pixels, [side, side, 3], 'float32');
  return work(image).finally(() => image.dispose());
}

export async function countFaces(square: Square): Promise<number> {
  const human = await faceFinder();
  const { face, error } = await withTensor(square, (image) => human.detect(image as never));
  if (error) throw new Error(error);
  return face.filter(({ faceScore }) => faceScore >= SURE_OF_FACE).length;
}

/** From 0 to 1. The model's "Sexy" class is left out: it fires on swimwear and gym clothes. */
export async function explicitness(square: Square): Promise<number> {
  const model = await classifier();
  const classes = await withTensor(square, (image) => model.classify(image));
  return classes.reduce(
    (sum, { className, probability }) => sum + (['Porn', 'Hentai'].includes(className) ? probability : 0),
    0,
  );
}

export async function decodeHeic(file: Uint8Array): Promise<unknown> {
  const images = await load('heic-decode').all({ buffer: file });
  try {
    const { width, height, decode } = images[0];
    if (width * height > UPLOAD_LIMITS.megapixels * 1e6) return { width, height } satisfies DecodedHeic;
    const decoded: DecodedHeic = { width, height, pixels: new Uint8Array((await decode()).data.buffer) };
    return move({ [transferableSymbol]: [decoded.pixels!.buffer], [valueSymbol]: decoded } as never);
  } finally {
    images.dispose();
  }
}
