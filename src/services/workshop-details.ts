import {
  EMPTY_WORKSHOP_DETAILS,
  type WorkshopDetails,
  workshopDetailsSchema,
} from '../domain/commissions/workshop-details';
import { type Preference, readPreference, writePreference } from './preferences';
import type { Services } from './services';

export const WORKSHOP_DETAILS_PREFERENCE: Preference<WorkshopDetails> = {
  key: 'workshopDetails',
  schema: workshopDetailsSchema,
};

export async function getWorkshopDetails({ preferences }: Services): Promise<WorkshopDetails> {
  return (await readPreference(preferences, WORKSHOP_DETAILS_PREFERENCE)) ?? EMPTY_WORKSHOP_DETAILS;
}

export function saveWorkshopDetails(
  { preferences }: Services,
  details: WorkshopDetails,
): Promise<void> {
  return writePreference(preferences, WORKSHOP_DETAILS_PREFERENCE, details);
}
