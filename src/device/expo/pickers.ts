import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { PickedFile, Pickers } from '../captureTypes';
import { DeviceError } from '../deviceError';
import { parseExifMetadata } from '../exifMetadata';
import { DatePicker } from './DatePicker';
import { detectFullStorage } from './fileAccess';
import { createCompressedCopy } from './imageCompressor';

/** The system photo picker runs outside the app and needs no permission. */
async function pickLibraryAssets(limit?: number): Promise<ImagePickerAsset[]> {
  const { assets } = await detectFullStorage(() =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit !== 1,
      selectionLimit: limit ?? 0,
      orderedSelection: true,
      exif: true,
      // These two make the picker copy each file without re-encoding it.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    }),
  );
  return assets ?? [];
}

/** An asset can be HEIC, which neither the server nor older phones can show. */
async function convertToJpegFile(asset: ImagePickerAsset | undefined): Promise<PickedFile | null> {
  if (!asset) return null;
  const { uri } = await createCompressedCopy(asset.uri);
  return { uri, fileName: 'Photo.jpg', mimeType: 'image/jpeg', sizeBytes: new File(uri).size };
}

/** Each picker copies the chosen files into the cache directory, so it fails on a full disk. */
export const pickers: Pickers = {
  async pickPhotos({ limit } = {}) {
    return (await pickLibraryAssets(limit)).map(({ uri, width, height, exif }) => ({
      uri,
      width,
      height,
      ...parseExifMetadata(exif ?? {}),
    }));
  },

  pickImageFile: async () => convertToJpegFile((await pickLibraryAssets(1))[0]),

  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new DeviceError('permissionDenied', 'The camera permission is denied.');
    const { assets } = await detectFullStorage(() => launchCameraAsync({ mediaTypes: 'images' }));
    return convertToJpegFile(assets?.[0]);
  },

  async pickDocument() {
    const { assets } = await detectFullStorage(() =>
      getDocumentAsync({ copyToCacheDirectory: true }),
    );
    if (!assets?.[0]) return null;
    const { uri, name, mimeType } = assets[0];
    return {
      uri,
      fileName: name,
      mimeType: mimeType ?? 'application/octet-stream',
      // Some document providers report no size.
      sizeBytes: new File(uri).size,
    };
  },

  DatePicker,
};
