import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { showToast } from '@/components/common/Toast';
import { ROLE_LABELS } from '@/constants/roles';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOrganisationActions } from '@/hooks/useOrganisationActions';
import { useAccount } from '@/hooks/useSession';
import type { Membership } from '@/types/api';

/** A card per pending invitation, each with a bottom margin. Renders nothing when there is none. */
export function InvitationCards() {
  return useAccount()
    .memberships.filter(({ status }) => status === 'invited')
    .map((invitation) => <InvitationCard key={invitation.id} invitation={invitation} />);
}

function InvitationCard({ invitation }: { invitation: Membership }) {
  const { orgName, role } = invitation;
  const actions = useOrganisationActions();
  const decline = useAsyncAction(() => actions.leave(invitation));
  const join = useAsyncAction(async () => {
    await actions.join(invitation);
    showToast(`You've joined ${orgName}.`);
  });

  return (
    <Card className="mb-3 gap-1 px-4 pb-4 pt-1.5">
      <ListRow
        leading={<Avatar name={orgName} />}
        title={orgName}
        subtitle={`You're invited to join · ${ROLE_LABELS[role]}`}
      />
      <View className="flex-row gap-2">
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${orgName}`}
          variant="white"
          size="medium"
          className="flex-1"
          isLoading={decline.isRunning}
          isDisabled={join.isRunning}
          onPress={decline.run}
        />
        <Button
          label="Join"
          accessibilityLabel={`Join ${orgName}`}
          size="medium"
          className="flex-1"
          isLoading={join.isRunning}
          isDisabled={decline.isRunning}
          onPress={join.run}
        />
      </View>
    </Card>
  );
}
