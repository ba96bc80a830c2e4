import { getSteelName, type SteelChoice } from '../../domain/steels/steel-choice';
import { joinDetails } from '../../domain/text';

/** Returns `No. 14 · 1084`. Duplicated projects share a name, so the serial number tells them apart. */
export function formatProjectDetails(serialNumber: number, steel: SteelChoice): string {
  return joinDetails([`No. ${serialNumber}`, getSteelName(steel)]);
}
