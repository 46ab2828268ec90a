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

/** The whole reading. The same input always gives the same words. */
export function composeReading(input: ReadingInput): ComposedReading {
  const { scores, overall, dimensions } = scorePair(input.a, input.b);
  const scene = sceneOf(input, scores);
  const { headline, summary } = writeOverview(scene);
  return {
    scores,
    overall,
    headline,
    summary,
    dimensions: dimensions.map(({ key, ...explanation }) => ({
      key,
      text: writeDimensionText(scene, key),
      ...explanation,
    })),
    playbook: writePlaybook(scene),
    sky: scene.sky,
    data_used: dataUsed(input.a, input.b),
    sides: { a: writeSide(scene, 'a'), b: writeSide(scene, 'b') },
  };
}
