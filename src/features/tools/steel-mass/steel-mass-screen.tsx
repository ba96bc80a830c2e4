import { type ReactNode, useState } from 'react';
import { Card } from '../../../components/card';
import { NumberInput } from '../../../components/form/number-input';
import { useFormatter } from '../../../context/use-formatter';
import { DEFAULT_DENSITY_GRAMS_PER_CM3 } from '../../../domain/bar-stock';
import type { Steel } from '../../../domain/steels/steel';
import { calculateSteelMass, DENSITY_RULE } from '../../../domain/tools/steel-mass';
import { getMassParts } from '../../../domain/units/mass';
import { BarInputs } from '../calculator/bar-inputs';
import { CalculatorScreen } from '../calculator/calculator-screen';
import { createCalculatorHook } from '../calculator/calculator-state';
import { convertInches, createFlatBar, createFlatInchBar } from '../calculator/default-inputs';
import { ResultCard } from '../calculator/result-card';
import { SteelCard } from '../calculator/steel-card';
import { BAR_DRAWING_HEIGHT, BarDrawing } from './bar-drawing';

const UNIT_LENGTHS = {
  metric: { label: 'Per metre', lengthMm: 1000 },
  imperial: { label: 'Per foot', lengthMm: convertInches(12) },
};
const MILL_LENGTHS = {
  metric: { label: 'Per 6 m bar', lengthMm: 6000 },
  imperial: { label: 'Per 20 ft bar', lengthMm: convertInches(240) },
};

const useSteelMass = createCalculatorHook(calculateSteelMass, {
  metric: { bar: createFlatBar(250, 40, 8), densityGramsPerCm3: DEFAULT_DENSITY_GRAMS_PER_CM3 },
  imperial: {
    bar: createFlatInchBar(12, 1.5, 1 / 4),
    densityGramsPerCm3: DEFAULT_DENSITY_GRAMS_PER_CM3,
  },
});

export function SteelMassScreen(): ReactNode {
  const { options } = useFormatter();
  const { input, result, updateInput, bindNumber } = useSteelMass();
  const [steel, setSteel] = useState<Steel | null>(null);
  const answer = { label: 'Weight', ...(result && getMassParts(result.massGrams, options)) };
  const stats = [UNIT_LENGTHS[options.unitSystem], MILL_LENGTHS[options.unitSystem]].map(
    ({ label, lengthMm }) => ({
      label,
      ...(result && getMassParts(result.gramsPerMm * lengthMm, options)),
    }),
  );

  function selectSteel(nextSteel: Steel): void {
    setSteel(nextSteel);
    updateInput({ densityGramsPerCm3: nextSteel.densityGramsPerCm3 });
  }

  return (
    <CalculatorScreen title="Steel mass" answer={answer}>
      <ResultCard
        answer={answer}
        stats={stats}
        drawing={result && <BarDrawing bar={input.bar} />}
        drawingHeight={BAR_DRAWING_HEIGHT}
      />
      <Card>
        <BarInputs labelPrefix="Bar" value={input.bar} onChange={(bar) => updateInput({ bar })} />
      </Card>
      <SteelCard
        steel={steel?.densityGramsPerCm3 === input.densityGramsPerCm3 ? steel : null}
        onSelect={selectSteel}
      >
        <NumberInput label="Density" rule={DENSITY_RULE} {...bindNumber('densityGramsPerCm3')} />
      </SteelCard>
    </CalculatorScreen>
  );
}
