import Archive from 'lucide-react-native/icons/archive';
import Images from 'lucide-react-native/icons/images';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { DeletedScreen } from '@/components/common/DeletedScreen';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { showToast } from '@/components/common/Toast';
import { CreateGallerySheet } from '@/components/galleries/CreateGallerySheet';
import { GalleryRow } from '@/components/galleries/GalleryRow';
import { ProjectOverview } from '@/components/galleries/ProjectOverview';
import { ProjectMenu } from '@/components/projects/ProjectMenu';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { usePermissions } from '@/hooks/usePermissions';
import { useChildren, useRecord } from '@/hooks/useRecords';
import { useActions } from '@/hooks/useWorkspace';
import type { ProjectsScreenProps } from '@/navigation/types';
import { formatCount } from '@/utils/format';

export function GalleriesScreen({ navigation, route }: ProjectsScreenProps<'Galleries'>) {
  const { projectId } = route.params;
  const project = useRecord('project', projectId);
  const galleries = useChildren('gallery', projectId);
  const { canEdit } = usePermissions({ type: 'project', id: projectId });
  const { createGallery, createGalleries } = useActions();
  const [isCreating, setIsCreating] = useState(false);
  const openCreateSheet = () => setIsCreating(true);
  const openGallery = useCallback(
    (galleryId: string) => navigation.navigate('Gallery', { galleryId }),
    [navigation],
  );

  if (!project) {
    return <DeletedScreen title="This project was deleted" message="Its galleries went with it." />;
  }

  return (
    <Screen>
      <Header
        title={project.name}
        subtitle={project.siteRef}
        actions={
          <>
            <IconButton
              icon={Link}
              label="Project links"
              onPress={() => navigation.navigate('ShareLinks', { projectId })}
            />
            <ProjectMenu project={project} />
          </>
        }
      />
      <RecordList
        data={galleries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <GalleryRow gallery={item} onPress={openGallery} />}
        ListHeaderComponent={
          <View className="gap-3 pb-2.5 pt-1">
            {project.archived && (
              <Notice icon={Archive} message="Archived. This project is read-only." />
            )}
            {galleries.length > 0 && <ProjectOverview project={project} />}
            <View className="min-h-touchTarget flex-row items-center gap-2">
              <Text variant="title" role="heading" numberOfLines={1} className="flex-1">
                Galleries
              </Text>
              <SyncBanner isCompact />
              {canEdit && (
                <IconButton
                  icon={Plus}
                  label="Add gallery"
                  variant="primary"
                  onPress={openCreateSheet}
                />
              )}
            </View>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Images}
            title="No galleries yet"
            message="Add one for each flat, plot or area."
            action={
              canEdit ? { label: 'New gallery', icon: Plus, onPress: openCreateSheet } : undefined
            }
          />
        }
      />
      <CreateGallerySheet
        isVisible={isCreating && canEdit}
        existingNames={galleries.map(({ name }) => name)}
        onCreateOne={async (name) => openGallery(await createGallery(projectId, name))}
        onCreateRange={async (names) => {
          await createGalleries(projectId, names);
          showToast(`${formatCount(names.length, 'gallery', 'galleries')} created.`);
        }}
        onClose={() => setIsCreating(false)}
      />
    </Screen>
  );
}
