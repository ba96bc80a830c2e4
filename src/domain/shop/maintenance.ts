import { z } from 'zod';
import { localDateSchema } from '../local-date';
import { createNumberSchema } from '../units/number-rule';
import { COST_RULE, ITEM_CONDITIONS } from './inventory-item';

export const maintenanceInputSchema = z.object({
  date: localDateSchema,
  action: z.string().trim().min(1, 'Say what you did.'),
  costCents: createNumberSchema(COST_RULE).nullable(),
});
export type MaintenanceInput = z.infer<typeof maintenanceInputSchema>;
export type MaintenanceEntry = MaintenanceInput & { id: string; itemId: string };

/** A new entry also sets its item's condition, so that one form logs a repair and closes it. */
export const newMaintenanceInputSchema = maintenanceInputSchema.extend({
  itemCondition: z.enum(ITEM_CONDITIONS),
});
export type NewMaintenanceInput = z.infer<typeof newMaintenanceInputSchema>;
