import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { awaitsUpload } from '@/sync/ops';

import { useDevice } from './useDevice';
import { useSignedInUser } from './useSession';

/** The bytes that wait to be uploaded. They are measured again when `uploadCount` changes. */
export function useRemainingUploadBytes(uploadCount: number): number {
  const { files } = useDevice();
  const { account, workspace } = useSignedInUser();

  async function measureRemainingBytes() {
    const ops = account.memberships
      .filter(({ status }) => status === 'active')
      .flatMap(({ orgId }) => workspace.getOrganisation(orgId).store.queue.listPending());
    let totalBytes = 0;
    for (const { file } of ops.filter(awaitsUpload)) {
      totalBytes += ((await files.getSize(file.path)) ?? 0) - (file.upload?.receivedBytes ?? 0);
    }
    return totalBytes;
  }

  const { data = 0 } = useQuery({
    queryKey: ['remainingUploadBytes', uploadCount],
    queryFn: measureRemainingBytes,
    placeholderData: keepPreviousData,
  });
  return data;
}
