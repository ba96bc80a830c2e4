import type { ReactNode } from 'react';
import { Notice } from '../../../components/banner';
import { Card } from '../../../components/card';
import { ChoiceInput } from '../../../components/form/choice-field';
import { FieldRow } from '../../../components/form/field-frame';
import { NumberInput } from '../../../components/form/number-input';
import { SIZE_OR_ZERO_RULE, SIZE_RULE } from '../../../domain/tools/input-rules';
import { calculateScroll, SPIRAL_LABELS, TURN_COUNT_RULE } from '../../../domain/tools/scroll';
import { createCalculatorHook } from '../calculator/calculator-state';
import { convertInches } from '../calculator/default-inputs';
import { ScrollDrawing } from './scroll-drawing';
import { ShapeScreen } from './shape-screen';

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

export function ScrollCalculator(): ReactNode {
  const { input, result, updateInput, bindNumber } = useScroll();
  return (
    <ShapeScreen
      cutLengthMm={result?.cutLengthMm}
      drawing={result && <ScrollDrawing input={input} scroll={result} />}
      lengthsMmByLabel={{
        'In the curl': result?.curledLengthMm,
        'Left straight': result ? input.tailLengthMm : undefined,
      }}
    >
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
    </ShapeScreen>
  );
}
