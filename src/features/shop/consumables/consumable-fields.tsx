import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Card, ListCard } from '../../../components/card';
import { ChoiceInput } from '../../../components/form/choice-field';
import { FieldRow } from '../../../components/form/field-frame';
import { NumberField } from '../../../components/form/number-field';
import { TextField } from '../../../components/form/text-field';
import { Text } from '../../../components/text';
import { useSettings } from '../../../context/settings-context';
import {
  CONSUMABLE_QUANTITY_RULE,
  type ConsumableDraft,
  STEP_SIZE_RULE,
  SUGGESTED_UNITS,
} from '../../../domain/shop/consumable';
import { createPlainQuantity } from '../../../domain/units/quantities';
import { SupplierField } from '../suppliers/supplier-field';

export function ConsumableFields(): ReactNode {
  const { control } = useFormContext<ConsumableDraft>();
  return (
    <>
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Propane, borax, 60 grit belts…"
        />
        <AmountFields />
      </Card>
      <Card>
        <UnitFields />
      </Card>
      <ListCard>
        <SupplierField control={control} name="supplierId" />
      </ListCard>
    </>
  );
}

function AmountFields(): ReactNode {
  const { control } = useFormContext<ConsumableDraft>();
  const quantity = createPlainQuantity(useWatch({ control, name: 'unit' }).trim());
  const amountRule = { ...CONSUMABLE_QUANTITY_RULE, quantity };
  return (
    <>
      <NumberField control={control} name="quantity" label="Quantity" rule={amountRule} />
      <FieldRow>
        <NumberField control={control} name="lowThreshold" label="Low at" rule={amountRule} />
        <NumberField
          control={control}
          name="stepSize"
          label="One tap of + or −"
          rule={{ ...STEP_SIZE_RULE, quantity }}
        />
      </FieldRow>
      <Text variant="caption" color="textSecondary">
        You are told once each time the quantity falls to the low mark.
      </Text>
    </>
  );
}

function UnitFields(): ReactNode {
  const { control, setValue } = useFormContext<ConsumableDraft>();
  const suggestedUnits = SUGGESTED_UNITS[useSettings().unitSystem];
  return (
    <>
      <TextField
        control={control}
        name="unit"
        label="Unit"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
      />
      <ChoiceInput
        label="Common units"
        isLabelHidden
        options={Object.fromEntries(suggestedUnits.map((unit) => [unit, unit]))}
        value={useWatch({ control, name: 'unit' })}
        onChange={(unit) => setValue('unit', unit, { shouldDirty: true, shouldValidate: true })}
      />
    </>
  );
}
