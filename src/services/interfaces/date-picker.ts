import type { ComponentType } from 'react';

export type CalendarProps = {
  value: Date;
  colorScheme: 'dark' | 'light';
  accentColor: string;
  onChange: (date: Date) => void;
};

/** Android opens a system dialog, which resolves to null on cancel. iOS draws a calendar in a sheet. */
export type DatePicker =
  | { presentation: 'dialog'; openDialog: (initialDate: Date) => Promise<Date | null> }
  | { presentation: 'inline'; Calendar: ComponentType<CalendarProps> };
