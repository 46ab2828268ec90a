import { DIMENSIONS, type Dimension } from '@contract/zodiac';

export interface Point {
  x: number;
  y: number;
}

export interface LabelBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface RadarLayout {
  height: number;
  centre: Point;
  radius: number;
  /** Where a score from 0 to 100 falls on a dimension's axis. */
  pointAt: (key: Dimension, score: number) => Point;
  labelBox: (key: Dimension) => LabelBox;
}

const LABEL = { narrow: 72, wide: 112, height: 58, gap: 6 };
const LARGEST_RADIUS = 148;
// The longest word goes on top, where it has room, and short ones fall on the sides.
const TOP_AXIS = DIMENSIONS.indexOf('communication');

function directionOf(key: Dimension): Point {
  const angle = ((DIMENSIONS.indexOf(key) - TOP_AXIS) / DIMENSIONS.length) * 2 * Math.PI;
  return { x: Math.sin(angle), y: -Math.cos(angle) };
}

/** Fits the chart and its seven labels into `width`. */
export function layOutRadar(width: number): RadarLayout {
  const radius = Math.min(LARGEST_RADIUS, width / 2 - LABEL.narrow - LABEL.gap);
  const centre = { x: width / 2, y: LABEL.height - LABEL.gap + radius };

  function pointAt(key: Dimension, score: number): Point {
    const { x, y } = directionOf(key);
    return { x: centre.x + (x * radius * score) / 100, y: centre.y + (y * radius * score) / 100 };
  }

  function labelBox(key: Dimension): LabelBox {
    const { x, y } = directionOf(key);
    const tip = pointAt(key, 100);
    const { narrow, wide, height, gap } = LABEL;
    if (x === 0) return { left: tip.x - wide / 2, top: 0, width: wide, height: height - 2 * gap };
    if (y > 0.5) return { left: tip.x - narrow / 2 + x * 30, top: tip.y + 2 * gap, width: narrow, height };
    const left = x > 0 ? tip.x + gap : tip.x - gap - narrow;
    return { left, top: tip.y - height / 2 + y * 24, width: narrow, height };
  }

  const lowest = labelBox('everyday_fit');
  return { height: lowest.top + lowest.height, centre, radius, pointAt, labelBox };
}
