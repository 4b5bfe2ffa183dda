import type { Schemas } from '@/types/api';

import { sendRequest, type ApiClient } from './client';

export function createReport(client: ApiClient, orgId: string, body: Schemas['ReportRequest']) {
  return sendRequest(client, 'post', '/organisations/{orgId}/reports', { path: { orgId }, body });
}

export function getReport(client: ApiClient, path: { orgId: string; reportId: string }) {
  return sendRequest(client, 'get', '/organisations/{orgId}/reports/{reportId}', { path });
}

export function getProjectExportRoute(orgId: string, projectId: string): string {
  return `/organisations/${orgId}/projects/${projectId}/export`;
}
