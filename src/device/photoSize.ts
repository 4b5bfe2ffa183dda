import type { ImageSize } from './captureTypes';

const MAX_LONG_EDGE_PX = 2560;
export const JPEG_QUALITY = 0.8;

/** Scales `size` down to the maximum long edge of a stored photo. Never scales up. */
export function getCompressedSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_LONG_EDGE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
