import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, sep } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type * as Tensorflow from '@tensorflow/tfjs';
import type { Human } from '@vladmandic/human';
import type { NSFWJS } from 'nsfwjs';
import sharp, { type Sharp } from 'sharp';

const FACE_SIDE = 512;
const CLOSE_UP_BORDER = 96;
const CLASSIFIER_SIDE = 224;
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
  const model: NSFWJS = new (load('nsfwjs/core').NSFWJS)(handler, { size: CLASSIFIER_SIDE });
  await model.load();
  return model;
});

async function withTensor<Result>(
  picture: Sharp,
  work: (image: Tensorflow.Tensor3D) => Promise<Result>,
): Promise<Result> {
  const { data, info } = await picture.toColourspace('srgb').raw().toBuffer({ resolveWithObject: true });
  const image = (await tensorflow()).tensor3d(data, [info.height, info.width, 3], 'float32');
  return work(image).finally(() => image.dispose());
}

async function facesWithin(jpeg: Buffer, border: number): Promise<number> {
  const [human, inner] = [await faceFinder(), FACE_SIDE - 2 * border];
  const framed = sharp(jpeg)
    .resize(inner, inner, { fit: 'contain' })
    .extend({ top: border, bottom: border, left: border, right: border });
  const { face, error } = await withTensor(framed, (image) => human.detect(image as never));
  if (error) throw new Error(error);
  return face.filter(({ faceScore }) => faceScore >= SURE_OF_FACE).length;
}

export async function facesIn(jpeg: Buffer): Promise<number> {
  // The detector misses faces that fill the frame, darker-skinned ones most of all. A border finds them.
  return (await facesWithin(jpeg, 0)) || facesWithin(jpeg, CLOSE_UP_BORDER);
}

/** From 0 to 1. The model's "Sexy" class is left out: it fires on swimwear and gym clothes. */
export async function explicitnessOf(jpeg: Buffer): Promise<number> {
  const square = sharp(jpeg).resize(CLASSIFIER_SIDE, CLASSIFIER_SIDE, { fit: 'fill' });
  const model = await classifier();
  const classes = await withTensor(square, (image) => model.classify(image));
  return classes.reduce(
    (sum, { className, probability }) => sum + (['Porn', 'Hentai'].includes(className) ? probability : 0),
    0,
  );
}
