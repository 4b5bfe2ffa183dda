import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextPromptSheet } from '@/components/common/TextPromptSheet';
import { useAccountActions } from '@/hooks/useAccountActions';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAccount } from '@/hooks/useSession';

import { DISPLAY_NAME_FIELD } from './displayNameField';

export function ProfileCard() {
  const { displayName, email, receivesActivityMail } = useAccount().user;
  const { updateProfile } = useAccountActions();
  const mailUpdate = useAsyncAction(updateProfile);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <Card className="px-4 py-1.5">
      <ListRow
        accessibilityLabel={`${displayName}, ${email}, change your name`}
        leading={<Avatar name={displayName} size="large" />}
        title={displayName}
        subtitle={email}
        isSingleLine
        trailing={<Icon icon={Pencil} size={18} color="textSecondary" />}
        onPress={() => setIsRenaming(true)}
      />
      <Divider className="my-1" />
      <SwitchRow
        label="Activity e-mails"
        description="Comments, fixes and your assignments"
        value={receivesActivityMail}
        isDisabled={mailUpdate.isRunning}
        onValueChange={(isOn) => mailUpdate.run({ receivesActivityMail: isOn })}
      />
      <TextPromptSheet
        isVisible={isRenaming}
        title="Change your name"
        submitLabel="Save"
        initialText={displayName}
        onSubmit={(name) => updateProfile({ displayName: name })}
        onClose={() => setIsRenaming(false)}
        {...DISPLAY_NAME_FIELD}
      />
    </Card>
  );
}
