import fieldLimits from '@/constants/fieldLimits.json';

import { buildStrokePath, getStrokeThickness, simplifyStroke } from './strokes';

describe('simplifyStroke', () => {
  it('reduces a straight line to its two ends', () => {
    const points = Array.from({ length: 101 }, (_, index) => ({ x: index / 100, y: 0.5 }));

    expect(simplifyStroke(points)).toEqual([
      [0, 0.5],
      [1, 0.5],
    ]);
  });

  it('keeps a corner', () => {
    const points = [
      { x: 0, y: 0 },
      { x: 0.25, y: 0 },
      { x: 0.5, y: 0 },
      { x: 0.5, y: 0.5 },
    ];

    expect(simplifyStroke(points)).toContainEqual([0.5, 0]);
  });

  it('keeps a single point, rounded to four decimals', () => {
    expect(simplifyStroke([{ x: 1 / 3, y: 2 / 3 }])).toEqual([[0.3333, 0.6667]]);
  });

  it('fits a long scribble within the point limit', () => {
    const points = Array.from({ length: 6000 }, (_, index) => ({
      x: 0.5 + (index / 12_000) * Math.cos(index / 5),
      y: 0.5 + (index / 12_000) * Math.sin(index / 5),
    }));

    expect(simplifyStroke(points).length).toBeLessThanOrEqual(fieldLimits.strokePoints);
  });
});

describe('buildStrokePath', () => {
  it('gives a single point a segment, so that it draws a dot', () => {
    expect(buildStrokePath([{ x: 0.5, y: 0.25 }], { width: 400, height: 300 })).toBe(
      'M200.00 75.00L200.00 75.00',
    );
  });
});

describe('getStrokeThickness', () => {
  it('measures in thousandths of the long edge', () => {
    expect(getStrokeThickness(14, { width: 300, height: 500 })).toBe(7);
  });
});
