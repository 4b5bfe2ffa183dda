import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';

/** While `isGuarding`, asks before Back leaves the screen. */
export function DiscardSignOffDialog({ isGuarding }: { isGuarding: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isGuarding, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      isVisible={blockedAction !== undefined}
      title="Discard this sign-off?"
      message="The name and signature haven't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep signing"
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
