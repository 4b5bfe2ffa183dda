// These functions run in gesture callbacks on the UI thread. The worklet transform turns each
// declaration into a constant, so a function must be declared before its callers.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** Scales the image about its centre, then moves it by `x` and `y` screen points. */
export type Zoom = {
  x: number;
  y: number;
  scale: number;
};

/** The screen area that shows the image, and the image's size in it at scale 1. */
export interface CanvasLayout {
  frame: Rect;
  image: Size;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 8;

/** Fits `image` inside `frame`, centred, with its aspect ratio kept. */
export function fitImage(image: Size, frame: Rect): CanvasLayout {
  const ratio = Math.min(frame.width / image.width, frame.height / image.height);
  return { frame, image: { width: image.width * ratio, height: image.height * ratio } };
}

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Converts a position in image fractions to a screen position. */
export function toScreenPoint(fraction: Point, { frame, image }: CanvasLayout, zoom: Zoom): Point {
  'worklet';
  return {
    x: frame.x + frame.width / 2 + zoom.x + (fraction.x - 0.5) * image.width * zoom.scale,
    y: frame.y + frame.height / 2 + zoom.y + (fraction.y - 0.5) * image.height * zoom.scale,
  };
}

/** Converts a screen position to image fractions, which are outside 0 to 1 in the letterbox. */
export function toImageFraction(point: Point, layout: CanvasLayout, zoom: Zoom): Point {
  'worklet';
  const origin = toScreenPoint({ x: 0, y: 0 }, layout, zoom);
  return {
    x: (point.x - origin.x) / (layout.image.width * zoom.scale),
    y: (point.y - origin.y) / (layout.image.height * zoom.scale),
  };
}

export function isInsideImage({ x, y }: Point): boolean {
  'worklet';
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

export function clampToImage({ x, y }: Point): Point {
  'worklet';
  return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
}

/** Limits the translation so that panning never uncovers more of the frame. */
export function clampZoom({ scale, x, y }: Zoom, { frame, image }: CanvasLayout): Zoom {
  'worklet';
  const maxX = Math.max(0, (image.width * scale - frame.width) / 2);
  const maxY = Math.max(0, (image.height * scale - frame.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Changes the scale and keeps the image position under the screen position `focus` in place. */
export function zoomAbout(focus: Point, scale: number, layout: CanvasLayout, zoom: Zoom): Zoom {
  'worklet';
  const centred = { scale: clamp(scale, 1, MAX_SCALE), x: 0, y: 0 };
  const moved = toScreenPoint(toImageFraction(focus, layout, zoom), layout, centred);
  return clampZoom({ scale: centred.scale, x: focus.x - moved.x, y: focus.y - moved.y }, layout);
}

/** Brings `fraction` as near to the frame's centre as the image's edges allow. */
export function centreOn(fraction: Point, scale: number, layout: CanvasLayout): Zoom {
  const x = (0.5 - fraction.x) * layout.image.width * scale;
  const y = (0.5 - fraction.y) * layout.image.height * scale;
  return clampZoom({ scale, x, y }, layout);
}

/** The vertical screen range that a sheet leaves uncovered. */
export interface VisibleRange {
  top: number;
  bottom: number;
}

/** Centres a marker of `markerHeight` in `range`, with as little letterbox above it as possible. */
export function revealPin(
  fraction: Point,
  scale: number,
  layout: CanvasLayout,
  range: VisibleRange,
  markerHeight: number,
): Zoom {
  const centred = centreOn(fraction, scale, layout);
  const heightAboveTip = Math.max(fraction.y * layout.image.height * scale, markerHeight);
  const tipY = Math.min((range.top + range.bottom + markerHeight) / 2, range.top + heightAboveTip);
  return { ...centred, y: centred.y + tipY - toScreenPoint(fraction, layout, centred).y };
}

export interface PinPosition extends Point {
  id: string;
}

const MARKER_TOUCH_RADIUS = 26;

/** Returns the pin whose marker, drawn above its tip, is nearest to `point` and within reach. */
export function findPinAt(
  point: Point,
  pins: readonly PinPosition[],
  layout: CanvasLayout,
  zoom: Zoom,
  markerHeight: number,
): PinPosition | null {
  'worklet';
  let nearestPin: PinPosition | null = null;
  let nearestDistance = MARKER_TOUCH_RADIUS;
  for (const pin of pins) {
    const tip = toScreenPoint(pin, layout, zoom);
    const distance = Math.hypot(point.x - tip.x, point.y - (tip.y - markerHeight / 2));
    if (distance <= nearestDistance) {
      nearestPin = pin;
      nearestDistance = distance;
    }
  }
  return nearestPin;
}

const SWIPE_PROJECTION_SECONDS = 0.2;

/** Returns the index of the page on which a horizontal swipe from `index` comes to rest. */
export function getSwipeTarget(
  swipe: { translationX: number; velocityX: number },
  pages: { index: number; count: number; width: number },
): number {
  'worklet';
  const projectedX = swipe.translationX + swipe.velocityX * SWIPE_PROJECTION_SECONDS;
  const step = Math.abs(projectedX) > pages.width / 3 ? -Math.sign(projectedX) : 0;
  return clamp(pages.index + step, 0, pages.count - 1);
}
