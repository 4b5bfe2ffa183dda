import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { AccountExitCard } from '@/components/account/AccountExitCard';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { CreateOrganisationSheet } from '@/components/organisation/CreateOrganisationSheet';
import { InvitationCards } from '@/components/organisation/InvitationCards';

/** Shown to a user who has left, or was removed from, their last organisation. */
export function NoOrganisationScreen() {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon={Users}
          pin="none"
          title="You're not in an organisation"
          message="Create one, or ask for an invitation."
          action={{ label: 'Create organisation', icon: Plus, onPress: () => setIsCreating(true) }}
        />
        <InvitationCards />
        <AccountExitCard />
      </ScreenScrollView>
      <CreateOrganisationSheet isVisible={isCreating} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}
