export { sceneOf } from './set-scene';
