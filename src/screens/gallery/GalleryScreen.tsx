import { usePreventRemove } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { DeletedScreen } from '@/components/common/DeletedScreen';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { AddPhotosBar } from '@/components/gallery/AddPhotosBar';
import { EmptyGallery } from '@/components/gallery/EmptyGallery';
import { GalleryMenu } from '@/components/gallery/GalleryMenu';
import { PhotoGrid } from '@/components/gallery/PhotoGrid';
import { SelectionBar } from '@/components/gallery/SelectionBar';
import { SignOffSummary } from '@/components/signOff/SignOffSummary';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useGalleryPhotos } from '@/hooks/useGalleryPhotos';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecord } from '@/hooks/useRecords';
import { useSelection } from '@/hooks/useSelection';
import type { RootScreenProps } from '@/navigation/types';
import type { Photo } from '@/types/records';
import { describeReadOnly } from '@/utils/readOnlyText';

export function GalleryScreen({ navigation, route }: RootScreenProps<'Gallery'>) {
  const { galleryId } = route.params;
  const gallery = useRecord('gallery', galleryId);
  const project = useRecord('project', gallery?.projectId);
  const permissions = usePermissions({ type: 'gallery', id: galleryId });
  const { photos, photosWithOpenPins } = useGalleryPhotos(galleryId);
  const [isFiltered, setIsFiltered] = useState(false);
  const shownPhotos = isFiltered ? photosWithOpenPins : photos;
  const selection = useSelection(shownPhotos, permissions.canEdit && gallery !== undefined);
  const { selectedIds } = selection;
  usePreventRemove(selectedIds !== undefined, selection.stop);
  const showAll = () => setIsFiltered(false);
  const openPhoto = useCallback(
    ({ id }: Photo) => navigation.navigate('PhotoViewer', { photoId: id }),
    [navigation],
  );

  if (!gallery || !project) {
    return <DeletedScreen title="This gallery was deleted" message="Its photos went with it." />;
  }

  return (
    <Screen>
      {selectedIds ? (
        <Header
          title={`${selection.selectedItems.length} selected`}
          subtitle={gallery.name}
          onBack={selection.stop}
          actions={
            <Button
              label="Select all"
              variant="link"
              size="small"
              onPress={() => selection.select(shownPhotos)}
            />
          }
        />
      ) : (
        <Header
          title={gallery.name}
          subtitle={project.name}
          actions={
            <>
              <IconButton
                icon={Share}
                label="Share"
                onPress={() =>
                  navigation.navigate('ShareLinks', { projectId: project.id, galleryId })
                }
              />
              <GalleryMenu
                gallery={gallery}
                hasPhotos={photos.length > 0}
                onSelectPhotos={() => selection.select([])}
              />
            </>
          }
        />
      )}
      <View className="flex-row items-center justify-end gap-1 pb-1 pr-page">
        {photos.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-2 pl-page"
          >
            <Chip label={`All ${photos.length}`} isSelected={!isFiltered} onPress={showAll} />
            <Chip
              label={`Open pins ${photosWithOpenPins.length}`}
              isSelected={isFiltered}
              onPress={() => setIsFiltered(true)}
            />
          </ScrollView>
        )}
        <SyncBanner isCompact />
      </View>
      {shownPhotos.length > 0 ? (
        <PhotoGrid
          photos={shownPhotos}
          header={<SignOffSummary scope={{ type: 'gallery', id: galleryId }} />}
          selectedIds={selectedIds}
          onPress={selectedIds ? selection.toggle : openPhoto}
          onLongPress={permissions.canEdit ? selection.toggle : undefined}
        />
      ) : (
        <EmptyGallery
          isFiltered={photos.length > 0}
          canEdit={permissions.canEdit}
          onShowAll={showAll}
        />
      )}
      {selectedIds && (
        <SelectionBar
          gallery={gallery}
          photoIds={selection.selectedItems.map(({ id }) => id)}
          onDone={selection.stop}
        />
      )}
      {!selectedIds && permissions.canEdit && (
        <AddPhotosBar galleryId={galleryId} onStart={showAll} />
      )}
      {!permissions.canEdit && (
        <BottomBar>
          <Text variant="caption" className="flex-1 text-center">
            {describeReadOnly(permissions)}
          </Text>
        </BottomBar>
      )}
    </Screen>
  );
}
