import fieldLimits from '@/constants/fieldLimits.json';

import { findActiveMember, requireMembership } from './accounts/memberships';
import { HttpError } from './errors';
import { generateToken, type ServerState } from './state';
import type { ServerResponse } from './types';
import { createRequestError, parseInput } from './validation';

export function storeBlob(state: ServerState, orgId: string, bytes: Uint8Array): string {
  const blobKey = generateToken(state);
  state.blobs.set(blobKey, { orgId, bytes });
  return blobKey;
}

/** Multipart values arrive as text. */
function parseSize(value: unknown): number | undefined {
  return value === undefined ? undefined : Number(value);
}

function parseUpload(body: unknown) {
  const fields: Record<string, unknown> = { ...(body as object) };
  if (!ArrayBuffer.isView(fields.file)) throw createRequestError('file: is required');
  const bytes = new Uint8Array(fields.file.buffer, fields.file.byteOffset, fields.file.byteLength);
  const offset = parseSize(fields.offset);
  const totalSize = parseSize(fields.totalSize);
  if (Math.max(bytes.length, totalSize ?? 0) > fieldLimits.fileSize) {
    throw new HttpError(413, 'tooLarge', 'File too large (max 25 MB)');
  }
  return { ...parseInput('MediaUpload', { ...fields, offset, totalSize, file: '' }), bytes };
}

export function uploadMedia(state: ServerState, userId: string, body: unknown): ServerResponse {
  const { orgId, uploadId, offset, totalSize, bytes } = parseUpload(body);
  if (requireMembership(state, userId, orgId).role === 'viewer') {
    throw new HttpError(403, 'forbidden', 'Your role does not allow uploads.');
  }
  if (uploadId === undefined) {
    return { status: 201, body: { blobKey: storeBlob(state, orgId, bytes) } };
  }
  if (offset === undefined || totalSize === undefined || offset + bytes.length > totalSize) {
    throw createRequestError('offset and totalSize must locate the part within the file');
  }

  const uploadKey = `${orgId}:${userId}:${uploadId}`;
  const upload = state.uploads.get(uploadKey) ?? { bytes: new Uint8Array() };
  state.uploads.set(uploadKey, upload);
  if (offset === upload.bytes.length) upload.bytes = Buffer.concat([upload.bytes, bytes]);
  if (upload.bytes.length < totalSize) {
    return { status: 202, body: { receivedBytes: upload.bytes.length } };
  }
  upload.blobKey ??= storeBlob(state, orgId, upload.bytes);
  return { status: 201, body: { blobKey: upload.blobKey } };
}

/** Serves the stored bytes for every `size`: this server builds no renditions. */
export function getMedia(state: ServerState, userId: string, blobKey: string): ServerResponse {
  const blob = state.blobs.get(blobKey);
  const organisation = blob && state.organisations.get(blob.orgId);
  if (!blob || !organisation || !findActiveMember(organisation, userId)) {
    throw new HttpError(404, 'notFound', 'This file was not found.');
  }
  return { status: 200, headers: { 'content-type': 'application/octet-stream' }, body: blob.bytes };
}
