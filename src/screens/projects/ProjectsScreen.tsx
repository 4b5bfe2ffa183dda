import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { ListPlaceholder } from '@/components/common/ListPlaceholder';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TabHeader } from '@/components/common/TabHeader';
import { InvitationCards } from '@/components/organisation/InvitationCards';
import { OrganisationSwitcher } from '@/components/organisation/OrganisationSwitcher';
import { NoProjects } from '@/components/projects/NoProjects';
import { ProjectCard } from '@/components/projects/ProjectCard';
import { ProjectFormSheet } from '@/components/projects/ProjectFormSheet';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { usePermissions } from '@/hooks/usePermissions';
import { useProjectSummaries } from '@/hooks/useRecords';
import { useActions } from '@/hooks/useWorkspace';
import type { ProjectsScreenProps } from '@/navigation/types';
import { joinDetails } from '@/utils/format';
import { findMatches } from '@/utils/snagSuggestions';

const LISTS = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
] as const;

export function ProjectsScreen({ navigation }: ProjectsScreenProps<'Projects'>) {
  const summaries = useProjectSummaries();
  const { canEdit } = usePermissions();
  const { createProject } = useActions();
  const [list, setList] = useState<(typeof LISTS)[number]['value']>('active');
  /** Undefined while the search field is hidden. */
  const [query, setQuery] = useState<string>();
  const [isCreating, setIsCreating] = useState(false);

  const isArchivedList = list === 'archived';
  const visibleSummaries = findMatches(
    summaries.filter(({ project }) => project.archived === isArchivedList),
    ({ project }) => joinDetails(project.name, project.siteRef),
    query ?? '',
    Infinity,
  );
  const openCreateSheet = () => setIsCreating(true);
  const openProject = useCallback(
    (projectId: string) => navigation.navigate('Galleries', { projectId }),
    [navigation],
  );

  return (
    <Screen>
      <TabHeader
        title="Projects"
        scope={<OrganisationSwitcher />}
        status={<SyncBanner />}
        actions={
          <>
            {query === undefined ? (
              <IconButton icon={Search} label="Search" onPress={() => setQuery('')} />
            ) : (
              <IconButton icon={X} label="Close search" onPress={() => setQuery(undefined)} />
            )}
            {canEdit && (
              <IconButton
                icon={Plus}
                label="Add project"
                variant="primary"
                onPress={openCreateSheet}
              />
            )}
          </>
        }
      />
      <View className="gap-3 px-page pb-3.5">
        {query !== undefined && (
          <SearchField
            label="Search projects"
            placeholder="Search name or site reference"
            value={query}
            onChangeText={setQuery}
            autoFocus
          />
        )}
        <SegmentedControl label="Projects shown" options={LISTS} value={list} onChange={setList} />
      </View>
      <RecordList
        key={list}
        data={visibleSummaries}
        keyExtractor={({ project }) => project.id}
        renderItem={({ item }) => <ProjectCard summary={item} onPress={openProject} />}
        ListHeaderComponent={<InvitationCards />}
        ListEmptyComponent={
          <ListPlaceholder rowClassName="h-56 rounded-card">
            <NoProjects
              isSearching={Boolean(query?.trim())}
              isArchivedList={isArchivedList}
              hasArchivedProjects={summaries.length > 0}
              onCreate={canEdit ? openCreateSheet : undefined}
            />
          </ListPlaceholder>
        }
      />
      <ProjectFormSheet
        isVisible={isCreating}
        onSubmit={async ({ name, siteRef }) => {
          const projectId = await createProject({ name, siteRef: siteRef || undefined });
          setList('active');
          setQuery(undefined);
          openProject(projectId);
        }}
        onClose={() => setIsCreating(false)}
      />
    </Screen>
  );
}
