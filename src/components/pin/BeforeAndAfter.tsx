import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/common/PhotoImage';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useChildren } from '@/hooks/useRecords';
import type { Attachment, Photo, Snag } from '@/types/records';
import { formatDateTime } from '@/utils/dates';

interface LabelledPhotoProps {
  label: string;
  media: Photo | Attachment;
  isEnlarged?: boolean;
}

function LabelledPhoto({ label, media, isEnlarged }: LabelledPhotoProps) {
  return (
    <View className="aspect-[4/3] w-full overflow-hidden rounded-input bg-surface">
      <PhotoImage
        media={media}
        size={isEnlarged ? 'display' : 'thumbnail'}
        contentFit={isEnlarged ? 'contain' : 'cover'}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute bottom-1.5 left-1.5 rounded-pill bg-white px-2.5 py-1">
        <Text variant="caption" weight="semibold" color="text">
          {label}
        </Text>
      </View>
    </View>
  );
}

/** The snag's photo beside the latest fix photo. A press enlarges them, with earlier attempts. */
export function BeforeAndAfter({ snag }: { snag: Snag }) {
  const attachments = useChildren('attachment', snag.id);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [latestFix, ...earlierFixes] = attachments
    .filter(({ purpose }) => purpose === 'fixPhoto')
    .reverse();
  if (!latestFix) return null;

  return (
    <>
      <Touchable
        aria-label="Compare before and after"
        onPress={() => setIsEnlarged(true)}
        className="flex-row gap-2"
      >
        <View className="flex-1">
          <LabelledPhoto label="Before" media={snag.photo} />
        </View>
        <View className="flex-1">
          <LabelledPhoto label="After" media={latestFix} />
        </View>
      </Touchable>
      <Sheet isVisible={isEnlarged} title="Before and after" onClose={() => setIsEnlarged(false)}>
        <LabelledPhoto label="Before" media={snag.photo} isEnlarged />
        {[latestFix, ...earlierFixes].map((fix) => (
          <LabelledPhoto
            key={fix.id}
            label={`After · ${formatDateTime(fix.createdAt)}`}
            media={fix}
            isEnlarged
          />
        ))}
      </Sheet>
    </>
  );
}
