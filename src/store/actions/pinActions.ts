import fieldLimits from '@/constants/fieldLimits.json';
import type { PickedFile } from '@/device/captureTypes';
import { createEmptyTask } from '@/sync/applyOp';
import type { Schemas } from '@/types/api';
import type { Pin, PinStatus } from '@/types/records';
import { UserFacingError } from '@/utils/describeError';

import { deleteWithFile } from './deleteWithFile';
import type { Changes, OpWriter } from './opWriter';

export const MAX_ATTACHMENTS_PER_PIN = 10;

export type TaskChanges = Changes<'pinTask'>;
type Position = Pick<Pin, 'x' | 'y'>;

export function createPinActions(writer: OpWriter) {
  const { store, context } = writer;
  const { view } = store;

  /** Counts queued creates, because a pin that was deleted offline still uses its number. */
  function getProvisionalNumber(photoId: string): number {
    const queuedNumbers = store.queue.index
      .listPhotoOps(photoId)
      .map((op) => op.provisional?.number ?? 0);
    const numbers = view.getChildren('pin', photoId).map((pin) => pin.number);
    const lastPinNumber = view.get('photo', photoId)?.lastPinNumber ?? 0;
    return Math.max(lastPinNumber, ...numbers, ...queuedNumbers) + 1;
  }

  function buildTaskUpdate(pinId: string, changes: TaskChanges) {
    const task = view.getUnchecked('pinTask', pinId) ?? createEmptyTask(pinId);
    return writer.buildUpdate('pinTask', pinId, changes, task);
  }

  function addNote(pinId: string, note: Omit<Schemas['PinNoteCreate'], 'pinId' | 'createdAt'>) {
    return writer.writeNew((id) => [
      writer.buildCreate(
        { type: 'pinNote', id },
        { type: 'pin', id: pinId },
        { pinId, ...note, createdAt: writer.getTimestamp() },
      ),
    ]);
  }

  function assertAttachmentFits(pinId: string, sizeBytes: number): void {
    if (sizeBytes > fieldLimits.fileSize) throw new UserFacingError('File too large (max 25 MB)');
    const files = view.getChildren('attachment', pinId).filter(({ purpose }) => purpose === 'file');
    if (files.length >= MAX_ATTACHMENTS_PER_PIN) {
      throw new UserFacingError(`A pin can have up to ${MAX_ATTACHMENTS_PER_PIN} attachments.`);
    }
  }

  /** Refuses a file over 25 MB, or an eleventh file, before anything is stored. */
  async function addAttachment(pinId: string, file: PickedFile): Promise<string> {
    assertAttachmentFits(pinId, file.sizeBytes);
    const fileName = Array.from(file.fileName.trim() || 'File')
      .slice(-fieldLimits.fileName)
      .join('');
    const mimeType = file.mimeType || 'application/octet-stream';
    let { sizeBytes } = file;
    return writer.writeNewWithFile(
      fileName,
      async (path) => {
        await context.device.files.copyIn(file.uri, path);
        // A picker can report no size, or a wrong one, for a file in cloud storage.
        sizeBytes = (await context.device.files.getSize(path)) ?? sizeBytes;
      },
      (id, path) => {
        assertAttachmentFits(pinId, sizeBytes);
        return writer.buildCreate(
          { type: 'attachment', id },
          { type: 'pin', id: pinId },
          { pinId, fileName, mimeType, sizeBytes, createdAt: writer.getTimestamp() },
          { file: { path, mimeType } },
        );
      },
    );
  }

  return {
    /** `task` holds details to start with, such as the room carried over from the last snag. */
    createPin: (photoId: string, { x, y }: Position, task: TaskChanges = {}) =>
      writer.writeNew((id) => [
        writer.buildCreate(
          { type: 'pin', id },
          { type: 'photo', id: photoId },
          { photoId, x, y, updatedAt: writer.getTimestamp() },
          { provisional: { number: getProvisionalNumber(photoId) } },
        ),
        ...buildTaskUpdate(id, task),
      ]),
    movePin: (pinId: string, { x, y }: Position) =>
      writer.write(() => writer.buildUpdate('pin', pinId, { x, y })),
    /** Resolves or reopens. Skips pins that have been deleted. */
    setPinStatus: (pinIds: readonly string[], status: PinStatus) =>
      writer.write(() =>
        pinIds
          .filter((id) => view.get('pin', id))
          .flatMap((id) => writer.buildUpdate('pin', id, { status })),
      ),
    deletePin: (pinId: string) => writer.write(() => writer.buildDelete('pin', pinId)),
    updateTasks: (pinIds: readonly string[], changes: TaskChanges) =>
      writer.write(() => pinIds.flatMap((id) => buildTaskUpdate(id, changes))),

    addNote: (pinId: string, text: string, { isShared = false } = {}) =>
      addNote(pinId, { text, isShared }),
    /** Returns a snag that is ready to check to its trade, whose link shows `reason`. */
    sendBackFix: (pinId: string, reason: string) =>
      addNote(pinId, { text: reason, rejectsFix: true }),
    unshareNote: (noteId: string) =>
      writer.write(() => writer.buildUpdate('pinNote', noteId, { isShared: false })),

    addAttachment,
    deleteAttachment: (attachmentId: string) =>
      deleteWithFile(writer, 'attachment', [attachmentId]),
  };
}
