import type { ReactNode } from 'react';
import { FONT_FAMILIES, RADII, SPACING, useColors } from '../../src/components/theme';
import { getLocalDate, getLocalNoon } from '../../src/domain/local-date';
import type { CalendarProps, DatePicker } from '../../src/services/interfaces/date-picker';

function BrowserCalendar({ value, colorScheme, onChange }: CalendarProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label="Calendar"
      max="9999-12-31"
      defaultValue={getLocalDate(value)}
      onChange={({ target }) => target.value && onChange(getLocalNoon(target.value))}
      style={{
        colorScheme,
        alignSelf: 'stretch',
        padding: SPACING.lg,
        border: 0,
        borderRadius: RADII.field,
        background: colors.surfaceRaised,
        color: colors.text,
        font: `20px ${FONT_FAMILIES.medium}`,
      }}
    />
  );
}

export const browserDatePicker: DatePicker = { presentation: 'inline', Calendar: BrowserCalendar };
