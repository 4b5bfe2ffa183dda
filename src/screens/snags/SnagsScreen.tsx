import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { ListPlaceholder } from '@/components/common/ListPlaceholder';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';
import { BulkActionBar } from '@/components/snags/BulkActionBar';
import { NoSnags } from '@/components/snags/NoSnags';
import { ProjectSwitcher } from '@/components/snags/ProjectSwitcher';
import { SnagFilterBar } from '@/components/snags/SnagFilterBar';
import { SnagListActions } from '@/components/snags/SnagListActions';
import { SnagRow } from '@/components/snags/SnagRow';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecord } from '@/hooks/useRecords';
import { useSelection } from '@/hooks/useSelection';
import { useSnagList } from '@/hooks/useSnagList';
import { useToday } from '@/hooks/useToday';
import type { TabScreenProps } from '@/navigation/types';
import type { Project, Snag } from '@/types/records';
import { DEFAULT_SNAG_FILTER, type SnagFilter } from '@/utils/snagFilters';

/** Shows every active project when the chosen one is deleted. Each project starts unfiltered. */
export function SnagsScreen({ navigation, route }: TabScreenProps<'Snags'>) {
  const project = useRecord('project', route.params?.projectId);
  return (
    <Screen>
      <SnagList
        key={project?.id}
        project={project}
        switcher={
          <ProjectSwitcher
            project={project}
            onChange={(projectId) => navigation.setParams({ projectId })}
          />
        }
      />
    </Screen>
  );
}

function SnagList({ project, switcher }: { project: Project | undefined; switcher: ReactNode }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const today = useToday();
  const { canEdit } = usePermissions(project && { type: 'project', id: project.id });
  const [filter, setFilter] = useState(DEFAULT_SNAG_FILTER);
  const { unfilteredSnags, snagsByStatus } = useSnagList(project?.id, filter, today, isFocused);
  const snags = snagsByStatus[filter.status];
  const { selectedIds, selectedItems, ...selection } = useSelection(snags, canEdit);
  useAndroidBack(selectedIds !== undefined, selection.stop);
  const listRef = useRef<FlashListRef<Snag>>(null);

  // The snags are in project order.
  const hasSeveralProjects = unfilteredSnags[0]?.project.id !== unfilteredSnags.at(-1)?.project.id;
  const isAllSelected = snags.length > 0 && selectedItems.length === snags.length;
  const openSnag = useCallback(
    ({ id, photo }: Snag) => navigation.navigate('PhotoViewer', { photoId: photo.id, pinId: id }),
    [navigation],
  );

  function changeFilter(changes: Partial<SnagFilter>) {
    setFilter((current) => ({ ...current, ...changes }));
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const actions = selectedIds ? (
    <>
      <Button
        label={isAllSelected ? 'None' : 'All'}
        accessibilityLabel={isAllSelected ? 'Select none' : 'Select all'}
        variant="secondary"
        size="medium"
        onPress={() => selection.select(isAllSelected ? [] : snags)}
      />
      <IconButton icon={X} label="Stop selecting" onPress={selection.stop} />
    </>
  ) : (
    <SnagListActions
      project={project}
      unfilteredSnags={unfilteredSnags}
      visibleSnags={snags}
      hasSeveralProjects={hasSeveralProjects}
      filter={filter}
      onFilterChange={changeFilter}
      onSelect={canEdit ? () => selection.select([]) : undefined}
    />
  );

  return (
    <>
      <TabHeader
        title={selectedIds ? `${selectedItems.length} selected` : 'Snags'}
        scope={switcher}
        status={<SyncBanner />}
        actions={actions}
      />
      <SnagFilterBar filter={filter} snagsByStatus={snagsByStatus} onChange={changeFilter} />
      <RecordList
        ref={listRef}
        data={snags}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SnagRow
            snag={item}
            today={today}
            widestLocation={hasSeveralProjects ? 'project' : 'gallery'}
            isSelected={selectedIds?.has(item.id)}
            onPress={selectedIds ? selection.toggle : openSnag}
            onLongPress={canEdit ? selection.toggle : undefined}
          />
        )}
        ListEmptyComponent={
          <ListPlaceholder rowClassName="mt-2 h-20 rounded-card">
            <NoSnags
              hasSnags={unfilteredSnags.length > 0}
              filter={filter}
              otherMatchCount={snagsByStatus.all.length}
              onChange={setFilter}
            />
          </ListPlaceholder>
        }
      />
      {selectedIds && <BulkActionBar snags={selectedItems} onStatusChanged={selection.stop} />}
    </>
  );
}
