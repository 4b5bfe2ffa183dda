import { useQuery } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { createReport, getProjectExportRoute, getReport } from '@/api/reports';
import type { Schemas } from '@/types/api';
import type { Project } from '@/types/records';
import { UserFacingError } from '@/utils/describeError';

import { useServices } from './useServices';
import type { SharedFile } from './useShareFile';
import { useCurrentOrganisation } from './useWorkspace';

const POLL_INTERVAL_MS = 1000;

export type ReportRequest = Omit<Schemas['ReportRequest'], 'timeZone'>;

/** The server refuses a report over its size limits, and a scope that it has not received. */
function rethrowRefusal(error: unknown): never {
  if (hasErrorCode(error, 'invalidRequest')) {
    throw new UserFacingError(
      "The report couldn't be started. If it's very large, choose a gallery or a filter.",
    );
  }
  if (hasErrorCode(error, 'notFound')) {
    throw new UserFacingError("This hasn't synced yet. Try again once it has.");
  }
  throw error;
}

/** Returns a function that starts a report job and resolves with its id. */
export function useStartReport() {
  const { client } = useServices();
  const { orgId } = useCurrentOrganisation();
  return async (request: ReportRequest) => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const report = await createReport(client, orgId, { ...request, timeZone }).catch(
      rethrowRefusal,
    );
    return report.id;
  };
}

/** Polls a report job until it is done, it has failed or a request fails. */
export function useReport(reportId: string) {
  const { client } = useServices();
  const { orgId } = useCurrentOrganisation();
  return useQuery({
    queryKey: ['report', orgId, reportId],
    queryFn: () => getReport(client, { orgId, reportId }),
    refetchInterval: ({ state: { data, error } }) =>
      error || data?.status === 'done' || data?.status === 'failed' ? false : POLL_INTERVAL_MS,
  });
}

export function getProjectExportFile({ id, orgId, name }: Project): SharedFile {
  const route = getProjectExportRoute(orgId, id);
  return { route, fileName: `${name}.zip`, mimeType: 'application/zip' };
}
