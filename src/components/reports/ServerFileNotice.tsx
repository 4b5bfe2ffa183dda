import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { Notice } from '@/components/common/Notice';
import { useSyncStatus } from '@/hooks/useSync';
import { formatCount } from '@/utils/format';

/** The server builds the file, so it needs a connection and lacks the changes not yet sent. */
export function ServerFileNotice({ fileKind }: { fileKind: 'report' | 'export' }) {
  const { isOffline, pendingCount, issueCount } = useSyncStatus();
  const unsentCount = pendingCount + issueCount;
  if (isOffline) {
    const message = `You're offline. You'll need signal to create the ${fileKind}.`;
    return <Notice tone="warning" icon={CloudOff} message={message} />;
  }
  if (unsentCount === 0) return null;
  const changes = formatCount(unsentCount, "change hasn't", "changes haven't");
  const message = `${changes} synced yet and will be missing from the ${fileKind}.`;
  return <Notice tone="warning" icon={CloudUpload} message={message} />;
}
