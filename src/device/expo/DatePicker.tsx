import DateTimePicker from '@react-native-community/datetimepicker';
import { format, parseISO } from 'date-fns';
import { useCallback, useEffect, useRef } from 'react';

import { colors } from '@/constants/theme';

import type { DatePickerProps } from '../captureTypes';

export function DatePicker(props: DatePickerProps) {
  // Android reopens the dialog, resetting its selection, whenever a callback changes identity.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => latestProps.current.onChange(format(date, 'yyyy-MM-dd')),
    [],
  );
  const handleDismiss = useCallback(() => latestProps.current.onCancel(), []);

  return (
    <DateTimePicker
      mode="date"
      display={process.env.EXPO_OS === 'ios' ? 'inline' : 'default'}
      themeVariant="light"
      accentColor={colors.accent}
      value={parseISO(props.value)}
      minimumDate={props.minimumDate ? parseISO(props.minimumDate) : undefined}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
