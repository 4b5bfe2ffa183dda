import { parse as readExif } from 'exifr';

import { colors, radii } from '@/constants/theme';
import type { DatePickerProps, PickedPhoto, Pickers } from '@/device/captureTypes';
import { DeviceError } from '@/device/deviceError';
import { parseExifMetadata, type ExifTags } from '@/device/exifMetadata';

import { camera, takeShot } from './camera';
import { describeImage } from './images';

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
    const shot = await takeShot();
    const file = { fileName: 'Photo.jpg', mimeType: shot.type, sizeBytes: shot.size };
    return { ...(await describeImage(shot)), ...file };
  },
  async pickDocument() {
    const [file] = await chooseFiles({});
    if (!file) return null;
    return {
      uri: URL.createObjectURL(file),
      fileName: file.name,
      mimeType: file.type || 'application/octet-stream',
      sizeBytes: file.size,
    };
  },
  DatePicker,
};
