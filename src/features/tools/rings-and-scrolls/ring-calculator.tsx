import type { ReactNode } from 'react';
import { Notice } from '../../../components/banner';
import { Card } from '../../../components/card';
import { ChoiceInput } from '../../../components/form/choice-field';
import { FieldRow } from '../../../components/form/field-frame';
import { NumberInput } from '../../../components/form/number-input';
import { useFormatter } from '../../../context/use-formatter';
import { getResultLengthParts } from '../../../domain/tools/format-sizes';
import { SIZE_OR_ZERO_RULE, SIZE_RULE } from '../../../domain/tools/input-rules';
import { calculateRing } from '../../../domain/tools/ring';
import { CalculatorScreen } from '../calculator/calculator-screen';
import { createCalculatorHook } from '../calculator/calculator-state';
import { getCutLengthAnswer } from '../calculator/cut-length-answer';
import { convertInches } from '../calculator/default-inputs';
import { ResultCard } from '../calculator/result-card';
import { RingDrawing } from './ring-drawing';

const SIDE_LABELS = { inside: 'Inside', outside: 'Outside' };

const useRing = createCalculatorHook(calculateRing, {
  metric: { measuredSide: 'inside', diameterMm: 80, barThicknessMm: 10, allowanceMm: 0 },
  imperial: {
    measuredSide: 'inside',
    diameterMm: convertInches(3),
    barThicknessMm: convertInches(3 / 8),
    allowanceMm: 0,
  },
});

export function RingCalculator({
  title,
  shapeChoice,
}: {
  title: string;
  shapeChoice: ReactNode;
}): ReactNode {
  const { options } = useFormatter();
  const { input, result, updateInput, bindNumber } = useRing();
  const answer = getCutLengthAnswer(result?.cutLengthMm, options);
  return (
    <CalculatorScreen title={title} answer={answer}>
      <ResultCard
        answer={answer}
        drawing={result && <RingDrawing ring={result} />}
        stats={[
          {
            label: 'Inside diameter',
            ...(result && getResultLengthParts(result.insideDiameterMm, options)),
          },
          {
            label: 'Outside diameter',
            ...(result && getResultLengthParts(result.outsideDiameterMm, options)),
          },
        ]}
      />
      {shapeChoice}
      <Card>
        <ChoiceInput
          label="Measured"
          isLabelHidden
          options={SIDE_LABELS}
          value={input.measuredSide}
          onChange={(measuredSide) => updateInput({ measuredSide })}
        />
        <FieldRow>
          <NumberInput label="Diameter" rule={SIZE_RULE} {...bindNumber('diameterMm')} />
          <NumberInput label="Bar thickness" rule={SIZE_RULE} {...bindNumber('barThicknessMm')} />
          <NumberInput
            label="Add for the joint"
            rule={SIZE_OR_ZERO_RULE}
            {...bindNumber('allowanceMm')}
          />
        </FieldRow>
      </Card>
      <Notice
        tone="textSecondary"
        message="For a forge-welded joint, add about one bar thickness. For flat bar bent on edge, give its width as the thickness."
      />
    </CalculatorScreen>
  );
}
