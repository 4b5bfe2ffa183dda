import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import BadgeCheck from 'lucide-react-native/icons/badge-check';

import { Tag } from '@/components/common/Tag';
import { useSignOffStatus } from '@/hooks/useSnags';
import type { RecordRef } from '@/types/records';
import { describeSignOffStatus } from '@/utils/signOff';

/** Renders nothing for a scope that has never been signed off. */
export function SignOffTag({ scope }: { scope: RecordRef<'project' | 'gallery'> }) {
  const status = useSignOffStatus(scope);
  if (!status) return null;
  return (
    <Tag
      label={describeSignOffStatus(status)}
      tone={status.hasChanged ? 'warning' : 'success'}
      icon={status.hasChanged ? BadgeAlert : BadgeCheck}
    />
  );
}
