import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { TabHeader } from '@/components/common/TabHeader';
import { InvitationCards } from '@/components/organisation/InvitationCards';
import { OrganisationSwitcher } from '@/components/organisation/OrganisationSwitcher';

export function ProjectsScreen() {
  return (
    <Screen>
      <TabHeader title="Projects" scope={<OrganisationSwitcher />} status={null} />
      <ScreenScrollView>
        <InvitationCards />
      </ScreenScrollView>
    </Screen>
  );
}
