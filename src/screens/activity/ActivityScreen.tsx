import { useFocusEffect, useNavigationState } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';

import { ActivityRow } from '@/components/activity/ActivityRow';
import { EmptyState } from '@/components/common/EmptyState';
import { ListPlaceholder } from '@/components/common/ListPlaceholder';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';
import { OrganisationSwitcher } from '@/components/organisation/OrganisationSwitcher';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useActivity } from '@/hooks/useActivity';
import type { TabScreenProps } from '@/navigation/types';
import { isUnread } from '@/utils/activity';

export function ActivityScreen({ navigation }: TabScreenProps<'Activity'>) {
  const { items, readUntilMs, markAllRead } = useActivity();
  useFocusEffect(markAllRead);

  // Opening the tab clears the badge, but rows keep their mark until another tab is chosen.
  const [markedAfterMs, setMarkedAfterMs] = useState<number>();
  const isCurrentTab = useNavigationState(
    ({ routes, index }) => routes[index]?.name === 'Activity',
  );
  const nextMarkedAfterMs = isCurrentTab ? (markedAfterMs ?? readUntilMs) : undefined;
  if (nextMarkedAfterMs !== markedAfterMs) setMarkedAfterMs(nextMarkedAfterMs);

  return (
    <Screen>
      <TabHeader title="Activity" scope={<OrganisationSwitcher />} status={<SyncBanner />} />
      <RecordList
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => (
          <ActivityRow item={item} isUnread={isUnread(item, markedAfterMs ?? Infinity)} />
        )}
        ListEmptyComponent={
          <ListPlaceholder rowClassName="h-20 rounded-card">
            <EmptyState
              icon={Bell}
              title="No activity yet"
              message="Client comments, reported fixes, snags assigned to you and sign-offs show here."
              action={{
                label: 'Go to projects',
                variant: 'secondary',
                onPress: () => navigation.navigate('ProjectsTab'),
              }}
            />
          </ListPlaceholder>
        }
      />
    </Screen>
  );
}
