import { type ReactNode, useState } from 'react';
import { ChoiceInput } from '../../../components/form/choice-field';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { useFormatter } from '../../../context/use-formatter';
import { useFuelRate } from '../../../context/use-fuel-rate';
import { type Fuel, FUEL_LABELS, type FuelRate } from '../../../domain/fuel-rate';
import { calculateFuelCost, type FuelInput } from '../../../domain/tools/fuel-cost';
import { getFuelRules } from '../../../domain/tools/fuel-rules';
import { CalculatorScreen } from '../calculator/calculator-screen';
import { createCalculator } from '../calculator/calculator-state';
import { ResultCard } from '../calculator/result-card';
import { FUEL_CHART_HEIGHT, FuelCostChart } from './fuel-cost-chart';
import { getDefaultFuelInput } from './fuel-defaults';
import { FuelInputs } from './fuel-inputs';
import { SaveRateButton } from './save-rate-button';

export function FuelScreen(): ReactNode {
  const rateQuery = useFuelRate();
  if (rateQuery.data !== undefined) return <FuelCalculator savedRate={rateQuery.data} />;
  return (
    <Screen title="Fuel" isScrollable={false}>
      <QueryView query={rateQuery}>{() => null}</QueryView>
    </Screen>
  );
}

function FuelCalculator({ savedRate }: { savedRate: FuelRate | null }): ReactNode {
  const { formatMoney, formatNumber, options } = useFormatter();
  const [fuel, setFuel] = useState(savedRate?.fuel ?? 'propane');
  // Each fuel keeps its own figures, so that comparing two loses neither.
  const [inputsByFuel, setInputsByFuel] = useState<Partial<Record<Fuel, FuelInput>>>({});
  const input = inputsByFuel[fuel] ?? getDefaultFuelInput(fuel, savedRate, options.unitSystem);
  const calculator = createCalculator(calculateFuelCost, input, (nextInput) =>
    setInputsByFuel({ ...inputsByFuel, [fuel]: nextInput }),
  );

  const { result } = calculator;
  const amountUnit = getFuelRules(fuel).amountUnits[options.unitSystem];
  const answer = { label: 'Fuel cost', ...(result && { value: formatMoney(result.costCents) }) };
  return (
    <CalculatorScreen title="Fuel" answer={answer}>
      <ResultCard
        answer={answer}
        drawing={
          result && <FuelCostChart rate={result.rate} durationMinutes={input.durationMinutes} />
        }
        drawingHeight={FUEL_CHART_HEIGHT}
        stats={[
          { label: 'An hour', ...(result && { value: formatMoney(result.hourlyCostCents) }) },
          {
            label: 'Fuel burnt',
            ...(result && {
              value: formatNumber(result.usedUnits / amountUnit.size, 1),
              unit: amountUnit.symbol,
            }),
          },
        ]}
      />
      <ChoiceInput
        label="Fuel"
        isLabelHidden
        options={FUEL_LABELS}
        value={fuel}
        onChange={setFuel}
      />
      <FuelInputs key={fuel} calculator={calculator} />
      <SaveRateButton rate={result?.rate ?? null} savedRate={savedRate} />
    </CalculatorScreen>
  );
}
