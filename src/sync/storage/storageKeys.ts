import type { RecordType } from '@/types/records';

export function getWorkspacePrefix(userId: string): string {
  return `workspace/${userId}/`;
}

export function getWorkspaceKeys(userId: string) {
  const prefix = getWorkspacePrefix(userId);
  return { formatVersion: `${prefix}formatVersion`, clockOffset: `${prefix}clockOffset` };
}

export function getOrganisationKeys(userId: string, orgId: string) {
  const prefix = `${getWorkspacePrefix(userId)}organisations/${orgId}/`;
  return {
    opsPrefix: `${prefix}ops/`,
    cursor: `${prefix}cursor`,
    projectSummaries: `${prefix}projectSummaries`,
    recordsPrefix: `${prefix}records/`,
    getTablePrefix: (type: RecordType) => `${prefix}records/${type}/`,
    getIndexPrefix: (type: RecordType) => `${prefix}records/${type}Index/`,
  };
}

export type OrganisationKeys = ReturnType<typeof getOrganisationKeys>;

export function findStoredOrgIds(userId: string, storedKeys: readonly string[]): string[] {
  const prefix = `${getWorkspacePrefix(userId)}organisations/`;
  const orgIds = storedKeys
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length, key.indexOf('/', prefix.length)));
  return [...new Set(orgIds)];
}
