import type { UploadState } from '@/types/sync';

/** An uploaded file needs no label. */
export const UPLOAD_STATE_LABELS: Record<UploadState, string | undefined> = {
  local: 'Waiting to upload',
  uploading: 'Uploading',
  failed: 'Upload failed',
  uploaded: undefined,
};
