import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { DropdownButton } from '@/components/common/DropdownButton';
import { OptionSheet } from '@/components/common/OptionSheet';
import { ROLE_LABELS } from '@/constants/roles';
import { useOrganisationActions } from '@/hooks/useOrganisationActions';
import { useAccount, useCurrentMembership } from '@/hooks/useSession';
import { sortNaturally } from '@/utils/text';

import { CreateOrganisationSheet } from './CreateOrganisationSheet';

/** The current organisation's name, for a TabHeader's `scope`. It opens the switcher sheet. */
export function OrganisationSwitcher() {
  const { memberships } = useAccount();
  const current = useCurrentMembership();
  const { switchTo } = useOrganisationActions();
  const [openSheet, setOpenSheet] = useState<'switch' | 'create'>();
  const closeSheet = () => setOpenSheet(undefined);
  const activeMemberships = memberships.filter(({ status }) => status === 'active');

  return (
    <>
      <DropdownButton
        label={current.orgName}
        accessibilityLabel={`${current.orgName}, switch organisation`}
        onPress={() => setOpenSheet('switch')}
      />
      <OptionSheet
        isVisible={openSheet === 'switch'}
        title="Organisations"
        options={sortNaturally(activeMemberships, ({ orgName }) => orgName).map(
          ({ orgId, orgName, role }) => ({
            key: orgId,
            label: orgName,
            description: ROLE_LABELS[role],
            leading: <Avatar name={orgName} />,
            isSelected: orgId === current.orgId,
            onPress: () => switchTo(orgId),
          }),
        )}
        footer={
          <Button
            label="Create organisation"
            icon={Plus}
            variant="secondary"
            onPress={() => setOpenSheet('create')}
          />
        }
        onClose={closeSheet}
      />
      <CreateOrganisationSheet isVisible={openSheet === 'create'} onClose={closeSheet} />
    </>
  );
}
