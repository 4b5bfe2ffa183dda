import { useQuery } from '@tanstack/react-query';

import { createReport, getProjectExportRoute, getReport } from '@/api/reports';
import type { Schemas } from '@/types/api';
import type { Project } from '@/types/records';
import { UserFacingError } from '@/utils/describeError';

import { useServices } from './useServices';
import type { SharedFile } from './useShareFile';
import { useCurrentOrganisation } from './useWorkspace';

const POLL_INTERVAL_MS = 700;
/** The contract's `maxItems` for `pinIds`. */
const MAX_PIN_ID_COUNT = 20_000;

export type ReportRequest = Omit<Schemas['ReportRequest'], 'timeZone'>;

/** Returns a function that starts a report job and resolves with its id. */
export function useStartReport() {
  const { client } = useServices();
  const { orgId } = useCurrentOrganisation();
  return async (request: ReportRequest) => {
    if ((request.pinIds?.length ?? 0) > MAX_PIN_ID_COUNT) {
      throw new UserFacingError('Too many snags for one report. Choose a project or a filter.');
    }
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    return (await createReport(client, orgId, { ...request, timeZone })).id;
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
