import { memo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { PinMarker } from '@/components/common/PinMarker';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { sizes } from '@/constants/theme';
import type { Snag } from '@/types/records';
import { joinDetails } from '@/utils/format';
import { describePin, getSnagTitle } from '@/utils/pinText';
import { formatSnagReference } from '@/utils/snagState';

const CARD_GAP = 8;
/** How much of the row is left for the next card, to show that the list scrolls. */
const NEXT_CARD_WIDTH = 60;

interface PinCardProps {
  snag: Snag;
  width: number;
  onPress: (pinId: string) => void;
}

const PinCard = memo(function PinCard({ snag, width, onPress }: PinCardProps) {
  return (
    <Touchable
      aria-label={describePin(snag)}
      onPress={() => onPress(snag.id)}
      className="min-h-[72px] flex-row items-center gap-1.5 rounded-card bg-viewerControl pl-2.5 pr-4"
      style={{ width }}
    >
      <PinMarker number={snag.pin.number} state={snag.state} scale={0.92} />
      <View className="flex-1">
        <Text weight="semibold" color="white" numberOfLines={1}>
          {getSnagTitle(snag)}
        </Text>
        <Text variant="caption" color="viewerTextSecondary" numberOfLines={1}>
          {joinDetails(formatSnagReference(snag.pin), snag.task.trade)}
        </Text>
      </View>
    </Touchable>
  );
});

interface PinStripProps {
  snags: readonly Snag[];
  onPinPress: (pinId: string) => void;
}

/** The photo's pins as a row of cards. */
export function PinStrip({ snags, onPinPress }: PinStripProps) {
  const rowWidth = useWindowDimensions().width - 2 * sizes.page;
  const cardWidth = snags.length > 1 ? rowWidth - NEXT_CARD_WIDTH : rowWidth;
  if (snags.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Pins"
      testID="pin-list"
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      className="grow-0"
      contentContainerStyle={{ gap: CARD_GAP, paddingHorizontal: sizes.page }}
    >
      {snags.map((snag) => (
        <PinCard key={snag.id} snag={snag} width={cardWidth} onPress={onPinPress} />
      ))}
    </ScrollView>
  );
}
