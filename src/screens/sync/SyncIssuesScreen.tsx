import { FlashList } from '@shopify/flash-list';
import Cloud from 'lucide-react-native/icons/cloud';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { Text } from '@/components/common/Text';
import { IssueCard } from '@/components/sync/IssueCard';
import { SyncProgressCard } from '@/components/sync/SyncProgressCard';
import { sizes } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIssueActions, useSyncIssues, useSyncStatus } from '@/hooks/useSync';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { SyncIssue } from '@/types/sync';
import { formatShortTimestamp } from '@/utils/dates';
import { summariseSync } from '@/utils/syncSummary';

/** A section's heading, or an issue. */
type Row = string | SyncIssue;

function buildSection(heading: string, issues: SyncIssue[]): Row[] {
  return issues.length > 0 ? [heading, ...issues] : [];
}

function renderRow({ item }: { item: Row }) {
  return typeof item === 'string' ? (
    <Text variant="caption" weight="medium" role="heading" className="py-2.5">
      {item}
    </Text>
  ) : (
    <View className="pb-2.5">
      <IssueCard key={item.id} issue={item} />
    </View>
  );
}

export function SyncIssuesScreen() {
  const workspace = useWorkspace();
  const status = useSyncStatus();
  const issues = useSyncIssues();
  const retryAll = useAsyncAction(useIssueActions().retryAll);
  const syncNow = useAsyncAction(workspace.sync);
  const { lastSyncedAt } = status;
  const isSynced = summariseSync(status).state === 'synced';
  const rows = [
    ...buildSection(
      "Couldn't send · still on this phone",
      issues.filter(({ isRejected }) => !isRejected),
    ),
    ...buildSection(
      'Not saved to the team',
      issues.filter(({ isRejected }) => isRejected),
    ),
  ];
  const mainAction = issues.length > 0 ? retryAll : syncNow;

  return (
    <Screen>
      <Header
        title="Sync issues"
        subtitle={lastSyncedAt && `Last synced ${formatShortTimestamp(lastSyncedAt)}`}
      />
      <SyncProgressCard status={status} />
      {issues.length > 0 ? (
        <FlashList
          data={rows}
          keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
          getItemType={(row) => typeof row}
          renderItem={renderRow}
          contentContainerStyle={{ paddingHorizontal: sizes.page, paddingBottom: sizes.page }}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={Cloud}
            pin={isSynced ? 'resolved' : 'none'}
            title={isSynced ? 'Everything is synced' : 'Nothing has failed'}
            message="If a change can't be sent, it's kept here until you deal with it."
          />
        </ScreenScrollView>
      )}
      <BottomBar>
        <Button
          label={issues.length > 0 ? 'Retry all' : 'Sync now'}
          icon={RefreshCw}
          className="flex-1"
          isLoading={mainAction.isRunning}
          onPress={mainAction.run}
        />
      </BottomBar>
    </Screen>
  );
}
