import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Lock from 'lucide-react-native/icons/lock';

import { DeletedScreen } from '@/components/common/DeletedScreen';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SignOffForm } from '@/components/signOff/SignOffForm';
import { usePermissions } from '@/hooks/usePermissions';
import { useLoadState, useRecord } from '@/hooks/useRecords';
import type { RootScreenProps } from '@/navigation/types';
import { getScopeRef } from '@/store/actions/handoverActions';
import type { Permissions } from '@/utils/permissions';

/** Before the first pull completes, a signature would accept a list that lacks snags. */
function getRestriction({ canEdit, isArchived }: Permissions, hasPulled: boolean) {
  if (isArchived) {
    return { icon: Lock, title: 'This project is archived', message: 'An owner can unarchive it.' };
  }
  if (!canEdit) {
    return {
      icon: Lock,
      title: "Viewers can't take a sign-off",
      message: 'Ask an owner or a member.',
    };
  }
  if (hasPulled) return undefined;
  return {
    icon: CloudDownload,
    title: 'Some snags are still downloading',
    message: 'The sign-off opens once the whole list is on this phone. This needs signal.',
  };
}

export function SignOffScreen({ route: { params } }: RootScreenProps<'SignOff'>) {
  const scope = getScopeRef(params);
  const record = useRecord(scope.type, scope.id);
  const project = useRecord('project', params.projectId);
  const restriction = getRestriction(usePermissions(scope), useLoadState().hasPulled);

  if (!record) {
    return (
      <DeletedScreen title={`This ${scope.type} was deleted`} message="It can't be signed off." />
    );
  }

  return (
    <Screen>
      <Header
        title={`Sign off ${record.name}`}
        subtitle={scope.type === 'gallery' ? project?.name : 'The whole project'}
      />
      {restriction ? (
        <ScreenScrollView>
          <EmptyState pin="none" {...restriction} />
        </ScreenScrollView>
      ) : (
        <SignOffForm scope={params} scopeName={record.name} />
      )}
    </Screen>
  );
}
