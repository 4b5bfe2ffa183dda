import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hammer from 'lucide-react-native/icons/hammer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { showToast } from '@/components/common/Toast';
import { Touchable } from '@/components/common/Touchable';
import { AssigneePickerSheet } from '@/components/pickers/AssigneePickerSheet';
import { DueDatePickerSheet } from '@/components/pickers/DueDatePickerSheet';
import { TradePickerSheet } from '@/components/pickers/TradePickerSheet';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useActions } from '@/hooks/useWorkspace';
import type { Snag } from '@/types/records';
import { formatCount } from '@/utils/format';

type TaskField = 'trade' | 'assigneeUserId' | 'dueDate';

const STATUS_CHANGES = {
  resolved: { verb: 'Resolve', result: 'resolved', icon: CircleCheck },
  open: { verb: 'Reopen', result: 'reopened', icon: RotateCcw },
};

interface BulkActionBarProps {
  snags: readonly Snag[];
  /** The selection is kept after a change of details, so that several can be set in turn. */
  onStatusChanged: () => void;
}

export function BulkActionBar({ snags, onStatusChanged }: BulkActionBarProps) {
  const { updateTasks, setPinStatus } = useActions();
  const [openSheet, setOpenSheet] = useState<TaskField | 'status'>();
  const closeSheet = () => setOpenSheet(undefined);
  const pinIds = snags.map(({ id }) => id);
  const countText = formatCount(snags.length, 'snag');
  const isEmpty = snags.length === 0;
  const status = !isEmpty && snags.every(({ state }) => state === 'resolved') ? 'open' : 'resolved';
  const { verb, result, icon } = STATUS_CHANGES[status];

  const taskUpdate = useAsyncAction(async (field: TaskField, value: string | null) => {
    await updateTasks(pinIds, { [field]: value });
    showToast(`${countText} updated.`);
  });
  // An empty value selects no choice, and still offers the button that clears the field.
  const getPickerProps = (field: TaskField) => ({
    isVisible: openSheet === field,
    value: snags.some(({ task }) => task[field] !== undefined) ? '' : undefined,
    onSelect: (value: string | null) => void taskUpdate.run(field, value),
    onClose: closeSheet,
  });
  const getActionProps = (sheet: TaskField | 'status') => ({
    isDisabled: isEmpty,
    onPress: () => setOpenSheet(sheet),
  });

  return (
    <View role="toolbar" className="mx-3 mb-2 flex-row rounded-sheet bg-viewerControl px-1">
      <BulkAction label="Trade" icon={Hammer} {...getActionProps('trade')} />
      <BulkAction label="Assign" icon={User} {...getActionProps('assigneeUserId')} />
      <BulkAction label="Due date" icon={Calendar} {...getActionProps('dueDate')} />
      <BulkAction label={verb} icon={icon} {...getActionProps('status')} />
      <TradePickerSheet {...getPickerProps('trade')} />
      <AssigneePickerSheet {...getPickerProps('assigneeUserId')} />
      <DueDatePickerSheet {...getPickerProps('dueDate')} />
      <ConfirmDialog
        isVisible={openSheet === 'status'}
        title={`${verb} ${countText}?`}
        message="Your team and anyone with a link will see the change."
        confirmLabel={`${verb} ${countText}`}
        isDestructive={false}
        onConfirm={async () => {
          await setPinStatus(pinIds, status);
          showToast(`${countText} ${result}.`);
          onStatusChanged();
        }}
        onClose={closeSheet}
      />
    </View>
  );
}

interface BulkActionProps {
  label: string;
  icon: LucideIcon;
  isDisabled: boolean;
  onPress: () => void;
}

function BulkAction({ label, icon, isDisabled, onPress }: BulkActionProps) {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      className={`flex-1 items-center gap-1 py-2.5 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon icon={icon} color="white" />
      <Text variant="caption" weight="medium" color="white" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}
