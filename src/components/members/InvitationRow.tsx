import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { ListRow } from '@/components/common/ListRow';
import { OptionSheet } from '@/components/common/OptionSheet';
import { Tag } from '@/components/common/Tag';
import { showToast } from '@/components/common/Toast';
import { ROLE_LABELS } from '@/constants/roles';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useTeamActions } from '@/hooks/useTeam';
import type { Member } from '@/types/records';
import { formatDay } from '@/utils/dates';
import { joinDetails } from '@/utils/format';

export function InvitationRow({
  invitation,
  canManage,
}: {
  invitation: Member;
  canManage: boolean;
}) {
  const { email, role, invitedAt } = invitation;
  const actions = useTeamActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const resend = useAsyncAction(async () => {
    await actions.resend(invitation);
    showToast('Invitation sent again.');
  });
  const cancel = useAsyncAction(async () => {
    await actions.remove(invitation, []);
    showToast('Invitation cancelled.');
  });

  return (
    <>
      <ListRow
        leading={<Avatar name={email} icon={Mail} />}
        title={email}
        subtitle={joinDetails(ROLE_LABELS[role], invitedAt && `sent ${formatDay(invitedAt)}`)}
        isSingleLine
        trailing={<Tag label="Invited" tone="warning" />}
        onPress={canManage ? () => setIsMenuOpen(true) : undefined}
      />
      <OptionSheet
        isVisible={isMenuOpen}
        title="Invitation"
        subtitle={email}
        options={[
          { label: 'Send again', icon: Send, onPress: resend.run },
          { label: 'Cancel invitation', icon: X, isDestructive: true, onPress: cancel.run },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
