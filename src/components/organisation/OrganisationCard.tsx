import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-complex';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { TextPromptSheet } from '@/components/common/TextPromptSheet';
import { useUnsentChangeCount } from '@/hooks/useAccountActions';
import { useOrganisationActions } from '@/hooks/useOrganisationActions';
import { useMembers } from '@/hooks/useRecords';
import { useCurrentMembership } from '@/hooks/useSession';
import { formatCount } from '@/utils/format';

import { LogoRow } from './LogoRow';
import { ORGANISATION_NAME_FIELD } from './organisationNameField';

export function OrganisationCard() {
  const navigation = useNavigation();
  const membership = useCurrentMembership();
  const { orgId, orgName, role } = membership;
  const { update, leave } = useOrganisationActions();
  const memberCount = useMembers().filter(({ status }) => status === 'active').length;
  const unsentWarning =
    useUnsentChangeCount() > 0 ? " Changes that haven't synced won't reach the team." : '';
  const [openStep, setOpenStep] = useState<'rename' | 'leave'>();
  const close = () => setOpenStep(undefined);
  const isOwner = role === 'owner';

  return (
    <Card className="px-4 py-0.5">
      <ListRow
        icon={Users}
        title="Members"
        subtitle={memberCount > 0 ? formatCount(memberCount, 'person', 'people') : undefined}
        onPress={() => navigation.navigate('Members')}
      />
      {isOwner && (
        <>
          <Divider />
          <ListRow
            icon={Building}
            title="Rename organisation"
            onPress={() => setOpenStep('rename')}
          />
          <Divider />
          <LogoRow />
        </>
      )}
      {(!isOwner || memberCount > 1) && (
        <>
          <Divider />
          <ListRow
            icon={DoorOpen}
            title="Leave organisation"
            onPress={() => setOpenStep('leave')}
          />
        </>
      )}
      <TextPromptSheet
        isVisible={openStep === 'rename'}
        title="Rename organisation"
        submitLabel="Save"
        initialText={orgName}
        onSubmit={(name) => update(orgId, { name })}
        onClose={close}
        {...ORGANISATION_NAME_FIELD}
      />
      <ConfirmDialog
        isVisible={openStep === 'leave'}
        title={`Leave ${orgName}?`}
        message={`You'll lose access to its projects until an owner invites you again. Your work stays with the team.${unsentWarning}`}
        confirmLabel="Leave"
        onConfirm={() => leave(membership)}
        onClose={close}
      />
    </Card>
  );
}
