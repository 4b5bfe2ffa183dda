import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { RefreshControl, View } from 'react-native';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DeletedScreen } from '@/components/common/DeletedScreen';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { Section } from '@/components/common/Section';
import { LinkCard } from '@/components/shareLinks/LinkCard';
import { NewLinkSheet } from '@/components/shareLinks/NewLinkSheet';
import { RevokedLinkRow } from '@/components/shareLinks/RevokedLinkRow';
import { usePermissions } from '@/hooks/usePermissions';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRecord, useShareLinks } from '@/hooks/useRecords';
import type { RootScreenProps } from '@/navigation/types';
import { getScopeRef } from '@/store/actions/handoverActions';
import type { Permissions } from '@/utils/permissions';

function describeRestriction({ role, isArchived }: Permissions) {
  if (role === 'viewer') return 'Only owners and members can create and send links.';
  return isArchived
    ? 'This project is archived. Its links still work, but comments are closed.'
    : undefined;
}

export function ShareLinksScreen({ route: { params: scope } }: RootScreenProps<'ShareLinks'>) {
  const scopeRef = getScopeRef(scope);
  const scopeName = useRecord(scopeRef.type, scopeRef.id)?.name;
  const permissions = usePermissions(scopeRef);
  const projectLinks = useShareLinks(scope.projectId);
  const pullToRefresh = usePullToRefresh();
  const [isCreating, setIsCreating] = useState(false);

  if (scopeName === undefined) {
    return (
      <DeletedScreen
        title={`This ${scopeRef.type} was deleted`}
        message="Its links no longer work."
      />
    );
  }

  const isProject = scopeRef.type === 'project';
  const links = projectLinks
    .filter(({ galleryId }) => isProject || galleryId === scope.galleryId)
    .reverse();
  const liveLinks = links.filter(({ revoked }) => !revoked);
  const revokedLinks = links.filter(({ revoked }) => revoked);
  const restriction = describeRestriction(permissions);

  return (
    <Screen>
      <Header title="Share links" subtitle={scopeName} />
      <ScreenScrollView refreshControl={<RefreshControl {...pullToRefresh} />}>
        {restriction !== undefined && <Notice message={restriction} />}
        {links.length === 0 && (
          <EmptyState
            icon={Link}
            title="No links yet"
            message="A link shows a client or a trade these photos and pins in their browser. They don't need an account."
          />
        )}
        {liveLinks.length > 0 && (
          <View className="gap-3">
            {liveLinks.map((link) => (
              <LinkCard key={link.id} link={link} showsScope={isProject} />
            ))}
          </View>
        )}
        {revokedLinks.length > 0 && (
          <Section title="Revoked">
            <Card className="px-4 py-1.5">
              {revokedLinks.map((link) => (
                <RevokedLinkRow key={link.id} link={link} />
              ))}
            </Card>
          </Section>
        )}
      </ScreenScrollView>
      {permissions.canEdit && (
        <BottomBar>
          <Button
            label="New link"
            icon={Plus}
            className="flex-1"
            onPress={() => setIsCreating(true)}
          />
        </BottomBar>
      )}
      <NewLinkSheet
        isVisible={isCreating}
        scope={scope}
        scopeName={scopeName}
        onClose={() => setIsCreating(false)}
      />
    </Screen>
  );
}
