import Calendar from 'lucide-react-native/icons/calendar';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import Hammer from 'lucide-react-native/icons/hammer';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { OptionSheet } from '@/components/common/OptionSheet';
import { AssigneePickerSheet } from '@/components/pickers/AssigneePickerSheet';
import { DueDatePickerSheet } from '@/components/pickers/DueDatePickerSheet';
import { RoomPickerSheet } from '@/components/pickers/RoomPickerSheet';
import { TradePickerSheet } from '@/components/pickers/TradePickerSheet';
import { useUserName } from '@/hooks/useUserName';
import type { Priority } from '@/types/records';
import { formatDate } from '@/utils/dates';

/** Null and undefined both mean that a field is not set. */
export interface TaskFields {
  room?: string | null;
  trade?: string | null;
  assigneeUserId?: string | null;
  dueDate?: string | null;
  priority?: Priority;
}

type PickerField = Exclude<keyof TaskFields, 'priority'>;

const PRIORITY_OPTIONS = [
  { priority: 'normal', label: 'Normal' },
  { priority: 'high', label: 'High' },
] as const;

interface TaskChipsProps {
  task: TaskFields;
  /** Without it, the chips are read-only and those with no value are left out. */
  onChange?: (changes: TaskFields) => void;
}

/** A snag's trade, room, assignee, due date and priority. Each chip opens its picker. */
export function TaskChips({ task, onChange }: TaskChipsProps) {
  const [openField, setOpenField] = useState<keyof TaskFields>();
  const getUserName = useUserName();
  const close = () => setOpenField(undefined);
  const assignee = task.assigneeUserId && getUserName(task.assigneeUserId);
  const dueDate = task.dueDate && formatDate(task.dueDate);
  const priority = task.priority === 'high' && 'High priority';
  const chips = [
    { field: 'trade', name: 'Trade', icon: Hammer, value: task.trade },
    { field: 'room', name: 'Room', icon: DoorOpen, value: task.room },
    { field: 'assigneeUserId', name: 'Assignee', icon: User, value: assignee },
    { field: 'dueDate', name: 'Due date', icon: Calendar, value: dueDate },
    { field: 'priority', name: 'Priority', icon: Flag, value: priority },
  ] as const;

  const getPickerProps = (field: PickerField) => ({
    isVisible: openField === field,
    value: task[field] ?? undefined,
    onSelect: (value: string | null) => onChange?.({ [field]: value }),
    onClose: close,
  });

  return (
    <View className="-my-1.5 flex-row flex-wrap gap-x-2">
      {chips
        .filter(({ value }) => value || onChange)
        .map(({ field, name, icon, value }) => (
          <Chip
            key={field}
            icon={icon}
            label={value || name}
            isPlaceholder={!value}
            accessibilityLabel={`${name}: ${value || 'not set'}`}
            onPress={onChange && (() => setOpenField(field))}
          />
        ))}
      <TradePickerSheet {...getPickerProps('trade')} />
      <AssigneePickerSheet {...getPickerProps('assigneeUserId')} />
      <DueDatePickerSheet {...getPickerProps('dueDate')} />
      <RoomPickerSheet {...getPickerProps('room')} />
      <OptionSheet
        isVisible={openField === 'priority'}
        title="Priority"
        onClose={close}
        options={PRIORITY_OPTIONS.map((option) => ({
          label: option.label,
          isSelected: option.priority === (task.priority ?? 'normal'),
          onPress: () => onChange?.({ priority: option.priority }),
        }))}
      />
    </View>
  );
}
