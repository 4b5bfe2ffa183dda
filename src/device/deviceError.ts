export type DeviceErrorCode =
  'storageFull' | 'fileMissing' | 'unreadableImage' | 'permissionDenied' | 'transferFailed';

/** A device failure that callers can explain to the user or recover from. */
export class DeviceError extends Error {
  readonly code: DeviceErrorCode;

  constructor(code: DeviceErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DeviceError';
    this.code = code;
  }
}

export function isDeviceError(error: unknown, code: DeviceErrorCode): error is DeviceError {
  return error instanceof DeviceError && error.code === code;
}
