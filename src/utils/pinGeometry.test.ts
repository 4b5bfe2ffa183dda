import * as fc from 'fast-check';

import {
  clampZoom,
  findPinAt,
  fitImage,
  getSwipeTarget,
  isInsideImage,
  MAX_SCALE,
  NO_ZOOM,
  revealPin,
  toImageFraction,
  toScreenPoint,
  zoomAbout,
} from './pinGeometry';

const MARKER_HEIGHT = 44;
const frame = { x: 0, y: 100, width: 400, height: 500 };
// The image covers x 0 to 400 and y 200 to 500.
const layout = fitImage({ width: 1600, height: 1200 }, frame);
const fractions = fc.record({
  x: fc.double({ min: 0, max: 1, noNaN: true }),
  y: fc.double({ min: 0, max: 1, noNaN: true }),
});
const scales = fc.double({ min: 1, max: MAX_SCALE, noNaN: true });

describe('toImageFraction', () => {
  it('maps the centre of the frame to the centre of the image', () => {
    expect(toImageFraction({ x: 200, y: 350 }, layout, NO_ZOOM)).toEqual({ x: 0.5, y: 0.5 });
  });

  it('maps the letterbox outside the image', () => {
    expect(isInsideImage(toImageFraction({ x: 200, y: 190 }, layout, NO_ZOOM))).toBe(false);
  });

  it('inverts toScreenPoint at any zoom', () => {
    fc.assert(
      fc.property(fractions, scales, fc.integer({ min: -900, max: 900 }), (fraction, scale, x) => {
        const zoom = { scale, x, y: -x };

        const result = toImageFraction(toScreenPoint(fraction, layout, zoom), layout, zoom);

        expect(result).toEqual({ x: expect.closeTo(fraction.x), y: expect.closeTo(fraction.y) });
      }),
    );
  });
});

describe('zoomAbout', () => {
  it('keeps the image position under the focus in place', () => {
    const focus = { x: 100, y: 320 };

    const zoom = zoomAbout(focus, 4, layout, NO_ZOOM);

    expect(toImageFraction(focus, layout, zoom)).toEqual({ x: 0.25, y: 0.4 });
  });

  it('stops at the maximum scale', () => {
    expect(zoomAbout({ x: 200, y: 350 }, 100, layout, NO_ZOOM).scale).toBe(MAX_SCALE);
  });
});

describe('clampZoom', () => {
  it('stops a pan at the edges of the image', () => {
    expect(clampZoom({ scale: 2, x: 999, y: -999 }, layout)).toEqual({ scale: 2, x: 200, y: -50 });
  });
});

describe('revealPin', () => {
  it('puts the whole marker in the uncovered range, wherever the pin is', () => {
    const range = { top: 50, bottom: 190 };
    fc.assert(
      fc.property(fractions, scales, (fraction, scale) => {
        const zoom = revealPin(fraction, scale, layout, range, MARKER_HEIGHT);

        const tipY = Math.round(toScreenPoint(fraction, layout, zoom).y);

        expect(tipY - MARKER_HEIGHT).toBeGreaterThanOrEqual(range.top);
        expect(tipY).toBeLessThan(range.bottom);
      }),
    );
  });
});

describe('findPinAt', () => {
  const pins = [
    { id: 'left', x: 0.5, y: 0.5 },
    { id: 'right', x: 0.55, y: 0.5 },
  ];

  it('picks the nearer of two overlapping markers', () => {
    expect(findPinAt({ x: 205, y: 328 }, pins, layout, NO_ZOOM, MARKER_HEIGHT)?.id).toBe('left');
  });

  it('leaves the area below a tip free for another pin', () => {
    expect(findPinAt({ x: 200, y: 360 }, pins, layout, NO_ZOOM, MARKER_HEIGHT)).toBeNull();
  });
});

describe('getSwipeTarget', () => {
  const pages = { index: 1, count: 3, width: 400 };

  it('advances after a short fast flick to the left', () => {
    expect(getSwipeTarget({ translationX: -30, velocityX: -900 }, pages)).toBe(2);
  });

  it('stays after a short slow drag', () => {
    expect(getSwipeTarget({ translationX: 60, velocityX: 0 }, pages)).toBe(1);
  });

  it('stays on the last page', () => {
    expect(getSwipeTarget({ translationX: -300, velocityX: 0 }, { ...pages, index: 2 })).toBe(2);
  });
});
