import type { Schemas } from '@/types/api';
import type { RecordRef, Snag } from '@/types/records';
import { countOutstanding, countStates } from '@/utils/snagState';

import type { Changes, OpWriter } from './opWriter';

/** One gallery, or the whole project when `galleryId` is absent. */
export interface HandoverScope {
  projectId: string;
  galleryId?: string;
}

export type NewShareLink = HandoverScope & Omit<Schemas['ShareLinkCreate'], 'updatedAt'>;

export interface NewSignOff
  extends
    HandoverScope,
    Pick<
      Schemas['SignOffCreate'],
      'signerName' | 'signerCompany' | 'signerEmail' | 'signature' | 'declaration'
    > {
  /** The list that the signer was shown. */
  snags: readonly Snag[];
}

export function getScopeRef({
  projectId,
  galleryId,
}: HandoverScope): RecordRef<'project' | 'gallery'> {
  return galleryId ? { type: 'gallery', id: galleryId } : { type: 'project', id: projectId };
}

function createSnapshot(snags: readonly Snag[]): Schemas['SignOffSnapshot'] {
  const entries = snags.map(({ id, state, pin, task, gallery }) => {
    const { title, room, trade, dueDate } = task;
    const { snagReference, number } = pin;
    const snag = { snagReference, number, galleryName: gallery.name, title, room, trade, dueDate };
    return [id, { ...snag, state }] as const;
  });
  return { snags: Object.fromEntries(entries) };
}

export function createHandoverActions(writer: OpWriter) {
  function createShareLink({ projectId, galleryId, ...settings }: NewShareLink) {
    const scope = galleryId ? { galleryId } : { projectId };
    return writer.writeNew((id) => [
      writer.buildCreate(
        { type: 'shareLink', id },
        getScopeRef({ projectId, galleryId }),
        { ...scope, ...settings, updatedAt: writer.getTimestamp() },
        { provisional: { projectId } },
      ),
    ]);
  }

  function createSignOff({ snags, ...signOff }: NewSignOff) {
    const scope = getScopeRef(signOff);
    const counts = countStates(snags.map((snag) => snag.state));
    return writer.writeNewWithFile(
      'snapshot.json',
      (path) => writer.context.device.files.writeText(path, JSON.stringify(createSnapshot(snags))),
      (id, path) =>
        writer.buildCreate(
          { type: 'signOff', id },
          scope,
          {
            ...signOff,
            resolvedCount: counts.resolved,
            outstandingCount: countOutstanding(counts),
            createdAt: writer.getTimestamp(),
          },
          {
            file: { path, mimeType: 'application/json' },
            provisional: { scopeName: writer.store.view.get(scope.type, scope.id)?.name ?? '' },
          },
        ),
    );
  }

  return {
    createShareLink,
    updateShareLink: (linkId: string, changes: Omit<Changes<'shareLink'>, 'revoked'>) =>
      writer.write(() => writer.buildUpdate('shareLink', linkId, changes)),
    revokeShareLinks: (linkIds: readonly string[]) =>
      writer.write(() =>
        linkIds.flatMap((id) => writer.buildUpdate('shareLink', id, { revoked: true })),
      ),
    createSignOff,
  };
}
