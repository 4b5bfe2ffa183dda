import type { Point } from '@/types/records';

function sampleCurve(pointCount: number, getPoint: (progress: number) => Point): Point[] {
  return Array.from({ length: pointCount }, (_, index) =>
    getPoint(index / (pointCount - 1)).map((value) => Number(value.toFixed(4))),
  );
}

/** A ring around a point that overshoots its start, as a hand-drawn one does. */
export function drawRing({ x, y }: { x: number; y: number }): Point[] {
  return sampleCurve(48, (progress) => {
    const angle = (progress * 2.15 - 0.4) * Math.PI;
    const radius = 0.1 + progress * 0.015;
    return [x + radius * 1.15 * Math.cos(angle), y + radius * Math.sin(angle)];
  });
}

/** Loops that shrink from left to right, and an underline. */
export function drawSignature(): Point[][] {
  const loops = sampleCurve(160, (progress) => {
    const angle = progress * 11 * Math.PI;
    const height = 0.26 * (1 - progress * 0.75) * (0.75 + 0.25 * Math.cos(angle * 0.4));
    return [0.14 + progress * 0.68 + 0.04 * Math.sin(angle), 0.48 + height * Math.cos(angle)];
  });
  return [loops, sampleCurve(8, (progress) => [0.2 + progress * 0.66, 0.8 - progress * 0.1])];
}
