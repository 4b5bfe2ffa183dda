import { FlashList } from '@shopify/flash-list';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { showToast } from '@/components/common/Toast';
import { sizes } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDevice } from '@/hooks/useDevice';
import type { SyncIssue, UnsentChange } from '@/types/sync';
import { formatDateTime } from '@/utils/dates';

import { ChangeThumbnail } from './ChangeThumbnail';

interface IssueDetailsSheetProps {
  isVisible: boolean;
  issue: SyncIssue;
  onClose: () => void;
}

/** Lists the issue and its dependants, so that every text and file can be taken out. */
export function IssueDetailsSheet({ issue, ...sheetProps }: IssueDetailsSheetProps) {
  return (
    <Sheet
      title="On this phone"
      subtitle={issue.locationName}
      height="70%"
      isScrollable={false}
      {...sheetProps}
    >
      <FlashList
        data={[issue, ...issue.dependants]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ChangeRow change={item} />}
        contentContainerStyle={{ paddingHorizontal: sizes.page }}
      />
    </Sheet>
  );
}

function ChangeRow({ change: { title, text, file, createdAt } }: { change: UnsentChange }) {
  const device = useDevice();
  const saveCopy = useAsyncAction(device.sharing.shareFile);
  const copyText = useAsyncAction(async (value: string) => {
    await device.copyToClipboard(value);
    showToast('Text copied.');
  });
  return (
    <ListRow
      leading={file && <ChangeThumbnail file={file} />}
      title={title}
      subtitle={text ?? formatDateTime(createdAt)}
      trailing={
        <View>
          {file && (
            <IconButton
              icon={Share}
              label={`Save a copy of ${title}`}
              onPress={() => saveCopy.run(file)}
            />
          )}
          {!file && text !== undefined && (
            <IconButton
              icon={Copy}
              label={`Copy the text of ${title}`}
              onPress={() => copyText.run(text)}
            />
          )}
        </View>
      }
    />
  );
}
