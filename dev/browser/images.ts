import type { CapturedImage, ImageCompressor, ImageSize } from '@/device/captureTypes';
import { DeviceError } from '@/device/deviceError';
import { getCompressedSize, JPEG_QUALITY } from '@/device/photoSize';

import type { BlobStore } from './blobStore';

/** The size is 0 × 0 if the browser cannot decode `blob`, as a phone's picker reports it. */
export async function describeImage(blob: Blob): Promise<CapturedImage> {
  const bitmap = await createImageBitmap(blob).catch(() => undefined);
  const size = { width: bitmap?.width ?? 0, height: bitmap?.height ?? 0 };
  bitmap?.close();
  return { uri: URL.createObjectURL(blob), ...size };
}

export async function compressImage(source: Blob): Promise<ImageSize & { jpeg: Blob }> {
  // createImageBitmap applies the EXIF orientation.
  const bitmap = await createImageBitmap(source).catch((cause: unknown) => {
    throw new DeviceError('unreadableImage', 'The browser cannot decode the image.', { cause });
  });
  const { width, height } = getCompressedSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { jpeg, width, height };
}

export function createBrowserImageCompressor(blobs: BlobStore): ImageCompressor {
  return {
    async compress(sourcePath, targetPath) {
      const { jpeg, ...size } = await compressImage(blobs.read(sourcePath));
      await blobs.write(targetPath, jpeg);
      return size;
    },
  };
}
