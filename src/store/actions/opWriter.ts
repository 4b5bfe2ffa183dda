import { isDeviceError } from '@/device/deviceError';
import { STORAGE_FULL_NOTICE } from '@/sync/notices';
import type { Entity, OpDraft } from '@/sync/ops';
import type { SyncContext } from '@/sync/syncContext';
import type { Schemas } from '@/types/api';
import type { RecordRef, Records, RecordType } from '@/types/records';
import { UserFacingError } from '@/utils/describeError';

import type { OrganisationStore } from '../organisationStore';

interface CreatePayloads {
  project: Schemas['ProjectCreate'];
  gallery: Schemas['GalleryCreate'];
  photo: Omit<Schemas['PhotoCreate'], 'blobKey'>;
  pin: Schemas['PinCreate'];
  pinNote: Schemas['PinNoteCreate'];
  attachment: Omit<Schemas['AttachmentCreate'], 'blobKey'>;
  stroke: Schemas['StrokeCreate'];
  shareLink: Schemas['ShareLinkCreate'];
  signOff: Omit<Schemas['SignOffCreate'], 'blobKey'>;
}

interface UpdatePayloads {
  project: Schemas['ProjectUpdate'];
  gallery: Schemas['GalleryUpdate'];
  photo: Schemas['PhotoUpdate'];
  pin: Schemas['PinUpdate'];
  pinTask: Schemas['PinTaskUpdate'];
  pinNote: Schemas['PinNoteUpdate'];
  shareLink: Schemas['ShareLinkUpdate'];
}

/** An omitted field keeps its value; null or blank text clears it. */
export type Changes<Type extends keyof UpdatePayloads> = Omit<UpdatePayloads[Type], 'updatedAt'>;

/** Runs `task`, and converts a storage failure into a message for the user. */
export async function explainFailure<Result>(task: () => Promise<Result>): Promise<Result> {
  try {
    return await task();
  } catch (cause) {
    if (cause instanceof UserFacingError) throw cause;
    const message = isDeviceError(cause, 'storageFull')
      ? STORAGE_FULL_NOTICE.message
      : 'This could not be saved on your phone. Please try again.';
    throw new UserFacingError(message, { cause });
  }
}

/** Trims text, and replaces blank text by `blankValue`. Drops undefined fields. */
function normaliseFields(fields: object, blankValue: null | undefined) {
  const entries = Object.entries(fields).map(([field, value]: [string, unknown]) => [
    field,
    typeof value === 'string' ? value.trim() || blankValue : value,
  ]);
  return Object.fromEntries(
    entries.filter(([, value]) => value !== undefined),
  ) as OpDraft['payload'];
}

/** Builds ops against the current view and appends them to one organisation's queue. */
export class OpWriter {
  readonly store: OrganisationStore;
  readonly context: SyncContext;
  readonly userId: string;
  private readonly onAppend: () => void;

  constructor(
    store: OrganisationStore,
    context: SyncContext,
    userId: string,
    onAppend: () => void,
  ) {
    this.store = store;
    this.context = context;
    this.userId = userId;
    this.onAppend = onAppend;
  }

  /** Resolves once the ops are stored and shown. `buildDrafts` sees every earlier change. */
  write(buildDrafts: () => OpDraft[]): Promise<void> {
    return explainFailure(async () => {
      await this.store.load();
      await this.store.queue.append(buildDrafts);
      this.onAppend();
    });
  }

  /** Like `write` for one new record. Resolves with its id. */
  async writeNew(buildDrafts: (id: string) => OpDraft[]): Promise<string> {
    const id = this.context.device.createId();
    await this.write(() => buildDrafts(id));
    return id;
  }

  /** Like `writeNew`, after `storeFile` has written the record's file at a new path. */
  writeNewWithFile(
    fileName: string,
    storeFile: (path: string) => Promise<void>,
    buildDraft: (id: string, path: string) => OpDraft,
  ): Promise<string> {
    return explainFailure(async () => {
      await this.store.load();
      const path = await this.context.files.createPath(fileName);
      try {
        await storeFile(path);
        return await this.writeNew((id) => [buildDraft(id, path)]);
      } catch (error) {
        await this.context.files.deleteUnreferenced([path]);
        throw error;
      }
    });
  }

  getTimestamp(earlierTimestamp?: string): string {
    return this.context.clock.getTimestamp(earlierTimestamp);
  }

  requireRecord<Type extends RecordType>(type: Type, id: string): Records[Type] {
    const record = this.store.view.get(type, id);
    if (!record) throw new UserFacingError('This has been deleted, so it can’t be changed.');
    return record;
  }

  /**
   * The op is queued even if `parent` has just been deleted. The server then rejects it, which
   * keeps the user's photo or text in Sync issues.
   */
  buildCreate<Type extends keyof CreatePayloads>(
    { type, id }: RecordRef<Type>,
    parent: RecordRef | undefined,
    payload: CreatePayloads[Type],
    extras?: Pick<OpDraft, 'file' | 'provisional'>,
  ): OpDraft {
    return {
      entity: type,
      entityId: id,
      action: 'create',
      payload: normaliseFields(payload, undefined),
      locationName: parent && this.getLocationName(parent),
      ...extras,
    };
  }

  /** Returns an op with the fields that differ, or none if nothing does. */
  buildUpdate<Type extends keyof UpdatePayloads>(
    type: Type,
    id: string,
    changes: Changes<Type>,
    record: Records[Type] = this.requireRecord(type, id),
  ): OpDraft[] {
    const currentFields: Record<string, unknown> = { ...record };
    const changedEntries = Object.entries(normaliseFields(changes, null)).filter(
      ([field, value]) => (currentFields[field] ?? null) !== value,
    );
    if (changedEntries.length === 0) return [];
    const updatedAt = this.getTimestamp('updatedAt' in record ? record.updatedAt : undefined);
    const payload = { ...Object.fromEntries(changedEntries), updatedAt };
    const locationName = this.getLocationName({ type: type === 'pinTask' ? 'pin' : type, id });
    return [{ entity: type, entityId: id, action: 'update', payload, locationName }];
  }

  /** Returns no op for a record that is already deleted. */
  buildDelete(type: Entity, id: string): OpDraft[] {
    if (!this.store.view.get(type, id)) return [];
    const locationName = this.getLocationName({ type, id });
    return [{ entity: type, entityId: id, action: 'delete', payload: {}, locationName }];
  }

  getLocationName(ref: RecordRef): string | undefined {
    const { view } = this.store;
    const names = [
      view.findAncestor('gallery', ref)?.name,
      view.findAncestor('project', ref)?.name,
    ];
    return names.filter(Boolean).join(' · ') || undefined;
  }
}
