import type { ReactNode } from 'react';
import { Notice } from '../../../components/banner';
import { Card } from '../../../components/card';
import { ChoiceInput } from '../../../components/form/choice-field';
import { FieldRow } from '../../../components/form/field-frame';
import { NumberInput } from '../../../components/form/number-input';
import { SIZE_OR_ZERO_RULE, SIZE_RULE } from '../../../domain/tools/input-rules';
import { calculateRing } from '../../../domain/tools/ring';
import { createCalculatorHook } from '../calculator/calculator-state';
import { convertInches } from '../calculator/default-inputs';
import { RingDrawing } from './ring-drawing';
import { ShapeScreen } from './shape-screen';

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

export function RingCalculator(): ReactNode {
  const { input, result, updateInput, bindNumber } = useRing();
  return (
    <ShapeScreen
      cutLengthMm={result?.cutLengthMm}
      drawing={result && <RingDrawing ring={result} />}
      lengthsMmByLabel={{
        'Inside diameter': result?.insideDiameterMm,
        'Outside diameter': result?.outsideDiameterMm,
      }}
    >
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
    </ShapeScreen>
  );
}
