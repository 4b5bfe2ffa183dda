import { awaitsUpload, selectWithDependants } from '@/sync/ops';

import type { OpWriter } from './opWriter';

/**
 * Deletes photos or attachments. One whose file was not uploaded yet never reaches the server:
 * its ops are removed once the delete is durable, and its file with them.
 */
export async function deleteWithFile(
  writer: OpWriter,
  type: 'photo' | 'attachment',
  ids: readonly string[],
): Promise<void> {
  await writer.write(() => ids.flatMap((id) => writer.buildDelete(type, id)));
  const { queue } = writer.store;
  const deletedIds = new Set(ids);
  // In sequence order the delete op goes last, so a crash cannot bring the record back.
  const selectCancelledOps = () =>
    selectWithDependants(queue.list(), (op) => awaitsUpload(op) && deletedIds.has(op.entityId));
  // If this write fails, the queued delete still takes effect on the server.
  await writer.context.files.removeOps(queue, selectCancelledOps).catch(() => undefined);
}
