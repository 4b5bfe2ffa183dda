import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';

import { AccountExitCard } from '@/components/account/AccountExitCard';
import { ProfileCard } from '@/components/account/ProfileCard';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { Section } from '@/components/common/Section';
import { TabHeader } from '@/components/common/TabHeader';
import { Text } from '@/components/common/Text';
import { InvitationCards } from '@/components/organisation/InvitationCards';
import { OrganisationCard } from '@/components/organisation/OrganisationCard';
import { OrganisationSwitcher } from '@/components/organisation/OrganisationSwitcher';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { ROLE_LABELS } from '@/constants/roles';
import { useDevice } from '@/hooks/useDevice';
import { useCurrentMembership } from '@/hooks/useSession';
import { useStorageUsed } from '@/hooks/useStorageUsed';
import type { TabScreenProps } from '@/navigation/types';
import { formatBytes, joinDetails } from '@/utils/format';

export function AccountScreen({ navigation }: TabScreenProps<'Account'>) {
  const { appVersion } = useDevice();
  const { orgName, role } = useCurrentMembership();
  const usedBytes = useStorageUsed();

  return (
    <Screen>
      <TabHeader title="Account" scope={<OrganisationSwitcher />} status={<SyncBanner />} />
      <ScreenScrollView>
        <View>
          <InvitationCards />
          <ProfileCard />
        </View>
        <Section title={joinDetails(orgName, ROLE_LABELS[role])}>
          <OrganisationCard />
        </Section>
        <Section title="This phone">
          <Card className="px-4 py-0.5">
            <ListRow
              icon={RefreshCw}
              title="Sync issues"
              onPress={() => navigation.navigate('SyncIssues')}
            />
            <Divider />
            <ListRow
              icon={HardDrive}
              title="Storage used"
              trailing={<Text color="textSecondary">{formatBytes(usedBytes)}</Text>}
            />
          </Card>
        </Section>
        <AccountExitCard />
        <Text variant="caption" className="text-center">
          Snaglens {appVersion}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
