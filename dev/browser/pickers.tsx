import { parse as readExif } from 'exifr';

import { colors, radii } from '@/constants/theme';
import type { DatePickerProps, PickedFile, PickedPhoto, Pickers } from '@/device/captureTypes';
import { DeviceError } from '@/device/deviceError';
import { parseExifMetadata, type ExifTags } from '@/device/exifMetadata';

import { camera, takeShot } from './camera';
import { compressImage, describeImage } from './images';

function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function describePhoto(file: File): Promise<PickedPhoto> {
  // exifr rejects formats that it does not know, and reports decimal degrees under its own names.
  const tags: ExifTags | undefined = await readExif(file, { reviveValues: false }).catch(
    () => undefined,
  );
  return {
    ...(await describeImage(file)),
    ...parseExifMetadata({ ...tags, GPSLatitude: tags?.latitude, GPSLongitude: tags?.longitude }),
  };
}

function describeFile(blob: Blob, fileName: string): PickedFile {
  const mimeType = blob.type || 'application/octet-stream';
  return { uri: URL.createObjectURL(blob), fileName, mimeType, sizeBytes: blob.size };
}

async function convertToJpegFile(image: Blob): Promise<PickedFile> {
  return describeFile((await compressImage(image)).jpeg, 'Photo.jpg');
}

function DatePicker({ value, minimumDate, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={value}
      min={minimumDate}
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
      style={{ padding: 14, borderRadius: radii.input, background: colors.surface, margin: 8 }}
    />
  );
}

export const pickers: Pickers = {
  async pickPhotos({ limit } = {}) {
    const files = await chooseFiles({ accept: 'image/*', multiple: limit !== 1 });
    return Promise.all(files.slice(0, limit).map(describePhoto));
  },
  async takePhoto() {
    if ((await camera.requestPermission()) !== 'granted') {
      throw new DeviceError('permissionDenied', 'The camera permission is denied.');
    }
    return convertToJpegFile(await takeShot());
  },
  async pickImageFile() {
    const [file] = await chooseFiles({ accept: 'image/*' });
    return file ? convertToJpegFile(file) : null;
  },
  async pickDocument() {
    const [file] = await chooseFiles({});
    return file ? describeFile(file, file.name) : null;
  },
  DatePicker,
};
