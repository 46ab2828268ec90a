/** FNV-1a with a final mix, so seeds that differ in one letter land far apart. */
function hashOf(seed: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < seed.length; index++) hash = Math.imul(hash ^ seed.charCodeAt(index), 0x01000193);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}

/**
 * Picks among passages that are equally true. The same seed always gives the same one,
 * and each `step` moves to the next, so two uses of one list need not collide.
 */
export function choose<Passage>(passages: readonly Passage[], seed: string, step = 0): Passage {
  return passages[(hashOf(seed) + step) % passages.length];
}
