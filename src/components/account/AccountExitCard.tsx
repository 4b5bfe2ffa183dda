import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { TextPromptSheet } from '@/components/common/TextPromptSheet';
import fieldLimits from '@/constants/fieldLimits.json';
import { useAccountActions, useUnsentChangeCount } from '@/hooks/useAccountActions';
import { useAccount } from '@/hooks/useSession';
import { formatCount } from '@/utils/format';

/** Sign out and Delete account, each with its confirmation. */
export function AccountExitCard() {
  const { email } = useAccount().user;
  const { signOut, deleteAccount } = useAccountActions();
  const unsentCount = useUnsentChangeCount();
  const [openStep, setOpenStep] = useState<'signOut' | 'delete'>();
  const close = () => setOpenStep(undefined);
  const hasUnsentChanges = unsentCount > 0;

  return (
    <Card className="px-4 py-0.5">
      <ListRow
        icon={LogOut}
        title="Sign out"
        trailing={null}
        onPress={() => setOpenStep('signOut')}
      />
      <Divider />
      <ListRow
        icon={Trash}
        title="Delete account"
        isDestructive
        trailing={null}
        onPress={() => setOpenStep('delete')}
      />
      <ConfirmDialog
        isVisible={openStep === 'signOut'}
        title={
          hasUnsentChanges ? `${formatCount(unsentCount, 'change')} not sent yet` : 'Sign out?'
        }
        message={
          hasUnsentChanges
            ? `Unsent work stays on this phone, but your team won't see it until you sign in here again as ${email}.`
            : "You'll need a connection to sign in again and download your projects."
        }
        confirmLabel={hasUnsentChanges ? 'Sign out anyway' : 'Sign out'}
        isDestructive={hasUnsentChanges}
        onConfirm={signOut}
        onClose={close}
      />
      <TextPromptSheet
        isVisible={openStep === 'delete'}
        title="Delete your account?"
        description="Any organisation where you are the only member is deleted too, with its projects, photos and links, and so is unsent work on this phone. Your work in other organisations stays, under “Former member”. This can't be undone."
        label="Type your e-mail address to confirm"
        hint={email}
        autoCapitalize="none"
        maxLength={fieldLimits.email}
        requiredMessage="Type your e-mail address."
        validate={(text) =>
          text.toLowerCase() === email.toLowerCase() ? undefined : `Type ${email} to confirm.`
        }
        submitLabel="Delete account"
        isDestructive
        onSubmit={deleteAccount}
        onClose={close}
      />
    </Card>
  );
}
