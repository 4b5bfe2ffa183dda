import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ErrorState } from '@/components/common/ErrorState';
import { Header } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { Section } from '@/components/common/Section';
import { Skeleton } from '@/components/common/Skeleton';
import { InvitationRow } from '@/components/members/InvitationRow';
import { InviteSheet } from '@/components/members/InviteSheet';
import { MemberRow } from '@/components/members/MemberRow';
import { useCurrentMembership } from '@/hooks/useSession';
import { useTeam } from '@/hooks/useTeam';
import { describeError } from '@/utils/describeError';

export function MembersScreen() {
  const { orgName, role } = useCurrentMembership();
  const { members, invitations, error, reload } = useTeam();
  const [isInviting, setIsInviting] = useState(false);
  const canManage = role === 'owner';
  const hasMembers = members.length > 0;

  return (
    <Screen>
      <Header title="Members" subtitle={orgName} />
      <ScreenScrollView>
        {!hasMembers && !error && <Skeleton className="h-16 rounded-card" count={3} />}
        {!hasMembers && error && <ErrorState message={describeError(error)} onRetry={reload} />}
        {hasMembers && error && (
          <Notice
            tone="warning"
            icon={CloudOff}
            message="This is the team at the last sync. Changes need a connection."
          />
        )}
        {hasMembers && (
          <Section title={`Team · ${members.length}`}>
            <Card className="px-4 py-1.5">
              {members.map((member) => (
                <MemberRow key={member.id} member={member} canManage={canManage} />
              ))}
            </Card>
          </Section>
        )}
        {invitations.length > 0 && (
          <Section title="Waiting to join">
            <Card className="px-4 py-1.5">
              {invitations.map((invitation) => (
                <InvitationRow key={invitation.id} invitation={invitation} canManage={canManage} />
              ))}
            </Card>
          </Section>
        )}
      </ScreenScrollView>
      {canManage && (
        <BottomBar>
          <Button
            label="Invite someone"
            icon={UserPlus}
            className="flex-1"
            onPress={() => setIsInviting(true)}
          />
        </BottomBar>
      )}
      <InviteSheet isVisible={isInviting} onClose={() => setIsInviting(false)} />
    </Screen>
  );
}
