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
  const unit = useWatch({ control, name: 'unit' });
  return (
    <>
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Propane, borax, 60 grit belts…"
        />
        <UnitFields unit={unit} />
      </Card>
      <Card>
        {/* The key discards typed text, such as `2 kg`, that was parsed for the previous unit. */}
        <AmountFields key={unit} unit={unit} />
      </Card>
      <ListCard>
        <SupplierField control={control} name="supplierId" />
      </ListCard>
    </>
  );
}

function AmountFields({ unit }: { unit: string }): ReactNode {
  const { control } = useFormContext<ConsumableDraft>();
  const quantity = createPlainQuantity(unit.trim());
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
        You get one alert each time it runs low.
      </Text>
    </>
  );
}

function UnitFields({ unit }: { unit: string }): ReactNode {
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
        options={Object.fromEntries(suggestedUnits.map((suggestion) => [suggestion, suggestion]))}
        value={unit}
        onChange={(suggestion) =>
          setValue('unit', suggestion, { shouldDirty: true, shouldValidate: true })
        }
      />
    </>
  );
}
