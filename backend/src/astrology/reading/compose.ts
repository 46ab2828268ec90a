import type { Section, SharedReading } from '../../../../contract/readings';
import { dataUsed } from './data-used';
import { writeDimensionText, writeOverview } from './overview';
import { writePlaybook } from './playbook';
import type { ReadingInput, Seat } from './scene';
import { scorePair } from './scores';
import { sceneOf } from './set-scene';
import { writeSide } from './side';

export { sceneOf };

export interface ComposedReading extends SharedReading {
  /** Each is for its own reader only. */
  sides: Record<Seat, Section[]>;
}

/** The whole reading. The same input always gives the same words. A finished reading passes in the scores it keeps. */
export function composeReading(input: ReadingInput, scored = scorePair(input.a, input.b)): ComposedReading {
  const { scores, overall, dimensions } = scored;
  const scene = sceneOf(input, scores);
  const { headline, summary } = writeOverview(scene);
  return {
    scores,
    overall,
    headline,
    summary,
    dimensions: dimensions.map(({ key, reasons, sun_only }) => ({
      key,
      text: writeDimensionText(scene, key),
      reasons,
      sun_only,
    })),
    playbook: writePlaybook(scene),
    sky: scene.sky,
    data_used: dataUsed(input.a, input.b),
    sides: { a: writeSide(scene, 'a'), b: writeSide(scene, 'b') },
  };
}
