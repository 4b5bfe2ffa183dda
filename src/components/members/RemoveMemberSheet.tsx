import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useActiveLinksOfMember, useTeamActions } from '@/hooks/useTeam';
import type { Member } from '@/types/records';
import { formatCount } from '@/utils/format';

interface RemoveMemberSheetProps {
  isVisible: boolean;
  member: Member;
  name: string;
  onClose: () => void;
}

export function RemoveMemberSheet({ isVisible, member, name, onClose }: RemoveMemberSheetProps) {
  const links = useActiveLinksOfMember(member);
  const { remove } = useTeamActions();
  const [revokesLinks, setRevokesLinks] = useState(false);
  const removal = useAsyncAction(
    async () => {
      await remove(member, revokesLinks ? links : []);
      onClose();
    },
    { errorDisplay: isVisible ? 'inline' : 'toast' },
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={`Remove ${name}?`}
      errorMessage={removal.errorMessage}
      footer={
        <Button
          label="Remove"
          variant="danger"
          isLoading={removal.isRunning}
          onPress={removal.run}
        />
      }
      onClose={() => {
        removal.clearError();
        onClose();
      }}
    >
      <Text color="textSecondary">
        They lose access at once. Their photos, pins and notes stay with the team.
      </Text>
      {links.length > 0 && (
        <Card className="px-4 py-1">
          <SwitchRow
            label={`Also revoke their ${formatCount(links.length, 'link')}`}
            description="Otherwise anyone who has one can still open it."
            value={revokesLinks}
            onValueChange={setRevokesLinks}
          />
          <Divider />
          {links.map((link) => (
            <ListRow key={link.id} icon={Link} title={link.label} />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
