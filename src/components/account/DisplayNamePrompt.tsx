import { TextPromptSheet } from '@/components/common/TextPromptSheet';
import { useAccountActions } from '@/hooks/useAccountActions';
import { useAccount } from '@/hooks/useSession';

import { DISPLAY_NAME_FIELD } from './displayNameField';

/** Asks once, after the first sign-in. */
export function DisplayNamePrompt() {
  const { user, needsDisplayName = false } = useAccount();
  const { updateProfile, dismissNamePrompt } = useAccountActions();
  return (
    <TextPromptSheet
      isVisible={needsDisplayName}
      title="What should we call you?"
      submitLabel="Continue"
      skipLabel="Skip"
      initialText={user.displayName}
      onSubmit={(displayName) => updateProfile({ displayName })}
      onClose={dismissNamePrompt}
      {...DISPLAY_NAME_FIELD}
    />
  );
}
