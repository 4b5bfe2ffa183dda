import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';

import type { RecordActions } from '@/store/actions/recordActions';
import type { OrganisationStore } from '@/store/organisationStore';
import type { Workspace } from '@/store/workspace';
import type { Membership, Role } from '@/types/api';

interface CurrentOrganisation {
  workspace: Workspace;
  store: OrganisationStore;
  actions: RecordActions;
  orgId: string;
  userId: string;
  role: Role;
}

const WorkspaceContext = createContext<CurrentOrganisation | null>(null);

interface WorkspaceProviderProps {
  workspace: Workspace;
  memberships: readonly Membership[];
  currentOrgId: string;
  children: ReactNode;
}

/** Gives the record hooks their organisation, and names the organisations that sync pulls. */
export function WorkspaceProvider({
  workspace,
  memberships,
  currentOrgId,
  children,
}: WorkspaceProviderProps) {
  const role = memberships.find(({ orgId }) => orgId === currentOrgId)?.role ?? 'viewer';
  const value = useMemo(() => {
    const { store, actions } = workspace.getOrganisation(currentOrgId);
    return { workspace, store, actions, orgId: currentOrgId, userId: workspace.userId, role };
  }, [workspace, currentOrgId, role]);

  useEffect(() => {
    // `useLoadState` reports a failure.
    value.store.load().catch(() => undefined);
  }, [value.store]);

  useEffect(() => {
    const orgIds = memberships
      .filter(({ status }) => status === 'active')
      .map(({ orgId }) => orgId);
    workspace.setOrganisations([
      ...orgIds.filter((orgId) => orgId === currentOrgId),
      ...orgIds.filter((orgId) => orgId !== currentOrgId),
    ]);
  }, [workspace, memberships, currentOrgId]);

  return <WorkspaceContext value={value}>{children}</WorkspaceContext>;
}

export function useCurrentOrganisation(): CurrentOrganisation {
  const value = useContext(WorkspaceContext);
  if (!value) throw new Error('A record hook was called outside WorkspaceProvider');
  return value;
}

export function useWorkspace(): Workspace {
  return useCurrentOrganisation().workspace;
}

/** The actions of the current organisation. The object is stable until that changes. */
export function useActions(): RecordActions {
  return useCurrentOrganisation().actions;
}
