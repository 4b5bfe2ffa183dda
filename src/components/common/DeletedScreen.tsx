import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';

import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { ListPlaceholder } from './ListPlaceholder';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

/** Replaces a screen whose record is absent: still loading, or deleted while it was open. */
export function DeletedScreen({ title, message }: { title: string; message: string }) {
  const navigation = useNavigation();
  return (
    <Screen>
      <Header title="" />
      <ScreenScrollView>
        <ListPlaceholder rowClassName="h-24 rounded-card">
          <EmptyState
            icon={Trash}
            pin="none"
            title={title}
            message={message}
            action={{ label: 'Go back', variant: 'secondary', onPress: navigation.goBack }}
          />
        </ListPlaceholder>
      </ScreenScrollView>
    </Screen>
  );
}
