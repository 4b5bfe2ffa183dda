import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { TONES } from '@/components/common/tones';
import { Touchable } from '@/components/common/Touchable';
import { colors } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/useSync';
import { summariseSync } from '@/utils/syncSummary';

const APPEARANCES = {
  error: { icon: CloudAlert, ...TONES.danger },
  offline: { icon: CloudOff, ...TONES.warning },
  pending: { icon: CloudUpload, ...TONES.neutral },
  checking: { icon: RefreshCw, ...TONES.neutral },
  synced: { icon: CloudCheck, ...TONES.success },
};

/** `isCompact` suits a row shared with other controls: beside a count, the icon gives the state. */
export function SyncBanner({ isCompact = false }: { isCompact?: boolean }) {
  const navigation = useNavigation();
  const { state, label, shortLabel } = summariseSync(useSyncStatus());
  const { icon, background, foreground } = APPEARANCES[state];
  return (
    <Touchable
      aria-label={`Sync status: ${label}`}
      accessibilityHint="Opens Sync issues"
      onPress={() => navigation.navigate('SyncIssues')}
      className="min-h-touchTarget justify-center"
    >
      <View
        className="min-h-8 flex-row items-center gap-1.5 rounded-pill px-3"
        style={{ backgroundColor: colors[background] }}
      >
        <Icon icon={icon} size={16} color={foreground} />
        <Text variant="caption" weight="medium" color={foreground} numberOfLines={1}>
          {isCompact ? shortLabel : label}
        </Text>
      </View>
    </Touchable>
  );
}
