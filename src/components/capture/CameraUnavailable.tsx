import CameraOff from 'lucide-react-native/icons/camera-off';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';

interface CameraUnavailableProps {
  title: string;
  message: string;
  action?: ButtonProps;
  onBack: () => void;
}

export function CameraUnavailable({ title, message, action, onBack }: CameraUnavailableProps) {
  return (
    <View className="flex-1 gap-2 px-page pb-3">
      <View className="flex-1 items-center justify-center gap-2 px-3">
        <View className="mb-4 h-24 w-24 items-center justify-center rounded-pill bg-viewerControl">
          <Icon icon={CameraOff} size={40} color="white" strokeWidth={1.5} />
        </View>
        <Text variant="title" role="heading" color="white" className="text-center">
          {title}
        </Text>
        <Text color="viewerTextSecondary" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
      <Button label="Back to gallery" variant="viewer" onPress={onBack} />
    </View>
  );
}
