import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { OptionSheet } from '@/components/common/OptionSheet';
import { useMembers } from '@/hooks/useRecords';
import { useCurrentOrganisation } from '@/hooks/useWorkspace';

import type { PickerSheetProps } from './ChoicePickerSheet';

/** Values are the user ids of active members. */
export function AssigneePickerSheet(props: PickerSheetProps) {
  const { isVisible, value, clearLabel = 'Unassign', onSelect, onClose } = props;
  const currentUserId = useCurrentOrganisation().userId;
  const options = useMembers().map(({ userId, status, email, displayName = email }) => {
    if (status !== 'active' || userId === undefined) return false;
    return {
      key: userId,
      label: userId === currentUserId ? `${displayName} (you)` : displayName,
      description: email,
      leading: <Avatar name={displayName} />,
      isSelected: userId === value,
      onPress: () => onSelect(userId),
    };
  });

  function clear() {
    onClose();
    onSelect(null);
  }

  return (
    <OptionSheet
      isVisible={isVisible}
      title="Assign to"
      options={options}
      onClose={onClose}
      footer={
        value !== undefined && <Button label={clearLabel} variant="secondary" onPress={clear} />
      }
    />
  );
}
