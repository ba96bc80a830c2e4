import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { CalendarProps, DatePicker } from '../interfaces/date-picker';

function openAndroidDialog(initialDate: Date): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
    });
  });
}

function IosCalendar({ value, colorScheme, accentColor, onChange }: CalendarProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const datePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog: openAndroidDialog }
    : { presentation: 'inline', Calendar: IosCalendar };
