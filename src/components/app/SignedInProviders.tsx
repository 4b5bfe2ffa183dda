import { useEffect, useMemo, type ReactNode } from 'react';

import { showToast } from '@/components/common/Toast';
import { useAccountRefresh } from '@/hooks/useAccountRefresh';
import { useMediaDownloads } from '@/hooks/useMediaDownloads';
import { SignedInUserContext } from '@/hooks/useSession';
import { WorkspaceProvider } from '@/hooks/useWorkspace';
import { getCurrentMembership } from '@/store/session';
import type { Account } from '@/store/sessionStorage';
import type { Workspace } from '@/store/workspace';

interface SignedInProvidersProps {
  account: Account;
  workspace: Workspace;
  children: ReactNode;
}

export function SignedInProviders({ account, workspace, children }: SignedInProvidersProps) {
  const refreshAccount = useAccountRefresh(account.user.id);
  useMediaDownloads(workspace, account.memberships);
  const orgId = getCurrentMembership(account)?.orgId;
  const signedInUser = useMemo(() => ({ account, workspace }), [account, workspace]);

  useEffect(() => {
    // The services stop the workspace when its user signs out.
    workspace.start();
    return workspace.subscribeToNotices(({ type, message }) => {
      if (type === 'accessChanged') void refreshAccount();
      const isFailure = type === 'changeRejected' || type === 'storageFull';
      showToast(message, { type: isFailure ? 'error' : 'info' });
    });
  }, [workspace, refreshAccount]);

  return (
    <SignedInUserContext value={signedInUser}>
      {orgId ? (
        <WorkspaceProvider
          workspace={workspace}
          memberships={account.memberships}
          currentOrgId={orgId}
        >
          {children}
        </WorkspaceProvider>
      ) : (
        children
      )}
    </SignedInUserContext>
  );
}
