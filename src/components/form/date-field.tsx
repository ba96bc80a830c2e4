import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useServices } from '../../context/services-context';
import { useToday } from '../../context/today-context';
import {
  formatFullDate,
  getLocalDate,
  getLocalNoon,
  type LocalDate,
} from '../../domain/local-date';
import { Button } from '../button';
import { Column } from '../layout';
import { Sheet } from '../sheet';
import { useColors, useThemeName } from '../theme';
import type { FieldBinding } from './field-binding';
import { PickerRow } from './picker-row';

type DateFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> & {
  label: string;
  isOptional?: boolean;
};

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional,
}: DateFieldProps<Values, Output>): ReactNode {
  const { datePicker } = useServices();
  const today = useToday();
  const themeName = useThemeName();
  const { accent } = useColors();
  const { field, fieldState } = useController({ control, name });
  const date: LocalDate | null = field.value;
  const initialDate = getLocalNoon(date ?? today);
  const [calendarDate, setCalendarDate] = useState<Date | null>(null);

  async function openPicker(): Promise<void> {
    if (datePicker.presentation === 'inline') setCalendarDate(initialDate);
    else applyDate(await datePicker.openDialog(initialDate));
  }

  function applyDate(pickedDate: Date | null): void {
    if (pickedDate) field.onChange(getLocalDate(pickedDate));
    setCalendarDate(null);
  }

  return (
    <>
      <PickerRow
        label={label}
        valueText={date ? formatFullDate(date) : ''}
        placeholder="Add"
        error={fieldState.error?.message}
        onPress={openPicker}
        onClear={isOptional ? () => field.onChange(null) : undefined}
      />
      {datePicker.presentation === 'inline' && (
        <Sheet title={label} isOpen={calendarDate !== null} onClose={() => setCalendarDate(null)}>
          <Column align="center">
            <datePicker.Calendar
              value={calendarDate ?? initialDate}
              colorScheme={themeName}
              accentColor={accent}
              onChange={setCalendarDate}
            />
          </Column>
          <Button label="Set date" onPress={() => applyDate(calendarDate)} />
        </Sheet>
      )}
    </>
  );
}
