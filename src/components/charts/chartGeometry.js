import { clampNumber } from '../../utils/numbers';

// Each multiplier halves to a round number, for the middle grid line.
const AXIS_MULTIPLIERS = [1, 2, 3, 4, 5, 6, 8, 10];
// The average width of a character of an axis label.
const CHARACTER_WIDTH = 6.6;
const LABEL_GAP = 8;

/** Returns the smallest round number that is at least every value. */
export function getAxisMax(values) {
  const maxValue = Math.max(1, ...values);
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  return magnitude * AXIS_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= maxValue);
}

export function estimateLabelWidth(label) {
  return label.length * CHARACTER_WIDTH;
}

/** Maps indices and values to positions. Each point is at the centre of a slot of equal width. */
export function createScale({ left, right, top, bottom, pointCount, axisMax }) {
  const slotWidth = (right - left) / Math.max(pointCount, 1);
  return {
    left,
    right,
    top,
    bottom,
    slotWidth,
    getX: (index) => left + (index + 0.5) * slotWidth,
    getY: (value) => bottom - (value / axisMax) * (bottom - top),
    getIndex: (x) => clampNumber(Math.floor((x - left) / slotWidth), 0, pointCount - 1),
  };
}

/** Positions the points' axis labels inside the chart, omitting any that would overlap another. */
export function layOutAxisLabels(points, scale, priorityIndex) {
  const candidates = points.flatMap(({ axisLabel }, index) => {
    if (!axisLabel) return [];
    const halfWidth = estimateLabelWidth(axisLabel) / 2;
    return [{ index, text: axisLabel, halfWidth, x: Math.min(scale.getX(index), scale.right - halfWidth) }];
  });

  const labels = candidates.filter(({ index }) => index === priorityIndex);
  for (const candidate of candidates) {
    const overlaps = labels.some(
      ({ x, halfWidth }) => Math.abs(x - candidate.x) < halfWidth + candidate.halfWidth + LABEL_GAP,
    );
    if (!overlaps) labels.push(candidate);
  }
  return labels;
}

/** Splits the points from `startIndex` to `endIndex`, inclusive, into runs of positions without nulls. */
export function listLineSegments(points, scale, startIndex, endIndex) {
  const segments = [[]];
  for (let index = Math.max(startIndex, 0); index <= Math.min(endIndex, points.length - 1); index += 1) {
    const { value } = points[index];
    if (value === null) segments.push([]);
    else segments[segments.length - 1].push({ x: scale.getX(index), y: scale.getY(value) });
  }
  return segments.filter((segment) => segment.length > 0);
}
