import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useSignOffStatus } from '@/hooks/useSnags';
import type { RecordRef } from '@/types/records';
import { formatDay } from '@/utils/dates';
import { joinDetails } from '@/utils/format';

import { SignOffTag } from './SignOffTag';

/** The latest sign-off of a scope, which opens its history. Renders nothing if there is none. */
export function SignOffSummary({ scope }: { scope: RecordRef<'project' | 'gallery'> }) {
  const navigation = useNavigation();
  const status = useSignOffStatus(scope);
  if (!status) return null;
  const { projectId, galleryId, signerName, createdAt } = status.signOff;
  return (
    <Card
      className="min-h-touchTarget flex-row items-center gap-2 p-3"
      onPress={() => navigation.navigate('SignOffHistory', { projectId, galleryId })}
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <SignOffTag scope={scope} />
        <Text variant="caption">{joinDetails(signerName, formatDay(createdAt))}</Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Card>
  );
}
