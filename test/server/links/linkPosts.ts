import { enforceRateLimit, HttpError } from '../errors';
import { storeBlob } from '../media';
import { generateId, getTimestamp, type ServerState } from '../state';
import type { Schemas } from '../types';
import { parseInput } from '../validation';
import { listLinkPins, requireLinkScope, type LinkScope } from './linkScope';
import { getSnagState, presentComment } from './linkView';

export type LinkComment = Schemas['LinkCommentCreate'];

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

function requireLinkPin(scope: LinkScope, pinId: string): Schemas['Pin'] {
  const pin = listLinkPins(scope).find((candidate) => candidate.id === pinId);
  if (!pin) throw new HttpError(404, 'notFound', 'This snag was not found.');
  return pin;
}

/** Checks the archive state and the rate limit, counts the post, and returns its record fields. */
function acceptPost(state: ServerState, scope: LinkScope, name: string) {
  const { records, link, project } = scope;
  const clientName = parseInput('DisplayName', stripHtmlTags(name));
  if (project.archived) throw new HttpError(403, 'commentsClosed', 'Comments are closed.');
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
): Schemas['LinkComment'] {
  const post = { ...acceptPost(state, scope, name), pinId };
  const note = scope.records.save('pinNotes', {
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
  return presentComment(scope.records, note);
}

export function postLinkComment(state: ServerState, token: string, body: unknown) {
  const scope = requireLinkScope(state, token);
  const { name, pinId, ...comment } = parseInput('LinkCommentCreate', body);
  const text = parseInput('CommentText', stripHtmlTags(comment.text));
  if (pinId) {
    requireLinkPin(scope, pinId);
    return savePinPost(state, scope, { name, pinId, text }, 'commented');
  }
  const fields = { ...acceptPost(state, scope, name), id: generateId(state), text };
  return presentComment(scope.records, scope.records.save('galleryComments', fields));
}

export function postFixReport(state: ServerState, token: string, report: FixReport) {
  const scope = requireLinkScope(state, token);
  if (!scope.link.allowFixReports) {
    throw new HttpError(404, 'notFound', 'This link does not take fix reports.');
  }
  const { pinId, photo, ...fields } = report;
  const { name, text } = parseInput('LinkFixReportCreate', fields);
  if (getSnagState(scope.records, requireLinkPin(scope, pinId)) !== 'open') {
    throw new HttpError(409, 'conflict', 'This snag is resolved or already awaits a check.');
  }
  const post = { name, pinId, text: stripHtmlTags(text) };
  const comment = savePinPost(state, scope, post, 'fixReported');
  if (photo) {
    scope.records.save('attachments', {
      id: generateId(state),
      pinId,
      fileName: 'fix.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: photo.length,
      blobKey: storeBlob(state, scope.organisation.details.id, photo),
      purpose: 'fixPhoto',
      createdAt: comment.createdAt,
    });
  }
  return comment;
}
