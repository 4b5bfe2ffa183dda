import { View } from 'react-native';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Overlay } from '@/components/common/Overlay';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { useSessionState } from '@/hooks/useSession';
import type { SignInLink } from '@/hooks/useSignInLink';

export function SignInLinkDialog({ link }: { link: SignInLink }) {
  const { account } = useSessionState();
  return (
    <>
      <ConfirmDialog
        isVisible={link.needsConfirmation}
        title="Switch account?"
        message={`You're signed in as ${account?.user.email}. This link signs you in to the account it was sent to. Any unsent work stays on this phone until you switch back.`}
        confirmLabel="Use this link"
        cancelLabel="Stay signed in"
        isDestructive={false}
        onConfirm={link.confirm}
        onClose={link.dismiss}
      />
      <Overlay isVisible={link.isSigningIn} placement="centre" onDismiss={link.dismiss}>
        <View className="items-center gap-4 self-center rounded-sheet bg-background px-10 py-8">
          <Spinner size={32} />
          <Text variant="heading">Signing you in…</Text>
        </View>
      </Overlay>
    </>
  );
}
