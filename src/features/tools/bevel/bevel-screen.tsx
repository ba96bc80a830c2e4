import type { ReactNode } from 'react';
import { Notice } from '../../../components/banner';
import { Card } from '../../../components/card';
import { ChipScroller } from '../../../components/chip';
import { ChoiceInput } from '../../../components/form/choice-field';
import { useFormatter } from '../../../context/use-formatter';
import { calculateBevel, GRIND_LABELS } from '../../../domain/tools/bevel';
import { CalculatorScreen } from '../calculator/calculator-screen';
import { createCalculatorHook } from '../calculator/calculator-state';
import { convertInches } from '../calculator/default-inputs';
import { useLiveValue } from '../slider/live-value';
import { BevelCard, getBevelAnswer } from './bevel-card';
import { BevelSliderRow } from './bevel-slider-row';

const useBevel = createCalculatorHook(calculateBevel, {
  metric: {
    grind: 'flat',
    spineThicknessMm: 4,
    bladeWidthMm: 30,
    bevelWidthMm: 20,
    edgeThicknessMm: 0.4,
    wheelDiameterMm: 250,
  },
  imperial: {
    grind: 'flat',
    spineThicknessMm: convertInches(5 / 32),
    bladeWidthMm: convertInches(1.25),
    bevelWidthMm: convertInches(3 / 4),
    edgeThicknessMm: convertInches(0.015),
    wheelDiameterMm: convertInches(10),
  },
});

export function BevelScreen(): ReactNode {
  const formatter = useFormatter();
  const calculator = useBevel();
  const { input, result, updateInput } = calculator;
  const liveInput = useLiveValue(result && input);
  const rowProps = { calculator, liveInput };
  const isCurved = input.grind === 'hollow' || input.grind === 'convex';

  return (
    <CalculatorScreen title="Bevel" answer={getBevelAnswer(result, formatter)}>
      <BevelCard liveInput={liveInput} />
      <ChipScroller>
        <ChoiceInput
          label="Grind"
          isLabelHidden
          options={GRIND_LABELS}
          value={input.grind}
          onChange={(grind) => updateInput({ grind })}
        />
      </ChipScroller>
      <Card>
        <BevelSliderRow label="Spine thickness" size="spineThicknessMm" {...rowProps} />
        <BevelSliderRow label="Blade width" size="bladeWidthMm" {...rowProps} />
        {input.grind !== 'full_flat' && (
          <BevelSliderRow label="Bevel width" size="bevelWidthMm" {...rowProps} />
        )}
        <BevelSliderRow label="Edge thickness" size="edgeThicknessMm" {...rowProps} />
        {input.grind === 'hollow' && (
          <BevelSliderRow label="Wheel diameter" size="wheelDiameterMm" {...rowProps} />
        )}
      </Card>
      {result && result.minThicknessMm < input.edgeThicknessMm && (
        <Notice
          tone="warning"
          message={`This wheel undercuts: behind the edge, the blade thins to ${formatter.formatLength(result.minThicknessMm)}.`}
        />
      )}
      {isCurved && (
        <Notice
          tone="textSecondary"
          message="For a curved grind, this is the angle of a straight line from the edge to the top of the bevel."
        />
      )}
    </CalculatorScreen>
  );
}
