import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import type { SheetOption } from '@/components/common/OptionRow';
import { showToast } from '@/components/common/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useKeepOnPhone } from '@/hooks/useKeepOnPhone';
import { formatCount, joinDetails } from '@/utils/format';

/** The project menu's "Keep on this phone" row, which shows the download's progress. */
export function useKeepOnPhoneOption(projectId: string): SheetOption {
  const { isKept, setKept, storedCount, totalCount, isStorageFull } = useKeepOnPhone(projectId);
  const toggle = useAsyncAction(async () => {
    await setKept(!isKept);
    showToast(isKept ? 'No longer kept on this phone.' : 'Photos download while you have signal.');
  });

  if (!isKept) {
    return {
      label: 'Keep on this phone',
      description: 'Download full photos for a site with no signal',
      icon: CloudDownload,
      onPress: toggle.run,
    };
  }
  return {
    label: 'Stop keeping on this phone',
    description: joinDetails(
      `${storedCount} of ${formatCount(totalCount, 'photo')} downloaded`,
      isStorageFull && "This phone's storage is full",
    ),
    icon: CloudOff,
    onPress: toggle.run,
  };
}
