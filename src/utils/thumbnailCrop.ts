import { clamp, type Point, type Rect, type Size } from './pinGeometry';

/** How many times the photo's short edge exceeds the thumbnail's side. */
const CROP_ZOOM = 2;

/** Lays out `image` behind a square of `side`, with `pin` as central as the image's edges allow. */
export function getThumbnailCrop(image: Size, pin: Point, side: number): Rect {
  const scale = (side * CROP_ZOOM) / Math.min(image.width, image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  return {
    x: clamp(side / 2 - pin.x * width, side - width, 0),
    y: clamp(side / 2 - pin.y * height, side - height, 0),
    width,
    height,
  };
}
