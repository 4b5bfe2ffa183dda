import pLimit from 'p-limit';

import { RequestFailedError } from '@/api/errors';
import { uploadMedia } from '@/api/media';

import { awaitsUpload, type FileOp } from './ops';
import { handleRequestFailure } from './requestFailures';
import type { Replica, SyncContext } from './syncContext';

const BATCH_SIZE = 10;
const PARALLEL_UPLOAD_COUNT = 3;
const MAX_WHOLE_FILE_BYTES = 4 * 1024 * 1024;
export const PART_BYTES = 2 * 1024 * 1024;
/** Responses that do not advance the offset: the server reports one when it lost the parts. */
const MAX_STALLED_PART_COUNT = 2;

/** Uploads the next files in queue order. Returns false if no file was due. */
export async function uploadBatch(context: SyncContext, replica: Replica): Promise<boolean> {
  const batch = replica.queue
    .listPending()
    .filter((op) => awaitsUpload(op) && !context.backoff.isDelayed(op))
    .slice(0, BATCH_SIZE);

  const limitUploads = pLimit(PARALLEL_UPLOAD_COUNT);
  const errors: unknown[] = [];
  // Running uploads finish before an error is thrown, so that none outlives its cycle.
  await Promise.all(
    batch.map(({ id }) =>
      limitUploads(async () => {
        if (errors.length > 0) return;
        await uploadOpFile(context, replica, id).catch((error: unknown) => errors.push(error));
      }),
    ),
  );
  if (errors.length > 0) throw errors[0];
  return batch.length > 0;
}

async function uploadOpFile(context: SyncContext, replica: Replica, opId: string): Promise<void> {
  const { queue } = replica;
  if (queue.get(opId)?.file?.needsCompression) await context.files.compress(queue, opId);
  const op = queue.get(opId);
  if (!op || op.failure || !awaitsUpload(op)) return;

  const totalSize = await context.device.files.getSize(op.file.path);
  if (totalSize === null) return queue.update([op], () => ({ failure: { reason: 'fileMissing' } }));

  try {
    context.reportUploadProgress(
      op.entityId,
      (op.file.upload?.receivedBytes ?? 0) / (totalSize || 1),
    );
    const blobKey = await sendFile(context, replica, op, totalSize);
    await queue.update([op], ({ payload }) => ({ payload: { ...payload, blobKey } }));
  } catch (error) {
    await handleRequestFailure(context, replica, [op], error);
  } finally {
    context.reportUploadProgress(op.entityId, undefined);
  }
}

/** Returns the blob key. Stores the offset after each part, so a retry resends at most one. */
async function sendFile(context: SyncContext, replica: Replica, op: FileOp, totalSize: number) {
  const isSentInParts = totalSize > MAX_WHOLE_FILE_BYTES;
  const uploadId = op.file.upload?.id ?? context.device.createId();
  let offset = op.file.upload?.receivedBytes ?? 0;
  let stalledPartCount = 0;

  while (stalledPartCount <= MAX_STALLED_PART_COUNT) {
    const partOffset = offset;
    const length = isSentInParts ? Math.min(PART_BYTES, totalSize - offset) : totalSize;
    const result = await uploadMedia(context.client, context.device.files, {
      orgId: replica.orgId,
      path: op.file.path,
      mimeType: op.file.mimeType,
      part: isSentInParts ? { uploadId, offset, length, totalSize } : undefined,
      signal: context.signal,
      onProgress: (fraction) =>
        context.reportUploadProgress(
          op.entityId,
          (partOffset + fraction * length) / (totalSize || 1),
        ),
    });
    if ('blobKey' in result) return result.blobKey;

    offset = result.receivedBytes;
    const upload = { id: uploadId, receivedBytes: offset };
    // Progress resets the attempts, or a weak signal would exhaust them within one large file.
    const hasProgressed = offset > partOffset;
    if (!hasProgressed) stalledPartCount += 1;
    await replica.queue.update([op], ({ attempts }) => ({
      file: { ...op.file, upload },
      attempts: hasProgressed ? 0 : attempts,
    }));
  }
  throw new RequestFailedError(`Upload ${uploadId} does not advance from offset ${offset}`);
}
