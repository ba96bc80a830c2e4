import { addDays } from 'date-fns/addDays';
import { getLocalDate, type LocalDate } from '../../src/domain/local-date';
import type { Services } from '../../src/services/services';

/** Returns services whose clock runs `dayOffset` days from now. */
export function shiftClock(services: Services, dayOffset: number): Services {
  return {
    ...services,
    getCurrentTime: () => addDays(services.getCurrentTime(), dayOffset).getTime(),
  };
}

export function getOffsetDate(services: Services, dayOffset: number): LocalDate {
  return getLocalDate(shiftClock(services, dayOffset).getCurrentTime());
}
