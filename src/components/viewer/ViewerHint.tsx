import { Text } from '@/components/common/Text';
import type { Permissions } from '@/utils/permissions';
import { describeReadOnly } from '@/utils/readOnlyText';

import type { ViewerMode } from './PhotoCanvas';

interface ViewerHintProps {
  mode: ViewerMode;
  hasPins: boolean;
  permissions: Permissions;
}

function getHint({ mode, hasPins, permissions }: ViewerHintProps): string {
  if (!permissions.canEdit) return describeReadOnly(permissions);
  if (mode === 'view') return 'Double tap to zoom. Swipe for the next photo.';
  return hasPins
    ? 'Tap the photo to add a pin. Hold a pin to move it.'
    : 'Tap the spot that needs fixing to add a pin.';
}

export function ViewerHint(props: ViewerHintProps) {
  return (
    <Text
      variant={props.hasPins ? 'caption' : 'body'}
      color="viewerTextSecondary"
      numberOfLines={props.hasPins ? 1 : 2}
      adjustsFontSizeToFit
      className="px-page text-center"
    >
      {getHint(props)}
    </Text>
  );
}
