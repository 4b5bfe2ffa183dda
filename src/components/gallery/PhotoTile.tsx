import Check from 'lucide-react-native/icons/check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { PhotoImage } from '@/components/common/PhotoImage';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useSnagCounts } from '@/hooks/useSnags';
import { useUploadStatus } from '@/hooks/useSync';
import type { Photo } from '@/types/records';
import type { UploadState } from '@/types/sync';
import { countOutstanding } from '@/utils/snagState';
import { UPLOAD_STATE_LABELS } from '@/utils/uploadText';

function PinBadge({ openCount, resolvedCount }: { openCount: number; resolvedCount: number }) {
  return (
    <View className="absolute bottom-2 left-2 min-h-7 flex-row items-center gap-2.5 rounded-pill bg-white px-2.5">
      {openCount > 0 && (
        <View className="flex-row items-center gap-1">
          <View className="h-2 w-2 rounded-pill bg-accent" />
          <Text variant="caption" weight="semibold" color="text">
            {openCount}
          </Text>
        </View>
      )}
      {resolvedCount > 0 && (
        <View className="flex-row items-center gap-1">
          <Icon icon={Check} size={14} color="success" strokeWidth={3} />
          <Text variant="caption" weight="semibold" color="text">
            {resolvedCount}
          </Text>
        </View>
      )}
    </View>
  );
}

function UploadBadge({ state }: { state: UploadState }) {
  return (
    <View
      aria-hidden
      className={`absolute right-2 top-2 h-7 w-7 items-center justify-center rounded-pill ${state === 'failed' ? 'bg-danger' : 'bg-white'}`}
    >
      {state === 'local' && <Icon icon={CloudUpload} size={16} />}
      {state === 'uploading' && <Spinner size={14} />}
      {state === 'failed' && <Icon icon={CloudAlert} size={16} color="white" />}
    </View>
  );
}

function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <View
      className={`absolute inset-0 rounded-card ${isSelected ? 'border-[3px] border-accent' : 'border-[3px] border-transparent'} p-[5px]`}
    >
      <View
        className={`h-7 w-7 items-center justify-center rounded-pill border-2 border-white ${isSelected ? 'bg-accent' : 'bg-scrim'}`}
      >
        {isSelected && <Icon icon={Check} size={16} color="white" strokeWidth={3} />}
      </View>
    </View>
  );
}

interface PhotoTileProps {
  photo: Photo;
  number: number;
  /** Undefined unless photos are being selected. */
  isSelected?: boolean;
  onPress: (photo: Photo) => void;
  onLongPress?: (photo: Photo) => void;
}

export const PhotoTile = memo(function PhotoTile({
  photo,
  number,
  isSelected,
  onPress,
  onLongPress,
}: PhotoTileProps) {
  const counts = useSnagCounts({ type: 'photo', id: photo.id });
  const uploadState = useUploadStatus('photo', photo.id).state;
  const openCount = countOutstanding(counts);
  const hasPins = openCount + counts.resolved > 0;
  const label = [
    `Photo ${number}`,
    hasPins ? `${openCount} open, ${counts.resolved} resolved` : 'no pins',
    UPLOAD_STATE_LABELS[uploadState],
  ];

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(photo)}
      onLongPress={onLongPress && (() => onLongPress(photo))}
      className="m-1 aspect-[12/11] overflow-hidden rounded-card bg-surface"
    >
      <PhotoImage media={photo} size="thumbnail" style={StyleSheet.absoluteFill} />
      {hasPins && <PinBadge openCount={openCount} resolvedCount={counts.resolved} />}
      {uploadState !== 'uploaded' && <UploadBadge state={uploadState} />}
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
    </Touchable>
  );
});
