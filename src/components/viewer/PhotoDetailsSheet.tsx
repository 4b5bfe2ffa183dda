import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useUploadStatus } from '@/hooks/useSync';
import { useUserName } from '@/hooks/useUserName';
import type { Photo } from '@/types/records';
import { formatDateTime } from '@/utils/dates';
import { UPLOAD_STATE_LABELS } from '@/utils/uploadText';

function formatLocation({ lat, lng }: Photo): string {
  if (lat === undefined || lng === undefined) return 'Not recorded';
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

function PhotoDetails({ photo }: { photo: Photo }) {
  const getUserName = useUserName();
  const upload = useUploadStatus('photo', photo.id);
  const details = [
    { label: 'Taken', value: formatDateTime(photo.takenAt) },
    { label: 'Added by', value: getUserName(photo.createdBy) },
    { label: 'Location', value: formatLocation(photo) },
    { label: 'Size', value: `${photo.width} × ${photo.height} px` },
    { label: 'Upload', value: UPLOAD_STATE_LABELS[upload.state] ?? 'Uploaded' },
  ];
  return (
    <Card className="gap-3.5 p-4">
      {details.map(({ label, value }) => (
        <View key={label} accessible className="flex-row gap-4">
          <Text color="textSecondary">{label}</Text>
          <Text weight="medium" selectable className="flex-1 text-right">
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

interface PhotoDetailsSheetProps {
  isVisible: boolean;
  photo: Photo;
  onClose: () => void;
}

export function PhotoDetailsSheet({ photo, ...sheetProps }: PhotoDetailsSheetProps) {
  return (
    <Sheet title="Photo details" {...sheetProps}>
      <PhotoDetails photo={photo} />
    </Sheet>
  );
}
