import type { ReactNode } from 'react';
import { Notice } from '../../../components/banner';
import { Card, CardHeader } from '../../../components/card';
import { FieldRow } from '../../../components/form/field-frame';
import { NumberInput } from '../../../components/form/number-input';
import { useFormatter } from '../../../context/use-formatter';
import { formatCount } from '../../../domain/text';
import {
  calculateDamascus,
  getLayerThicknessParts,
  STARTING_LAYER_RULE,
} from '../../../domain/tools/damascus';
import { LOSS_RULE } from '../../../domain/tools/input-rules';
import { getMassParts } from '../../../domain/units/mass';
import { BarInputs } from '../calculator/bar-inputs';
import { CalculatorScreen } from '../calculator/calculator-screen';
import { createCalculatorHook } from '../calculator/calculator-state';
import { createFlatBar, createFlatInchBar } from '../calculator/default-inputs';
import { ResultCard } from '../calculator/result-card';
import { BILLET_DRAWING_HEIGHT, BilletDrawing } from './billet-drawing';
import { DamascusSteps, DEFAULT_STACK_STEP } from './damascus-steps';

const COMMON_DEFAULTS = {
  startingLayerCount: 15,
  steps: [DEFAULT_STACK_STEP, DEFAULT_STACK_STEP],
  lossPerWeldPercent: 12,
};

const useDamascus = createCalculatorHook(calculateDamascus, {
  metric: { ...COMMON_DEFAULTS, finishedBar: createFlatBar(300, 40, 6) },
  imperial: { ...COMMON_DEFAULTS, finishedBar: createFlatInchBar(12, 1.5, 1 / 4) },
});

export function DamascusScreen(): ReactNode {
  const { options } = useFormatter();
  const { input, result, updateInput, bindNumber } = useDamascus();
  const answer = result
    ? {
        label: `Layers after ${formatCount(result.weldCount, 'weld')}`,
        value: String(result.layerCount),
      }
    : { label: 'Layers' };

  return (
    <CalculatorScreen title="Damascus" answer={answer}>
      <ResultCard
        answer={answer}
        drawing={
          result && (
            <BilletDrawing
              startingLayerCount={input.startingLayerCount}
              layerCount={result.layerCount}
            />
          )
        }
        drawingHeight={BILLET_DRAWING_HEIGHT}
        stats={[
          {
            label: 'Steel to start with',
            ...(result && getMassParts(result.startingMassGrams, options)),
          },
          {
            label: 'Each layer',
            ...(result && getLayerThicknessParts(result.layerThicknessMm, options)),
          },
        ]}
      />
      <Card>
        <FieldRow>
          <NumberInput
            label="Starting layers"
            rule={STARTING_LAYER_RULE}
            {...bindNumber('startingLayerCount')}
          />
          <NumberInput
            label="Loss per weld"
            rule={LOSS_RULE}
            {...bindNumber('lossPerWeldPercent')}
          />
        </FieldRow>
      </Card>
      <DamascusSteps
        startingLayerCount={input.startingLayerCount}
        steps={input.steps}
        onChange={(steps) => updateInput({ steps })}
      />
      <Card>
        <CardHeader title="Finished bar" detail="Before you grind the blade" />
        <BarInputs
          labelPrefix="Finished"
          value={input.finishedBar}
          onChange={(finishedBar) => updateInput({ finishedBar })}
        />
      </Card>
      <Notice
        tone="textSecondary"
        message="The loss covers scale, grinding the faces and trimming the ends. Weigh a billet before and after a weld to find your own."
      />
    </CalculatorScreen>
  );
}
