import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { Pickers } from '../captureTypes';
import { DeviceError } from '../deviceError';
import { parseExifMetadata } from '../exifMetadata';
import { JPEG_QUALITY } from '../photoSize';
import { DatePicker } from './DatePicker';
import { detectFullStorage } from './fileAccess';

/** Each picker copies the chosen files into the cache directory, so it fails on a full disk. */
export const pickers: Pickers = {
  // The system photo picker runs outside the app and needs no permission.
  async pickPhotos({ limit } = {}) {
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
    return (assets ?? []).map(({ uri, width, height, exif }) => ({
      uri,
      width,
      height,
      ...parseExifMetadata(exif ?? {}),
    }));
  },

  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new DeviceError('permissionDenied', 'The camera permission is denied.');
    const { assets } = await detectFullStorage(() =>
      launchCameraAsync({ mediaTypes: 'images', quality: JPEG_QUALITY }),
    );
    if (!assets?.[0]) return null;
    const { uri, width, height } = assets[0];
    // On Android the asset's `fileSize` is that of the file before compression.
    const sizeBytes = new File(uri).size;
    return { uri, width, height, sizeBytes, fileName: 'Photo.jpg', mimeType: 'image/jpeg' };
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
