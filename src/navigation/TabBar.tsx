import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building-complex';
import ListChecks from 'lucide-react-native/icons/list-checks';
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';

import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useUnreadActivityCount } from '@/hooks/useUnreadActivityCount';

import type { TabParamList } from './types';

const MAX_BADGE_COUNT = 99;

const TABS: Record<keyof TabParamList, { label: string; icon: LucideIcon }> = {
  ProjectsTab: { label: 'Projects', icon: Building },
  Snags: { label: 'Snags', icon: ListChecks },
  Activity: { label: 'Activity', icon: Bell },
  Account: { label: 'Account', icon: User },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const unreadCount = useUnreadActivityCount();

  function selectTab({ key, name, params }: (typeof state.routes)[number], isSelected: boolean) {
    // A stack listens for this event to return to its first screen.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(name, params);
  }

  return (
    <View className="bg-background" style={{ paddingBottom: insets.bottom }}>
      <Divider />
      <View role="tablist" className="flex-row">
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            {...TABS[route.name as keyof TabParamList]}
            badgeCount={route.name === 'Activity' ? unreadCount : 0}
            isSelected={index === state.index}
            onPress={() => selectTab(route, index === state.index)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  label: string;
  icon: LucideIcon;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ label, icon, badgeCount, isSelected, onPress }: TabButtonProps) {
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 pt-1"
    >
      <Icon icon={icon} size={24} color={color} strokeWidth={isSelected ? 2.1 : 1.7} />
      <Text variant="tab" weight={isSelected ? 'semibold' : 'medium'} color={color}>
        {label}
      </Text>
      {badgeCount > 0 && (
        <View className="absolute left-1/2 top-1 ml-1 h-[18px] min-w-[18px] items-center justify-center rounded-pill bg-accent px-1">
          <Text variant="tab" weight="semibold" color="white" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
