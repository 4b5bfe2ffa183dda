import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { EmailField } from '@/components/common/EmailField';
import { FormSheet } from '@/components/common/FormSheet';
import { OptionRow } from '@/components/common/OptionRow';
import { Text } from '@/components/common/Text';
import { showToast } from '@/components/common/Toast';
import { useTeamActions } from '@/hooks/useTeam';
import type { Schemas } from '@/types/api';

import { buildRoleOptions } from './roleOptions';

export function InviteSheet(props: { isVisible: boolean; onClose: () => void }) {
  const { invite } = useTeamActions();
  return (
    <FormSheet<Schemas['MemberInvitation']>
      title="Invite someone"
      subtitle="For colleagues. Clients and trades get a link."
      submitLabel="Send invitation"
      defaultValues={{ email: '', role: 'member' }}
      onSubmit={async (invitation) => {
        await invite(invitation);
        showToast('Invitation sent.');
      }}
      {...props}
    >
      {({ control }) => (
        <>
          <EmailField
            control={control}
            name="email"
            label="Their e-mail"
            autoComplete="off"
            autoFocus
          />
          <Controller
            control={control}
            name="role"
            render={({ field }) => (
              <View role="radiogroup" aria-label="Role">
                <Text variant="caption" weight="medium" aria-hidden>
                  Role
                </Text>
                {buildRoleOptions(field.value, field.onChange).map((option) => (
                  <OptionRow key={option.label} option={option} />
                ))}
              </View>
            )}
          />
        </>
      )}
    </FormSheet>
  );
}
