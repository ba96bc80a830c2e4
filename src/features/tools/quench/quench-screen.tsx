import { type ReactNode, useState } from 'react';
import { Notice } from '../../../components/banner';
import { ListCard } from '../../../components/card';
import { NumberInput } from '../../../components/form/number-input';
import { Screen } from '../../../components/screen';
import { Section } from '../../../components/section';
import { useSettings } from '../../../context/settings-context';
import {
  QUENCH_MEDIUM_LABELS,
  REFERENCE_THICKNESS_MM,
} from '../../../domain/heat-treatment/quench-medium';
import type { Steel } from '../../../domain/steels/steel';
import { SIZE_RULE } from '../../../domain/tools/input-rules';
import { compareQuenchMedia } from '../../../domain/tools/quench-comparison';
import { bindRequiredNumber } from '../calculator/calculator-state';
import { convertInches } from '../calculator/default-inputs';
import { type Figure, ResultCard } from '../calculator/result-card';
import { SteelCard } from '../calculator/steel-card';
import { useRouteSteel } from '../calculator/use-route-steel';
import { COOLING_CHART_HEIGHT, CoolingTimeChart } from './cooling-time-chart';
import { MediumRow } from './medium-row';

const DEFAULT_THICKNESSES_MM = { metric: REFERENCE_THICKNESS_MM, imperial: convertInches(5 / 32) };

export function QuenchScreen(): ReactNode {
  const { unitSystem } = useSettings();
  const [steel, selectSteel] = useRouteSteel();
  const [thicknessMm, setThicknessMm] = useState(DEFAULT_THICKNESSES_MM[unitSystem]);
  const { result } = compareQuenchMedia({ steel, thicknessMm });

  return (
    <Screen title="Quench comparison">
      <ResultCard
        answer={getUsualQuench(steel)}
        drawing={result && <CoolingTimeChart comparison={result} />}
        drawingHeight={COOLING_CHART_HEIGHT}
      />
      <SteelCard steel={steel} onSelect={selectSteel}>
        <NumberInput
          label="Thickness"
          rule={SIZE_RULE}
          {...bindRequiredNumber(thicknessMm, setThicknessMm)}
        />
      </SteelCard>
      {result && (
        <Section title="In each quench">
          <ListCard>
            {result.outcomes.map((outcome) => (
              <MediumRow key={outcome.medium} outcome={outcome} grade={steel.grade} />
            ))}
          </ListCard>
        </Section>
      )}
      <Notice
        tone="textSecondary"
        message="These are estimates for steel quenched from its usual hardening heat. Thin edges, sharp corners and coarse scratches raise the risk of a crack."
      />
    </Screen>
  );
}

function getUsualQuench({ grade, hardening }: Steel): Figure {
  if (hardening === null)
    return { label: `${grade} has too little carbon to harden`, value: 'None' };
  return {
    label: `The usual quench for ${grade}`,
    value: QUENCH_MEDIUM_LABELS[hardening.defaultMedium],
  };
}
