import { HttpError } from '../errors';
import type { RecordStore } from '../records/recordStore';
import type { Organisation, ServerState } from '../state';
import type { Schemas } from '../types';

export interface LinkScope {
  organisation: Organisation;
  records: RecordStore;
  link: Schemas['ShareLink'];
  project: Schemas['Project'];
}

export function requireLinkScope(state: ServerState, token: string): LinkScope {
  for (const organisation of state.organisations.values()) {
    const { records } = organisation;
    const link = records.list('shareLinks').find((candidate) => candidate.token === token);
    const project = link && records.find('projects', link.projectId);
    const isExpired = link?.expiresAt !== undefined && Date.parse(link.expiresAt) <= state.now();
    if (link && project && !link.revoked && !isExpired) {
      return { organisation, records, link, project };
    }
  }
  throw new HttpError(404, 'linkUnavailable', 'This link is no longer available');
}

export function listLinkGalleries({ records, link }: LinkScope): Schemas['Gallery'][] {
  return records
    .list('galleries')
    .filter(({ id, projectId }) => projectId === link.projectId && id === (link.galleryId ?? id));
}

export function listLinkPins(scope: LinkScope): Schemas['Pin'][] {
  const { records, link } = scope;
  const galleryIds = new Set(listLinkGalleries(scope).map((gallery) => gallery.id));
  return records.list('pins').filter((pin) => {
    const trade = records.find('pinTasks', pin.id)?.trade;
    const matchesTrade = !link.trade || trade?.toLowerCase() === link.trade.toLowerCase();
    return matchesTrade && galleryIds.has(records.find('photos', pin.photoId)?.galleryId ?? '');
  });
}
