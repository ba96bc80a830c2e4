import type { ReactNode } from 'react';
import { Card } from '../../../components/card';
import { ChoiceInput } from '../../../components/form/choice-field';
import { FieldRow } from '../../../components/form/field-frame';
import { NumberInput } from '../../../components/form/number-input';
import type { FuelCost, FuelInput } from '../../../domain/tools/fuel-cost';
import {
  BURN_TIME_RULE,
  CONTAINER_MASS_RULE,
  CONTAINER_PRICE_RULE,
  getFuelRules,
  isMeteredFuel,
} from '../../../domain/tools/fuel-rules';
import type { Calculator } from '../calculator/calculator-state';

export function FuelInputs({
  calculator,
}: {
  calculator: Calculator<FuelInput, FuelCost>;
}): ReactNode {
  const { input, updateInput, bindNumber } = calculator;
  const rules = getFuelRules(input.fuel);
  const labels =
    input.fuel === 'propane'
      ? { method: 'By the bottle', size: 'Bottle size', price: 'Refill price' }
      : { method: 'By the bag', size: 'Bag size', price: 'Bag price' };

  return (
    <Card>
      {!isMeteredFuel(input.fuel) && (
        <ChoiceInput
          label="Method"
          isLabelHidden
          options={{ rate: 'By the hour', container: labels.method }}
          value={input.method}
          onChange={(method) => updateInput({ method })}
        />
      )}
      {input.method === 'rate' && (
        <FieldRow>
          <NumberInput label="Burns" rule={rules.consumption} {...bindNumber('unitsPerHour')} />
          <NumberInput label="Price" rule={rules.unitPrice} {...bindNumber('unitPriceCents')} />
        </FieldRow>
      )}
      {input.method === 'container' && (
        <FieldRow>
          <NumberInput
            label={labels.size}
            rule={CONTAINER_MASS_RULE}
            {...bindNumber('containerMassGrams')}
          />
          <NumberInput
            label={labels.price}
            rule={CONTAINER_PRICE_RULE}
            {...bindNumber('containerPriceCents')}
          />
          <NumberInput
            label="It lasted"
            rule={BURN_TIME_RULE}
            {...bindNumber('containerMinutes')}
          />
        </FieldRow>
      )}
      <NumberInput
        label="Time at the forge"
        rule={BURN_TIME_RULE}
        {...bindNumber('durationMinutes')}
      />
    </Card>
  );
}
