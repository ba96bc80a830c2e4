import { z } from 'zod';
import { findSteel } from './steel-library';

/** A library steel by `id`, or free `text` when `id` is null. */
export const steelChoiceSchema = z.object({ id: z.string().nullable(), text: z.string().trim() });
export type SteelChoice = z.infer<typeof steelChoiceSchema>;

export const EMPTY_STEEL_CHOICE: SteelChoice = { id: null, text: '' };

/** Returns the empty choice for a `steelId` that is not in the library. */
export function createLibraryChoice(steelId: string | undefined): SteelChoice {
  return { id: findSteel(steelId)?.id ?? null, text: '' };
}

/** Returns `''` when no steel is chosen. */
export function getSteelName(choice: SteelChoice): string {
  return findSteel(choice.id)?.grade ?? choice.text;
}
