import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { View } from 'react-native';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { usePhotoImport } from '@/hooks/usePhotoImport';

interface AddPhotosBarProps {
  galleryId: string;
  /** Called before the camera or the library opens. */
  onStart: () => void;
}

export function AddPhotosBar({ galleryId, onStart }: AddPhotosBarProps) {
  const { importPhotos, isImporting, progress } = usePhotoImport(galleryId);
  const navigation = useNavigation();

  function openLibrary() {
    onStart();
    void importPhotos();
  }

  function openCamera() {
    onStart();
    navigation.navigate('Capture', { galleryId });
  }

  return (
    <BottomBar>
      {progress ? (
        <View className="min-h-control flex-1 justify-center gap-2">
          <Text weight="medium">
            Importing {progress.savedCount + 1} of {progress.totalCount}
          </Text>
          <ProgressBar label="Importing" progress={progress.savedCount / progress.totalCount} />
        </View>
      ) : (
        <>
          <Button
            label="Import"
            icon={Images}
            variant="secondary"
            className="grow"
            isLoading={isImporting}
            onPress={openLibrary}
          />
          <Button label="Camera" icon={Camera} className="grow-[4]" onPress={openCamera} />
        </>
      )}
    </BottomBar>
  );
}
