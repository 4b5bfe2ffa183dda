import { useIsFocused } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraSession } from '@/components/capture/CameraSession';
import { CameraUnavailable } from '@/components/capture/CameraUnavailable';
import { DeletedScreen } from '@/components/common/DeletedScreen';
import { Screen } from '@/components/common/Screen';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useDevice } from '@/hooks/useDevice';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecord } from '@/hooks/useRecords';
import type { RootScreenProps } from '@/navigation/types';
import { describeReadOnly } from '@/utils/readOnlyText';

export function CaptureScreen({ navigation, route }: RootScreenProps<'Capture'>) {
  const { galleryId } = route.params;
  const device = useDevice();
  const gallery = useRecord('gallery', galleryId);
  const permissions = usePermissions({ type: 'gallery', id: galleryId });
  const cameraPermission = useCameraPermission();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  const goBack = useCallback(() => navigation.isFocused() && navigation.goBack(), [navigation]);

  if (!gallery) {
    return <DeletedScreen title="This gallery was deleted" message="Its photos went with it." />;
  }

  function getProblem() {
    if (!permissions.canEdit) {
      return { title: "Photos can't be added", message: describeReadOnly(permissions) };
    }
    if (cameraPermission === 'denied') {
      return {
        title: 'Snaglens needs the camera',
        message:
          'Camera access is switched off, so snags can’t be photographed. Allow it in Settings, or import photos from your library.',
        action: { label: 'Open Settings', icon: Settings, onPress: device.openSettings },
      };
    }
    if (hasCameraFailed) {
      return {
        title: "The camera didn't start",
        message: 'Another app may be using it.',
        action: { label: 'Try again', onPress: () => setHasCameraFailed(false) },
      };
    }
    return undefined;
  }
  const problem = getProblem();

  return (
    <Screen appearance="dark">
      <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
        {problem ? (
          <CameraUnavailable {...problem} onBack={navigation.goBack} />
        ) : (
          <CameraSession
            gallery={gallery}
            isAllowed={cameraPermission === 'granted'}
            isFocused={isFocused}
            onError={() => setHasCameraFailed(true)}
            onPinPhoto={(photoId) => {
              if (!navigation.isFocused()) return;
              navigation.navigate('PhotoViewer', { photoId, isFromCapture: true });
            }}
            onDone={goBack}
          />
        )}
      </View>
    </Screen>
  );
}
