import type { CapturedImage, ImageCompressor } from '@/device/captureTypes';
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

export function createBrowserImageCompressor(blobs: BlobStore): ImageCompressor {
  return {
    async compress(sourcePath, targetPath) {
      // createImageBitmap applies the EXIF orientation.
      const bitmap = await createImageBitmap(blobs.read(sourcePath)).catch((cause: unknown) => {
        throw new DeviceError('unreadableImage', `Cannot decode ${sourcePath}.`, { cause });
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
      await blobs.write(targetPath, jpeg);
      return { width, height };
    },
  };
}
