import Signature from 'lucide-react-native/icons/signature';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { ListPlaceholder } from '@/components/common/ListPlaceholder';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SignOffCard } from '@/components/signOff/SignOffCard';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecord } from '@/hooks/useRecords';
import { useSignOffs } from '@/hooks/useSnags';
import type { RootScreenProps } from '@/navigation/types';
import { getScopeRef } from '@/store/actions/handoverActions';

/** Sign-offs outlive their gallery and project, so this screen works without either record. */
export function SignOffHistoryScreen({ navigation, route }: RootScreenProps<'SignOffHistory'>) {
  const insets = useSafeAreaInsets();
  const scope = getScopeRef(route.params);
  const record = useRecord(scope.type, scope.id);
  const signOffs = useSignOffs(scope);
  const canSignOff = usePermissions(scope).canEdit && record !== undefined;
  const openSignOff = () => navigation.navigate('SignOff', route.params);

  return (
    <Screen>
      <Header
        title="Sign-offs"
        subtitle={record?.name}
        actions={
          canSignOff &&
          signOffs.length > 0 && (
            <IconButton icon={Signature} label="New sign-off" onPress={openSignOff} />
          )
        }
      />
      <RecordList
        data={[...signOffs].reverse()}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SignOffCard signOff={item} />}
        ListHeaderComponent={<View className="h-1" />}
        ListFooterComponent={<View style={{ height: insets.bottom }} />}
        ListEmptyComponent={
          <ListPlaceholder rowClassName="h-44 rounded-card">
            <EmptyState
              icon={Signature}
              pin="resolved"
              title="No sign-offs yet"
              message="When the client accepts the work, their signed certificate is kept here."
              action={canSignOff ? { label: 'Take a sign-off', onPress: openSignOff } : undefined}
            />
          </ListPlaceholder>
        }
      />
    </Screen>
  );
}
