import { requireMembership } from './accounts/memberships';
import { HttpError } from './errors';
import { storeBlob } from './media';
import { generateId, type ServerState } from './state';
import type { Schemas } from './types';
import { createRequestError, parseInput } from './validation';

const PROGRESS_BY_STATUS = { queued: 0, running: 0.5, done: 1, failed: 0 };

function presentReport(
  id: string,
  { format, blobKey }: { format: Schemas['ReportFormat']; blobKey: string },
  status: Schemas['ReportStatus'],
): Schemas['Report'] {
  return {
    id,
    status,
    progress: PROGRESS_BY_STATUS[status],
    fileName: `Snag report.${format}`,
    blobKey: status === 'done' ? blobKey : undefined,
  };
}

/** The report's file holds the request as JSON, so a test can assert on what was requested. */
export function createReport(state: ServerState, userId: string, orgId: string, body: unknown) {
  const request = parseInput('ReportRequest', body);
  requireMembership(state, userId, orgId);
  if (!request.projectId && !request.galleryId && !request.pinIds) {
    throw createRequestError('projectId, galleryId or pinIds is required');
  }
  const id = generateId(state);
  const blobKey = storeBlob(state, orgId, Buffer.from(JSON.stringify(request)));
  const report = { orgId, format: request.format, blobKey };
  state.reports.set(id, report);
  return presentReport(id, report, 'queued');
}

export function getReport(state: ServerState, userId: string, orgId: string, reportId: string) {
  requireMembership(state, userId, orgId);
  const report = state.reports.get(reportId);
  if (report?.orgId !== orgId) throw new HttpError(404, 'notFound', 'This report was not found.');
  return presentReport(reportId, report, state.reportOutcome);
}
