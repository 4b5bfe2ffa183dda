import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { EmailField } from '@/components/common/EmailField';
import { FormSheet } from '@/components/common/FormSheet';
import { OptionRow } from '@/components/common/OptionRow';
import { Text } from '@/components/common/Text';
import { showToast } from '@/components/common/Toast';
import { CompanyNameField } from '@/components/organisation/CompanyNameField';
import { useCompanyNamePrompt } from '@/hooks/useCompanyNamePrompt';
import { useTeamActions } from '@/hooks/useTeam';
import type { Schemas } from '@/types/api';

import { buildRoleOptions } from './roleOptions';

export function InviteSheet(props: { isVisible: boolean; onClose: () => void }) {
  const { invite } = useTeamActions();
  const companyNamePrompt = useCompanyNamePrompt();
  return (
    <FormSheet<Schemas['MemberInvitation'] & { companyName: string }>
      title="Invite someone"
      subtitle="For colleagues. Clients and trades get a link."
      submitLabel="Send invitation"
      defaultValues={{ email: '', role: 'member', companyName: '' }}
      onSubmit={async ({ companyName, ...invitation }) => {
        // The invitation names the organisation, so the name is saved first.
        await companyNamePrompt.save(companyName);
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
          <CompanyNameField control={control} name="companyName" />
        </>
      )}
    </FormSheet>
  );
}
