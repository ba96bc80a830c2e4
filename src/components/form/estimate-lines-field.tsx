import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useFormatter } from '../../context/use-formatter';
import type { LineSuggestion } from '../../domain/commissions/line-suggestions';
import {
  calculateEstimateCents,
  type EstimateLine,
  type EstimateLineDraft,
  isPricedLine,
} from '../../domain/estimate';
import { ListCard } from '../card';
import { ActionRow, ValueRow } from '../list-row';
import { EstimateLineCard, type EstimateValues } from './estimate-line-card';
import { LineSuggestionRow } from './line-suggestion-row';

const EMPTY_LINE: EstimateLineDraft = {
  kind: 'material',
  label: '',
  quantity: 1,
  unit: '',
  unitCostCents: null,
};

/** Edits the `estimateLines` of the enclosing `FormScreen`. */
export function EstimateLinesField({ suggestions }: { suggestions: LineSuggestion[] }): ReactNode {
  const { control } = useFormContext<EstimateValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'estimateLines' });
  // Adding a suggestion twice would charge the same hours or steel twice.
  const unusedSuggestions = suggestions.filter(
    ({ line }) => !fields.some(({ label }) => label === line.label),
  );
  return (
    <>
      {fields.map((field, index) => (
        <EstimateLineCard key={field.id} index={index} onRemove={() => remove(index)} />
      ))}
      <ListCard>
        <ActionRow icon={Plus} label="Add estimate line" onPress={() => append(EMPTY_LINE)} />
        {unusedSuggestions.map((suggestion) => (
          <LineSuggestionRow
            key={suggestion.source}
            suggestion={suggestion}
            onPress={() => append(suggestion.line, { shouldFocus: false })}
          />
        ))}
        {fields.length > 0 && <RunningSubtotal />}
      </ListCard>
    </>
  );
}

/** Returns the lines of the enclosing `FormScreen` whose numbers are complete. */
export function usePricedLines(): EstimateLine[] {
  return useWatch<EstimateValues, 'estimateLines'>({ name: 'estimateLines' }).filter(isPricedLine);
}

function RunningSubtotal(): ReactNode {
  const { formatMoney } = useFormatter();
  const subtotalCents = calculateEstimateCents(usePricedLines());
  return <ValueRow label="Total before tax" value={formatMoney(subtotalCents)} />;
}
