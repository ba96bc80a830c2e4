import type { ReactNode } from 'react';
import { Notice } from '../../../components/banner';
import { Card } from '../../../components/card';
import { ChoiceInput } from '../../../components/form/choice-field';
import { FieldRow } from '../../../components/form/field-frame';
import { NumberInput } from '../../../components/form/number-input';
import { useFormatter } from '../../../context/use-formatter';
import { getResultLengthParts } from '../../../domain/tools/format-sizes';
import { SIZE_OR_ZERO_RULE, SIZE_RULE } from '../../../domain/tools/input-rules';
import { calculateScroll, SPIRAL_LABELS, TURN_COUNT_RULE } from '../../../domain/tools/scroll';
import { CalculatorScreen } from '../calculator/calculator-screen';
import { createCalculatorHook } from '../calculator/calculator-state';
import { getCutLengthAnswer } from '../calculator/cut-length-answer';
import { convertInches } from '../calculator/default-inputs';
import { ResultCard } from '../calculator/result-card';
import { ScrollDrawing } from './scroll-drawing';

const useScroll = createCalculatorHook(calculateScroll, {
  metric: {
    spiral: 'logarithmic',
    turnCount: 2,
    heightMm: 120,
    eyeDiameterMm: 16,
    barThicknessMm: 6,
    tailLengthMm: 100,
  },
  imperial: {
    spiral: 'logarithmic',
    turnCount: 2,
    heightMm: convertInches(5),
    eyeDiameterMm: convertInches(5 / 8),
    barThicknessMm: convertInches(1 / 4),
    tailLengthMm: convertInches(4),
  },
});

export function ScrollCalculator({
  title,
  shapeChoice,
}: {
  title: string;
  shapeChoice: ReactNode;
}): ReactNode {
  const { options } = useFormatter();
  const { input, result, updateInput, bindNumber } = useScroll();
  const answer = getCutLengthAnswer(result?.cutLengthMm, options);
  return (
    <CalculatorScreen title={title} answer={answer}>
      <ResultCard
        answer={answer}
        drawing={result && <ScrollDrawing input={input} scroll={result} />}
        stats={[
          {
            label: 'In the curl',
            ...(result && getResultLengthParts(result.curledLengthMm, options)),
          },
          {
            label: 'Left straight',
            ...(result && getResultLengthParts(input.tailLengthMm, options)),
          },
        ]}
      />
      {shapeChoice}
      <Card>
        <ChoiceInput
          label="Spiral"
          isLabelHidden
          options={SPIRAL_LABELS}
          value={input.spiral}
          onChange={(spiral) => updateInput({ spiral })}
        />
        <FieldRow>
          <NumberInput label="Height" rule={SIZE_RULE} {...bindNumber('heightMm')} />
          <NumberInput label="Eye diameter" rule={SIZE_RULE} {...bindNumber('eyeDiameterMm')} />
          <NumberInput label="Turns" rule={TURN_COUNT_RULE} {...bindNumber('turnCount')} />
        </FieldRow>
        <FieldRow>
          <NumberInput label="Bar thickness" rule={SIZE_RULE} {...bindNumber('barThicknessMm')} />
          <NumberInput
            label="Straight tail"
            rule={SIZE_OR_ZERO_RULE}
            {...bindNumber('tailLengthMm')}
          />
        </FieldRow>
      </Card>
      <Notice
        tone="textSecondary"
        message="Drawing the end to a taper lengthens the bar, so measure after tapering. For a C or an S scroll, add the two halves."
      />
    </CalculatorScreen>
  );
}
