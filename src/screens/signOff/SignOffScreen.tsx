import Lock from 'lucide-react-native/icons/lock';

import { DeletedScreen } from '@/components/common/DeletedScreen';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SignOffForm } from '@/components/signOff/SignOffForm';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecord } from '@/hooks/useRecords';
import type { RootScreenProps } from '@/navigation/types';
import { getScopeRef } from '@/store/actions/handoverActions';

export function SignOffScreen({ route: { params } }: RootScreenProps<'SignOff'>) {
  const scope = getScopeRef(params);
  const record = useRecord(scope.type, scope.id);
  const project = useRecord('project', params.projectId);
  const { canEdit, isArchived } = usePermissions(scope);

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
      {canEdit ? (
        <SignOffForm scope={params} scopeName={record.name} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={Lock}
            pin="none"
            title={isArchived ? 'This project is archived' : "Viewers can't take a sign-off"}
            message={isArchived ? 'An owner can unarchive it.' : 'Ask an owner or a member.'}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
