import { View } from 'react-native';

import { useChildren } from '@/hooks/useRecords';
import { canChangeOwned, type Permissions } from '@/utils/permissions';

import { AttachmentRow } from './AttachmentRow';

interface AttachmentListProps {
  pinId: string;
  permissions: Permissions;
}

export function AttachmentList({ pinId, permissions }: AttachmentListProps) {
  const files = useChildren('attachment', pinId).filter(({ purpose }) => purpose === 'file');
  if (files.length === 0) return null;
  return (
    <View className="gap-2">
      {files.map((file) => (
        <AttachmentRow
          key={file.id}
          attachment={file}
          canDelete={canChangeOwned(permissions, file)}
        />
      ))}
    </View>
  );
}
