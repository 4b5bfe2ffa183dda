import { useEffect, useImperativeHandle } from 'react';

import type {
  CameraPreviewProps,
  Coordinates,
  DatePickerProps,
  ImageSize,
  PermissionStatus,
  PickedFile,
  PickedPhoto,
} from '@/device/captureTypes';
import { DeviceError } from '@/device/deviceError';
import type { Device } from '@/device/types';

import type { FakeDisk } from './fakeDisk';

/** What the user does in system dialogs. A null or empty result is a cancellation. */
export interface CaptureControls {
  cameraPermission: PermissionStatus;
  /** The answer to the prompt, shown while `cameraPermission` is undetermined. */
  cameraPromptAnswer: PermissionStatus;
  /** The state of the mounted preview, or null while the camera is released. */
  preview: Pick<CameraPreviewProps, 'facing' | 'isTorchOn'> | null;
  /** Null behaves like a denied location permission. */
  coordinates: Coordinates | null;
  pickedPhotos: PickedPhoto[];
  pickedDocument: PickedFile | null;
  pickedDate: string | null;
  /** Creates a temporary image, as a picker does. Its content is unique unless `bytes` is given. */
  createPhoto(
    options?: Partial<Omit<PickedPhoto, 'uri'>> & { bytes?: Uint8Array; isUnreadable?: boolean },
  ): PickedPhoto;
  /** Creates a temporary file, as a picker does. */
  createDocument(options?: Partial<Omit<PickedFile, 'uri'>> & { bytes?: Uint8Array }): PickedFile;
}

export function createCaptureControls(disk: FakeDisk): CaptureControls {
  function createTemporaryFile(bytes?: Uint8Array, imageSize?: ImageSize): string {
    const uri = `file:///cache/${disk.temporaryFiles.size + 1}`;
    disk.temporaryFiles.set(uri, { bytes: bytes ?? Buffer.from(uri), imageSize, modifiedAt: 0 });
    return uri;
  }

  return {
    cameraPermission: 'granted',
    cameraPromptAnswer: 'granted',
    preview: null,
    coordinates: null,
    pickedPhotos: [],
    pickedDocument: null,
    pickedDate: null,
    createPhoto({ bytes, isUnreadable, width = 4032, height = 3024, ...metadata } = {}) {
      const uri = createTemporaryFile(bytes, isUnreadable ? undefined : { width, height });
      return { uri, width, height, takenAt: null, coordinates: null, ...metadata };
    },
    createDocument({ sizeBytes = 64, bytes = new Uint8Array(sizeBytes), ...metadata } = {}) {
      return {
        uri: createTemporaryFile(bytes),
        fileName: 'Drawing.pdf',
        mimeType: 'application/pdf',
        sizeBytes: bytes.length,
        ...metadata,
      };
    },
  };
}

export function createFakeCapture(
  controls: CaptureControls,
): Pick<Device, 'camera' | 'pickers' | 'location'> {
  async function requestPermission() {
    if (controls.cameraPermission === 'undetermined') {
      controls.cameraPermission = controls.cameraPromptAnswer;
    }
    return controls.cameraPermission;
  }

  function createJpegFile(): PickedFile {
    const bytes = Buffer.from('compressed photo');
    const { uri } = controls.createPhoto({ bytes });
    return { uri, fileName: 'Photo.jpg', mimeType: 'image/jpeg', sizeBytes: bytes.length };
  }

  function setPreview(preview: CaptureControls['preview']) {
    controls.preview = preview;
  }

  function Preview({ ref, facing, isTorchOn, onReady }: CameraPreviewProps) {
    useImperativeHandle(ref, () => ({ takePicture: async () => controls.createPhoto() }));
    useEffect(() => void onReady(), [onReady]);
    useEffect(() => {
      setPreview({ facing, isTorchOn });
      return () => setPreview(null);
    }, [facing, isTorchOn]);
    return null;
  }

  function DatePicker({ onChange, onCancel }: DatePickerProps) {
    useEffect(() => {
      if (controls.pickedDate) onChange(controls.pickedDate);
      else onCancel();
    }, [onChange, onCancel]);
    return null;
  }

  return {
    camera: { getPermission: async () => controls.cameraPermission, requestPermission, Preview },
    pickers: {
      pickPhotos: async (options) => controls.pickedPhotos.slice(0, options?.limit),
      pickImageFile: async () => (controls.pickedPhotos[0] ? createJpegFile() : null),
      async takePhoto() {
        if ((await requestPermission()) !== 'granted') {
          throw new DeviceError('permissionDenied', 'The camera permission is denied.');
        }
        return createJpegFile();
      },
      pickDocument: async () => controls.pickedDocument,
      DatePicker,
    },
    location: {
      watch(listener) {
        if (controls.coordinates) listener(controls.coordinates);
        return () => undefined;
      },
    },
  };
}
