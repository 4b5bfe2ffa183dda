import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { TONES } from '@/components/common/tones';
import { colors } from '@/constants/theme';
import { useChildren } from '@/hooks/useRecords';
import { useUserName } from '@/hooks/useUserName';
import type { Snag } from '@/types/records';
import { formatDateTime } from '@/utils/dates';
import { describePinEvent, getSnagTitle } from '@/utils/pinText';

const EVENT_STYLES = {
  created: { icon: MapPin, tone: TONES.accent },
  assigned: { icon: UserCheck, tone: TONES.neutral },
  commented: { icon: MessageSquare, tone: TONES.info },
  fixReported: { icon: Clock, tone: TONES.warning },
  fixRejected: { icon: Undo2, tone: TONES.accent },
  resolved: { icon: Check, tone: TONES.success },
  reopened: { icon: RotateCcw, tone: TONES.accent },
};

interface PinHistorySheetProps {
  isVisible: boolean;
  snag: Snag;
  onClose: () => void;
}

export function PinHistorySheet({ snag, ...sheetProps }: PinHistorySheetProps) {
  const events = useChildren('pinEvent', snag.id);
  const getUserName = useUserName();
  return (
    <Sheet title="History" subtitle={getSnagTitle(snag)} {...sheetProps}>
      <View role="list">
        {events.map((event, index) => {
          const { icon, tone } = EVENT_STYLES[event.type];
          return (
            <View key={event.id} accessible role="listitem" className="flex-row gap-3">
              <View className="items-center">
                <View
                  className="h-8 w-8 items-center justify-center rounded-pill"
                  style={{ backgroundColor: colors[tone.background] }}
                >
                  <Icon icon={icon} size={16} color={tone.foreground} />
                </View>
                {index < events.length - 1 && <View className="w-0.5 flex-1 bg-surfaceStrong" />}
              </View>
              <View className="flex-1 gap-0.5 pb-4">
                <Text weight="medium">{describePinEvent(event, getUserName)}</Text>
                {!!event.excerpt && <Text color="textSecondary">{event.excerpt}</Text>}
                <Text variant="caption">{formatDateTime(event.createdAt)}</Text>
              </View>
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}
