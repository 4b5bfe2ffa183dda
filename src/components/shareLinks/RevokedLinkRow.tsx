import Link2Off from 'lucide-react-native/icons/link-2-off';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useIsUnsynced } from '@/hooks/useSync';
import type { ShareLink } from '@/types/records';
import { formatDay } from '@/utils/dates';

import { LinkCommentsButton } from './LinkCommentsButton';

export function RevokedLinkRow({ link }: { link: ShareLink }) {
  const isStillLive = useIsUnsynced('shareLink', link.id) && link.url !== undefined;
  return (
    <ListRow
      leading={<Icon icon={Link2Off} color={isStillLive ? 'warningText' : 'textSecondary'} />}
      title={link.label}
      subtitle={isStillLive ? 'Still live until synced' : `Revoked ${formatDay(link.updatedAt)}`}
      trailing={link.commentCount > 0 && <LinkCommentsButton link={link} />}
    />
  );
}
