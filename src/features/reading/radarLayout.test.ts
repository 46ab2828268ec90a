import { DIMENSIONS } from '@contract/zodiac';
import fc from 'fast-check';

import { layOutRadar } from './radarLayout';

const overlap = (a, b) =>
  a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height;

test('at any width, each label is inside the radar, large enough to tap, and clear of the others', () => {
  fc.assert(
    fc.property(fc.integer({ min: 288, max: 540 }), (width) => {
      const { labelBox, height } = layOutRadar(width);
      const boxes = DIMENSIONS.map(labelBox);
      for (const box of boxes) {
        expect(
          Math.min(box.left, box.top, width - box.left - box.width, height - box.top - box.height),
        ).toBeGreaterThan(-0.01);
        expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
        expect(boxes.filter((other) => overlap(box, other))).toEqual([box]);
      }
    }),
    { seed: 7, examples: [[288]] },
  );
});
