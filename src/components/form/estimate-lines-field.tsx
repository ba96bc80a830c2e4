import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useFormatter } from '../../context/use-formatter';
import {
  calculateEstimateCents,
  ESTIMATE_QUANTITY_RULE,
  UNIT_COST_RULE,
} from '../../domain/estimate';
import { isValidNumber } from '../../domain/units/number-rule';
import { Card, ListCard } from '../card';
import { IconButton } from '../icon-button';
import { Column, Row } from '../layout';
import { ActionRow, ValueRow } from '../list-row';
import { FieldRow } from './field-frame';
import { NumberField } from './number-field';
import { TextField } from './text-field';

type EstimateValues = {
  estimateLines: {
    kind: string;
    unit: string;
    label: string;
    quantity: number | null;
    unitCostCents: number | null;
  }[];
};

/** Edits the `estimateLines` of the enclosing `FormScreen`. */
export function EstimateLinesField(): ReactNode {
  const { control } = useFormContext<EstimateValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'estimateLines' });
  return (
    <>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <Row gap="sm" align="flex-end">
            <Column isFlexible>
              <TextField
                control={control}
                name={`estimateLines.${index}.label`}
                label={`Line ${index + 1}`}
                placeholder="Steel, handle, labour…"
              />
            </Column>
            <IconButton
              icon={Trash}
              label={`Remove line ${index + 1}`}
              variant="plain"
              onPress={() => remove(index)}
            />
          </Row>
          <FieldRow>
            <NumberField
              control={control}
              name={`estimateLines.${index}.quantity`}
              label="Quantity"
              accessibleLabel={`Line ${index + 1} quantity`}
              rule={ESTIMATE_QUANTITY_RULE}
            />
            <NumberField
              control={control}
              name={`estimateLines.${index}.unitCostCents`}
              label="Unit cost"
              accessibleLabel={`Line ${index + 1} unit cost`}
              rule={UNIT_COST_RULE}
            />
          </FieldRow>
        </Card>
      ))}
      <ListCard>
        <ActionRow
          icon={Plus}
          label="Add estimate line"
          onPress={() =>
            append({ kind: 'material', label: '', quantity: 1, unit: '', unitCostCents: null })
          }
        />
        {fields.length > 0 && <RunningTotal />}
      </ListCard>
    </>
  );
}

function RunningTotal(): ReactNode {
  const { formatMoney } = useFormatter();
  const lines = useWatch<EstimateValues, 'estimateLines'>({ name: 'estimateLines' });
  const completeLines = lines.flatMap(({ quantity, unitCostCents }) =>
    isValidNumber(quantity, ESTIMATE_QUANTITY_RULE) && isValidNumber(unitCostCents, UNIT_COST_RULE)
      ? [{ quantity, unitCostCents }]
      : [],
  );
  return <ValueRow label="Total" value={formatMoney(calculateEstimateCents(completeLines))} />;
}
