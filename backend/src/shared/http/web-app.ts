import compression from 'compression';
import express, { type Router } from 'express';

import { distPath } from '../../config/paths';

/** The exported web build. Its bundles and assets have hashed names, and every other path is the app's one page. */
export function webApp(): Router {
  const hashed = { immutable: true, maxAge: '1y' };
  return express
    .Router()
    .use(compression())
    .use('/_expo', express.static(distPath('web', '_expo'), hashed))
    .use('/assets', express.static(distPath('web', 'assets'), hashed))
    .use(express.static(distPath('web'), { index: false, redirect: false }))
    .get(/^\/(?!_expo\/|assets\/)/, (_req, res) => res.sendFile('index.html', { root: distPath('web') }));
}
