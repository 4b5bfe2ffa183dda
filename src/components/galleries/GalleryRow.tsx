import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Images from 'lucide-react-native/icons/images';
import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { CoverImage } from '@/components/common/CoverImage';
import { Icon } from '@/components/common/Icon';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import { SignOffTag } from '@/components/signOff/SignOffTag';
import { useChildren, useCoverPhoto } from '@/hooks/useRecords';
import { useSignOffStatus, useSnagCounts } from '@/hooks/useSnags';
import type { Gallery } from '@/types/records';
import { formatDay } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/format';
import { describeSignOffStatus } from '@/utils/signOff';
import { countOutstanding } from '@/utils/snagState';

interface GalleryRowProps {
  gallery: Gallery;
  onPress: (galleryId: string) => void;
}

export const GalleryRow = memo(function GalleryRow({ gallery, onPress }: GalleryRowProps) {
  const scope = { type: 'gallery', id: gallery.id } as const;
  const photos = useChildren('photo', gallery.id);
  const coverPhoto = useCoverPhoto(gallery.id);
  const counts = useSnagCounts(scope);
  const signOffStatus = useSignOffStatus(scope);

  const openCount = countOutstanding(counts);
  const latestPhoto = photos.at(-1);
  const details = latestPhoto
    ? joinDetails(formatCount(photos.length, 'photo'), formatDay(latestPhoto.takenAt))
    : 'No photos yet';
  const openLabel = openCount > 0 && `${openCount} open`;
  const checkLabel = counts.readyToCheck > 0 && `${counts.readyToCheck} to check`;
  const signOffLabel = signOffStatus && describeSignOffStatus(signOffStatus);
  const resolvedLabel = !signOffLabel && openCount === 0 && counts.resolved > 0 && 'All resolved';
  const tagLabels = joinDetails(openLabel, checkLabel, signOffLabel, resolvedLabel);

  return (
    <Card
      className="mb-2.5 flex-row items-center gap-3.5 p-2.5"
      accessibilityLabel={joinDetails(gallery.name, details, tagLabels)}
      onPress={() => onPress(gallery.id)}
    >
      <CoverImage photo={coverPhoto} icon={Images} className="h-[72px] w-[72px] rounded-input" />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {gallery.name}
        </Text>
        <Text variant="caption">{details}</Text>
        {tagLabels !== '' && (
          <View className="mt-1.5 flex-row flex-wrap gap-1">
            {openLabel && <Tag label={openLabel} tone="accent" />}
            {checkLabel && <Tag label={checkLabel} tone="warning" />}
            {resolvedLabel && <Tag label={resolvedLabel} tone="success" />}
            <SignOffTag scope={scope} />
          </View>
        )}
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Card>
  );
});
