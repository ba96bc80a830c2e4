import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../context/use-formatter';
import {
  calculateEstimateCents,
  ESTIMATE_LINE_KIND_LABELS,
  ESTIMATE_QUANTITY_RULE,
  type EstimateLineDraft,
  isPricedLine,
  UNIT_COST_RULE,
} from '../../domain/estimate';
import { Card } from '../card';
import { IconButton } from '../icon-button';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { ChoiceField } from './choice-field';
import { NumberField } from './number-field';
import { TextField } from './text-field';

export type EstimateValues = { estimateLines: EstimateLineDraft[] };

type EstimateLineCardProps = { index: number; onRemove: () => void };

export function EstimateLineCard({ index, onRemove }: EstimateLineCardProps): ReactNode {
  const { control } = useFormContext<EstimateValues>();
  const name = `estimateLines.${index}` as const;
  const label = `Line ${index + 1}`;
  return (
    <Card>
      <Row gap="sm" align="flex-end">
        <Column isFlexible>
          <TextField
            control={control}
            name={`${name}.label`}
            label={label}
            placeholder="Steel, handle, labour…"
          />
        </Column>
        <IconButton
          icon={Trash}
          label={`Remove line ${index + 1}`}
          variant="plain"
          onPress={onRemove}
        />
      </Row>
      <Row gap="sm" align="flex-start" shouldWrap>
        <Column style={styles.narrowField}>
          <NumberField
            control={control}
            name={`${name}.quantity`}
            label="Quantity"
            accessibleLabel={`${label} quantity`}
            rule={ESTIMATE_QUANTITY_RULE}
          />
        </Column>
        <Column style={styles.narrowField}>
          <TextField
            control={control}
            name={`${name}.unit`}
            label="Unit"
            aria-label={`${label} unit`}
            placeholder="h, pcs…"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Column>
        <Column style={styles.wideField}>
          <NumberField
            control={control}
            name={`${name}.unitCostCents`}
            label="Unit cost"
            accessibleLabel={`${label} unit cost`}
            rule={UNIT_COST_RULE}
          />
        </Column>
      </Row>
      <Row justify="space-between" gap="sm" shouldWrap>
        <ChoiceField
          control={control}
          name={`${name}.kind`}
          label={`${label} counts as`}
          isLabelHidden
          options={ESTIMATE_LINE_KIND_LABELS}
        />
        <LineAmount index={index} />
      </Row>
    </Card>
  );
}

function LineAmount({ index }: { index: number }): ReactNode {
  const { formatMoney } = useFormatter();
  const line = useWatch<EstimateValues, 'estimateLines'>({ name: 'estimateLines' })[index];
  if (!line || !isPricedLine(line)) return null;
  return <Text variant="section">{formatMoney(calculateEstimateCents([line]))}</Text>;
}

// An equal third of the row would clip a unit cost such as `1250.50 CHF`.
const styles = StyleSheet.create({
  narrowField: { flexGrow: 1, flexBasis: 76 },
  wideField: { flexGrow: 1, flexBasis: 124 },
});
