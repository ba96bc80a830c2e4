import type { ReactNode } from 'react';
import { Notice } from '../../../components/banner';
import { Card } from '../../../components/card';
import { FieldRow } from '../../../components/form/field-frame';
import { NumberInput } from '../../../components/form/number-input';
import { useFormatter } from '../../../context/use-formatter';
import { calculateBarSpacing } from '../../../domain/tools/bar-spacing';
import { getResultLengthParts } from '../../../domain/tools/format-sizes';
import { SIZE_RULE } from '../../../domain/tools/input-rules';
import { CalculatorScreen } from '../calculator/calculator-screen';
import { createCalculatorHook } from '../calculator/calculator-state';
import { convertInches } from '../calculator/default-inputs';
import { ResultCard } from '../calculator/result-card';
import { CentreMarks } from './centre-marks';
import { RailingDrawing } from './railing-drawing';

/** The default gaps stop the 100 mm and 4 in test spheres of common building codes. */
const useBarSpacing = createCalculatorHook(calculateBarSpacing, {
  metric: { openingMm: 1500, barWidthMm: 12, maxGapMm: 99 },
  imperial: {
    openingMm: convertInches(60),
    barWidthMm: convertInches(1 / 2),
    maxGapMm: convertInches(3.875),
  },
});

export function BarSpacingScreen(): ReactNode {
  const { options } = useFormatter();
  const { input, result, bindNumber } = useBarSpacing();
  const answer = {
    label: 'Bars between the posts',
    ...(result && { value: String(result.barCount) }),
  };
  return (
    <CalculatorScreen title="Bar spacing" answer={answer}>
      <ResultCard
        answer={answer}
        drawing={result && <RailingDrawing input={input} spacing={result} />}
        stats={[
          { label: 'Each gap', ...(result && getResultLengthParts(result.gapMm, options)) },
          {
            label: 'Centre to centre',
            ...(result && result.barCount > 1 && getResultLengthParts(result.pitchMm, options)),
          },
        ]}
      />
      <Card>
        <FieldRow>
          <NumberInput label="Opening" rule={SIZE_RULE} {...bindNumber('openingMm')} />
          <NumberInput label="Bar width" rule={SIZE_RULE} {...bindNumber('barWidthMm')} />
          <NumberInput label="Largest gap" rule={SIZE_RULE} {...bindNumber('maxGapMm')} />
        </FieldRow>
      </Card>
      <Notice
        tone="textSecondary"
        message="The gap allowed in a railing depends on where it stands. Check your building code."
      />
      {result && <CentreMarks centresMm={result.centresMm} />}
    </CalculatorScreen>
  );
}
