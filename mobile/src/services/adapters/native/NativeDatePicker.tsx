import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { DatePickerProps } from '../pickers';

export function NativeDatePicker({ value, onChange, onCancel }: DatePickerProps): ReactElement {
  // Android reopens its dialog whenever a callback changes identity.
  const handleValueChange = useLatestCallback((_event: unknown, date: Date) => onChange(date));
  const handleDismiss = useLatestCallback(onCancel);
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={value}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
