import simplify from 'simplify-js';

import fieldLimits from '@/constants/fieldLimits.json';

import type { Point, Size } from './pinGeometry';

/** In thousandths of the image's long edge. */
export const STROKE_WIDTHS = { thin: 6, thick: 14 } as const;

/** About one pixel of a 2,560 px photo, as a fraction. */
const SIMPLIFY_TOLERANCE = 0.0005;

export function getStrokeThickness(strokeWidth: number, image: Size): number {
  return (strokeWidth / 1000) * Math.max(image.width, image.height);
}

/** Builds SVG path data from image fractions. With a round cap, a single point draws a dot. */
export function buildStrokePath(points: readonly Point[], image: Size): string {
  'worklet';
  const coordinates = points.map(
    ({ x, y }) => `${(x * image.width).toFixed(2)} ${(y * image.height).toFixed(2)}`,
  );
  if (coordinates.length === 0) return 'M0 0';
  return `M${coordinates[0]}L${coordinates.join('L')}`;
}

export function toPoints(pairs: readonly (readonly number[])[]): Point[] {
  return pairs.map(([x = 0, y = 0]) => ({ x, y }));
}

function roundFraction(value: number): number {
  return Math.round(value * 10_000) / 10_000;
}

/** Drops the points that add no visible detail, and more if the stroke exceeds the point limit. */
export function simplifyStroke(points: Point[]): [number, number][] {
  let tolerance = SIMPLIFY_TOLERANCE;
  let simplified = simplify(points, tolerance, true);
  while (simplified.length > fieldLimits.strokePoints) {
    tolerance *= 2;
    simplified = simplify(simplified, tolerance, true);
  }
  return simplified.map(({ x, y }) => [roundFraction(x), roundFraction(y)]);
}
