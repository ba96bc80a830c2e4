import type { ReactNode } from 'react';
import { Notice } from '../../../components/banner';
import { Card, CardHeader } from '../../../components/card';
import { ChoiceInput } from '../../../components/form/choice-field';
import { FieldRow } from '../../../components/form/field-frame';
import { NumberInput } from '../../../components/form/number-input';
import { useFormatter } from '../../../context/use-formatter';
import {
  calculateStockRemoval,
  MASS_AFTER_RULE,
  MASS_BEFORE_RULE,
} from '../../../domain/tools/stock-removal';
import { getMassParts, LARGE_MASS_UNITS } from '../../../domain/units/mass';
import { BarInputs } from '../calculator/bar-inputs';
import { CalculatorScreen } from '../calculator/calculator-screen';
import { createCalculatorHook } from '../calculator/calculator-state';
import { createFlatBar, createFlatInchBar } from '../calculator/default-inputs';
import { ResultCard } from '../calculator/result-card';
import { REMOVAL_DRAWING_HEIGHT, RemovalDrawing } from './removal-drawing';

const METHOD_LABELS = { mass: 'By weight', size: 'By size' };
const GRAMS_PER_POUND = LARGE_MASS_UNITS.imperial.sizeGrams;

const useStockRemoval = createCalculatorHook(calculateStockRemoval, {
  metric: {
    method: 'mass',
    massBeforeGrams: 400,
    massAfterGrams: 240,
    barBefore: createFlatBar(250, 40, 5),
    barAfter: createFlatBar(240, 35, 4),
  },
  imperial: {
    method: 'mass',
    massBeforeGrams: GRAMS_PER_POUND,
    massAfterGrams: (GRAMS_PER_POUND * 10) / 16,
    barBefore: createFlatInchBar(10, 1.5, 3 / 16),
    barAfter: createFlatInchBar(9.5, 1.25, 5 / 32),
  },
});

export function StockRemovalScreen(): ReactNode {
  const { formatNumber, options } = useFormatter();
  const { input, result, updateInput } = useStockRemoval();
  const answer = {
    label: 'Steel removed',
    ...(result && { value: formatNumber(result.removedPercent, 1), unit: '%' }),
  };
  return (
    <CalculatorScreen title="Stock removal" answer={answer}>
      <ResultCard
        answer={answer}
        drawing={result && <RemovalDrawing removedPercent={result.removedPercent} />}
        drawingHeight={REMOVAL_DRAWING_HEIGHT}
        stats={[
          { label: 'Kept', ...(result && getMassParts(result.remainingGrams, options)) },
          { label: 'Removed', ...(result && getMassParts(result.removedGrams, options)) },
        ]}
      />
      <ChoiceInput
        label="Method"
        isLabelHidden
        options={METHOD_LABELS}
        value={input.method}
        onChange={(method) => updateInput({ method })}
      />
      {input.method === 'mass' ? <MassInputs /> : <SizeInputs />}
    </CalculatorScreen>
  );
}

function MassInputs(): ReactNode {
  const { bindNumber } = useStockRemoval();
  return (
    <Card>
      <FieldRow>
        <NumberInput
          label="Weight before"
          rule={MASS_BEFORE_RULE}
          {...bindNumber('massBeforeGrams')}
        />
        <NumberInput
          label="Weight after"
          rule={MASS_AFTER_RULE}
          {...bindNumber('massAfterGrams')}
        />
      </FieldRow>
    </Card>
  );
}

function SizeInputs(): ReactNode {
  const { input, errors, updateInput } = useStockRemoval();
  return (
    <>
      <Card>
        <CardHeader title="Before" />
        <BarInputs
          labelPrefix="Starting"
          value={input.barBefore}
          onChange={(barBefore) => updateInput({ barBefore })}
        />
      </Card>
      <Card>
        <CardHeader title="After" detail="For a blade, average sizes" />
        <BarInputs
          labelPrefix="Finished"
          value={input.barAfter}
          onChange={(barAfter) => updateInput({ barAfter })}
        />
        {errors?.barAfter ? <Notice tone="danger" message={errors.barAfter} /> : null}
      </Card>
    </>
  );
}
