import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface ImageSize {
  width: number;
  height: number;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface ImageCompressor {
  /**
   * Writes the stored image at `sourcePath` to `targetPath` as an upright JPEG without metadata,
   * with a long edge of at most 2,560 px, at quality 0.8. Keeps the source. Rejects with
   * `fileMissing`, `unreadableImage` or `storageFull`.
   */
  compress(sourcePath: string, targetPath: string): Promise<ImageSize>;
}

/** An image at a temporary `uri`, for `FileStore.copyIn`. The size is that of the upright image. */
export interface CapturedImage extends ImageSize {
  uri: string;
}

export interface PickedPhoto extends CapturedImage {
  /** The EXIF capture time as an ISO 8601 UTC string. */
  takenAt: string | null;
  coordinates: Coordinates | null;
}

/** A file at a temporary `uri`, for `FileStore.copyIn`. */
export interface PickedFile {
  uri: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface CameraHandle {
  /** Valid once `onReady` was called. */
  takePicture(): Promise<CapturedImage>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  facing: 'back' | 'front';
  isTorchOn: boolean;
  onReady(): void;
  /** Called if the camera cannot start. */
  onError(): void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  /** Never prompts. */
  getPermission(): Promise<PermissionStatus>;
  /** Prompts if the system still allows it. */
  requestPermission(): Promise<PermissionStatus>;
  /** Holds the camera while mounted, so unmount it when its screen loses focus. */
  Preview: ComponentType<CameraPreviewProps>;
}

/** System pickers. Cancelling resolves with null or an empty list. */
export interface Pickers {
  pickPhotos(options?: { limit?: number }): Promise<PickedPhoto[]>;
  /** Picks one library photo as a compressed JPEG. Rejects with `unreadableImage`. */
  pickImageFile(): Promise<PickedFile | null>;
  /** Takes one compressed JPEG with the system camera. Rejects with `permissionDenied`. */
  takePhoto(): Promise<PickedFile | null>;
  pickDocument(): Promise<PickedFile | null>;
  /** Render `DatePicker` to ask for a date, and unmount it in either callback. */
  DatePicker: ComponentType<DatePickerProps>;
}

/** Dates are `yyyy-MM-dd`. iOS draws a calendar in place; Android opens a dialog. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  onChange(date: string): void;
  onCancel(): void;
}

export interface LocationService {
  /**
   * Asks for permission if it is undetermined, then reports fixes until the returned function is
   * called. Reports nothing without permission or with location services off.
   */
  watch(listener: (coordinates: Coordinates) => void): () => void;
}
