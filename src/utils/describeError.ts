import { ApiError, RequestFailedError } from '@/api/errors';
import { DeviceError, type DeviceErrorCode } from '@/device/deviceError';
import type { ErrorCode } from '@/types/api';

import { formatCount } from './format';

/** An error whose message is written for the user and is shown as it is. */
export class UserFacingError extends Error {}

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Please try again.';
const NO_CONNECTION_MESSAGE = "Can't connect. Check your signal and try again.";

const API_ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalidRequest: "That wasn't accepted. Check what you entered and try again.",
  unauthorised: 'Please sign in again.',
  forbidden: "Your role doesn't allow that.",
  notFound: 'That no longer exists. Someone may have removed it.',
  tooLarge: 'File too large (max 25 MB)',
  unsupportedMedia: "That kind of file can't be used here.",
  codeInvalid: "That code isn't right. Check the latest one we sent you.",
  codeExpired: 'That code has expired. Ask for a new one.',
  lastOwner: 'An organisation needs an owner. Make someone else an owner first.',
  alreadyMember: 'That person is already a member or has been invited.',
  mailFailed: "We couldn't send the e-mail. Check the address and try again.",
  storageFull: "The server's storage is full. Tell whoever runs it.",
};

const DEVICE_ERROR_MESSAGES: Record<DeviceErrorCode, string> = {
  storageFull: "Not saved: this phone's storage is full. Free some space and try again.",
  fileMissing: 'That file is no longer on this phone.',
  unreadableImage: "That photo couldn't be read. Try a different one.",
  permissionDenied: 'Snaglens needs permission for that. You can allow it in Settings.',
  transferFailed: NO_CONNECTION_MESSAGE,
};

function describeApiError({ code, retryAfterSeconds = 1 }: ApiError): string {
  if (code === 'rateLimited') {
    const minuteCount = Math.ceil(retryAfterSeconds / 60);
    const delay =
      minuteCount > 60
        ? formatCount(Math.ceil(minuteCount / 60), 'hour')
        : formatCount(minuteCount, 'minute');
    return `Too many tries. Try again in ${delay}.`;
  }
  return API_ERROR_MESSAGES[code] ?? 'The server had a problem. Please try again.';
}

/** Returns a sentence for the user. It never contains a technical message. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof ApiError) return describeApiError(error);
  if (error instanceof RequestFailedError) return NO_CONNECTION_MESSAGE;
  if (error instanceof DeviceError) return DEVICE_ERROR_MESSAGES[error.code];
  return UNKNOWN_ERROR_MESSAGE;
}
