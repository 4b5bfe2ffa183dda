import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useDevice } from '@/hooks/useDevice';
import { formatDate, toIsoDate } from '@/utils/dates';

import type { PickerSheetProps } from './ChoicePickerSheet';

const SHORTCUTS = [
  { label: 'Today', dayCount: 0 },
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In 3 days', dayCount: 3 },
  { label: 'In a week', dayCount: 7 },
  { label: 'In 2 weeks', dayCount: 14 },
];

interface DatePickerSheetProps extends PickerSheetProps {
  title: string;
  clearLabel: string;
  minimumDate?: string;
}

/** Dates are `yyyy-MM-dd`. */
export function DatePickerSheet(props: DatePickerSheetProps) {
  const { isVisible, title, clearLabel, minimumDate, value, onSelect, onClose } = props;
  const { DatePicker } = useDevice().pickers;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const today = new Date();

  function close() {
    setIsCalendarOpen(false);
    onClose();
  }

  function select(date: string | null) {
    close();
    onSelect(date);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      subtitle={value && `Currently ${formatDate(value)}`}
      onClose={close}
      footer={
        value !== undefined && (
          <Button label={clearLabel} variant="secondary" onPress={() => select(null)} />
        )
      }
    >
      {isCalendarOpen ? (
        <DatePicker
          value={value || toIsoDate(today)}
          minimumDate={minimumDate}
          onChange={select}
          onCancel={() => setIsCalendarOpen(false)}
        />
      ) : (
        <View>
          {SHORTCUTS.map(({ label, dayCount }) => {
            const date = addDays(today, dayCount);
            return (
              <ListRow
                key={label}
                title={label}
                trailing={<Text color="textSecondary">{format(date, 'EEE d MMM')}</Text>}
                onPress={() => select(toIsoDate(date))}
              />
            );
          })}
          <ListRow
            title="Choose a date"
            icon={CalendarDays}
            onPress={() => setIsCalendarOpen(true)}
          />
        </View>
      )}
    </Sheet>
  );
}
