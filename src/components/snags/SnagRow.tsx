import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { Snag } from '@/types/records';
import { joinDetails } from '@/utils/format';
import { getSnagTitle } from '@/utils/pinText';
import { formatSnagReference } from '@/utils/snagState';

import { listSnagTags } from './snagTags';
import { SnagThumbnail } from './SnagThumbnail';

const THUMBNAIL_SIDE = 74;
const ROW_CLASS_NAME = 'flex-row items-center gap-3.5 py-2.5';

interface SnagRowProps {
  snag: Snag;
  /** The `yyyy-MM-dd` date from which the due date is counted. */
  today: string;
  /** The widest part of the snag's location that the row names. */
  widestLocation: 'project' | 'gallery' | 'room';
  /** Defined while the list is selecting, which makes the row a checkbox. */
  isSelected?: boolean;
  onPress?: (snag: Snag) => void;
  onLongPress?: (snag: Snag) => void;
}

export const SnagRow = memo(function SnagRow(props: SnagRowProps) {
  const { snag, today, widestLocation, isSelected, onPress, onLongPress } = props;
  const reference = formatSnagReference(snag.pin);
  const title = getSnagTitle(snag);
  const tags = listSnagTags(snag, today);
  const location = joinDetails(
    widestLocation !== 'room' && snag.gallery.name,
    snag.task.room,
    widestLocation === 'project' && snag.project.name,
  );
  const label = joinDetails(reference, title, location, ...tags.map((tag) => tag.label));

  const content = (
    <>
      <SnagThumbnail snag={snag} side={THUMBNAIL_SIDE} />
      <View className="flex-1 gap-0.5">
        <Text variant="caption" numberOfLines={1}>
          <Text variant="caption" weight="semibold" color="text">
            {reference}
          </Text>
          {location && ` · ${location}`}
        </Text>
        <Text weight="semibold" numberOfLines={onPress ? 1 : undefined}>
          {title}
        </Text>
        {tags.length > 0 && (
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            {tags.map((tag, index) => (
              <Tag key={index} {...tag} />
            ))}
          </View>
        )}
      </View>
      {isSelected !== undefined && (
        <View
          className={`h-6 w-6 items-center justify-center rounded-pill border-2 ${isSelected ? 'border-accent bg-accent' : 'border-controlOff'}`}
        >
          {isSelected && <Icon icon={Check} size={15} color="white" strokeWidth={3} />}
        </View>
      )}
    </>
  );

  return (
    <View>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'checkbox'}
          aria-label={label}
          aria-checked={isSelected}
          onPress={() => onPress(snag)}
          onLongPress={onLongPress && (() => onLongPress(snag))}
          className={ROW_CLASS_NAME}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} className={ROW_CLASS_NAME}>
          {content}
        </View>
      )}
      <Divider />
    </View>
  );
});
