import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { CapturedImage, ImageCompressor } from '../captureTypes';
import { DeviceError } from '../deviceError';
import { getCompressedSize, JPEG_QUALITY } from '../photoSize';
import { detectFullStorage, prepareTargetFile, resolveExistingFile } from './fileAccess';

/** Decodes the image upright and scales it down. Its size is known only after decoding. */
async function renderScaledImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const size = getCompressedSize(original);
    if (size.width === original.width && size.height === original.height) return original;
    original.release();
    return await context.resize(size).renderAsync();
  } catch (cause) {
    throw new DeviceError('unreadableImage', `Cannot decode ${uri}.`, { cause });
  } finally {
    // A decoded 12-megapixel photo holds 48 MB that the garbage collector is slow to free.
    context.release();
  }
}

/** Writes a compressed copy of the image at `sourceUri` into the cache directory. */
export async function createCompressedCopy(sourceUri: string): Promise<CapturedImage> {
  const image = await renderScaledImage(sourceUri);
  try {
    return await detectFullStorage(() =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
    );
  } finally {
    image.release();
  }
}

export const imageCompressor: ImageCompressor = {
  async compress(sourcePath, targetPath) {
    const { uri, width, height } = await createCompressedCopy(resolveExistingFile(sourcePath).uri);
    await new File(uri).move(prepareTargetFile(targetPath), { overwrite: true });
    return { width, height };
  },
};
