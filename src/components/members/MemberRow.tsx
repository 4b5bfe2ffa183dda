import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { OptionSheet } from '@/components/common/OptionSheet';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { ROLE_LABELS } from '@/constants/roles';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAccount } from '@/hooks/useSession';
import { useTeamActions } from '@/hooks/useTeam';
import type { Role } from '@/types/api';
import type { Member } from '@/types/records';

import { RemoveMemberSheet } from './RemoveMemberSheet';
import { buildRoleOptions } from './roleOptions';

export function MemberRow({ member, canManage }: { member: Member; canManage: boolean }) {
  const isSelf = member.userId === useAccount().user.id;
  const name = member.displayName ?? member.email;
  const title = isSelf ? `${name} (you)` : name;
  const { changeRole } = useTeamActions();
  const roleChange = useAsyncAction(changeRole);
  const [openSheet, setOpenSheet] = useState<'options' | 'remove'>();
  const [ownNextRole, setOwnNextRole] = useState<Role>();

  function selectRole(role: Role) {
    if (role === member.role) return;
    if (isSelf) setOwnNextRole(role);
    else void roleChange.run(member, role);
  }

  return (
    <>
      <ListRow
        accessibilityLabel={`${title}, ${member.email}, ${ROLE_LABELS[member.role]}`}
        leading={<Avatar name={name} />}
        title={title}
        subtitle={member.email}
        isSingleLine
        trailing={
          <View className="flex-row items-center gap-1">
            <Text variant="chip" weight="regular" color="textSecondary">
              {ROLE_LABELS[member.role]}
            </Text>
            {roleChange.isRunning && <Spinner size={16} />}
            {canManage && !roleChange.isRunning && (
              <Icon icon={ChevronDown} size={16} color="textSecondary" />
            )}
          </View>
        }
        onPress={canManage ? () => setOpenSheet('options') : undefined}
      />
      <OptionSheet
        isVisible={openSheet === 'options'}
        title={name}
        subtitle={member.email}
        options={[
          ...buildRoleOptions(member.role, selectRole),
          !isSelf && {
            label: 'Remove from organisation',
            icon: UserMinus,
            isDestructive: true,
            onPress: () => setOpenSheet('remove'),
          },
        ]}
        onClose={() => setOpenSheet(undefined)}
      />
      <RemoveMemberSheet
        isVisible={openSheet === 'remove'}
        member={member}
        name={name}
        onClose={() => setOpenSheet(undefined)}
      />
      <ConfirmDialog
        isVisible={ownNextRole !== undefined}
        title="Stop being an owner?"
        message="You won't be able to manage the team, and only another owner can make you an owner again."
        confirmLabel="Change my role"
        onConfirm={() => ownNextRole && changeRole(member, ownNextRole)}
        onClose={() => setOwnNextRole(undefined)}
      />
    </>
  );
}
