import { enforceRateLimit, HttpError } from '../errors';
import { storeBlob } from '../media';
import { generateId, getTimestamp, type ServerState } from '../state';
import { parseInput } from '../validation';
import { listLinkPins, requireLinkScope, type LinkScope } from './linkScope';

export interface LinkComment {
  name: string;
  text: string;
  pinId?: string;
}

export interface FixReport {
  name: string;
  pinId: string;
  text?: string;
  photo?: Uint8Array;
}

const POST_LIMIT = { limit: 10, windowMs: 60_000 };

function stripHtmlTags(text = ''): string {
  return text.replace(/<\/?[a-z][^<>]*>/gi, '');
}

/** Checks the scope and the rate limit, counts the post, and returns its record fields. */
function acceptPost(state: ServerState, scope: LinkScope, name: string, pinId?: string) {
  const { records, link, project } = scope;
  const clientName = parseInput('DisplayName', stripHtmlTags(name));
  if (project.archived) throw new HttpError(403, 'commentsClosed', 'Comments are closed.');
  if (pinId && !listLinkPins(scope).some((pin) => pin.id === pinId)) {
    throw new HttpError(404, 'notFound', 'This snag was not found.');
  }
  const postTimesMs = state.postTimesMsByLinkId.get(link.id) ?? [];
  enforceRateLimit(postTimesMs, POST_LIMIT, state.now());

  state.postTimesMsByLinkId.set(link.id, [...postTimesMs, state.now()]);
  records.save('shareLinks', { ...link, commentCount: link.commentCount + 1 });
  return { clientName, shareLinkId: link.id, createdAt: getTimestamp(state) };
}

function savePinPost(
  state: ServerState,
  scope: LinkScope,
  { name, pinId, text }: Required<LinkComment>,
  type: 'commented' | 'fixReported',
): void {
  const post = { ...acceptPost(state, scope, name, pinId), pinId };
  scope.records.save('pinNotes', {
    ...post,
    id: generateId(state),
    text,
    source: 'client',
    isShared: false,
    reportsFix: type === 'fixReported',
    rejectsFix: false,
  });
  const excerpt = text || undefined;
  scope.records.save('pinEvents', { ...post, id: generateId(state), type, excerpt });
}

export function postLinkComment(state: ServerState, token: string, comment: LinkComment): void {
  const scope = requireLinkScope(state, token);
  const { name, pinId } = comment;
  const text = parseInput('CommentText', stripHtmlTags(comment.text));
  if (pinId) {
    savePinPost(state, scope, { name, pinId, text }, 'commented');
    return;
  }
  const post = acceptPost(state, scope, name);
  scope.records.save('galleryComments', { ...post, id: generateId(state), text });
}

export function postFixReport(state: ServerState, token: string, report: FixReport): void {
  const scope = requireLinkScope(state, token);
  if (!scope.link.allowFixReports) {
    throw new HttpError(403, 'forbidden', 'This link does not take fix reports.');
  }
  const { name, pinId, photo } = report;
  savePinPost(state, scope, { name, pinId, text: stripHtmlTags(report.text) }, 'fixReported');
  if (!photo) return;
  scope.records.save('attachments', {
    id: generateId(state),
    pinId,
    fileName: 'fix.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: photo.length,
    blobKey: storeBlob(state, scope.organisation.details.id, photo),
    purpose: 'fixPhoto',
    createdAt: getTimestamp(state),
  });
}
