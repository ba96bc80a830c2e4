import { render } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { ServicesProvider } from '../../src/context/services-context';
import { SettingsContext } from '../../src/context/settings-context';
import { getDefaultSettings } from '../../src/domain/settings';
import { calculateBarSpacing } from '../../src/domain/tools/bar-spacing';
import { calculateDamascus } from '../../src/domain/tools/damascus';
import { calculateFuelCost } from '../../src/domain/tools/fuel-cost';
import { compareQuenchMedia } from '../../src/domain/tools/quench-comparison';
import { calculateRing } from '../../src/domain/tools/ring';
import { calculateScroll } from '../../src/domain/tools/scroll';
import { calculateStartingStock } from '../../src/domain/tools/starting-stock';
import { calculateSteelMass } from '../../src/domain/tools/steel-mass';
import { calculateStockRemoval } from '../../src/domain/tools/stock-removal';
import { RailingDrawing } from '../../src/features/tools/bar-spacing/railing-drawing';
import { BilletDrawing } from '../../src/features/tools/damascus/billet-drawing';
import { FuelCostChart } from '../../src/features/tools/fuel/fuel-cost-chart';
import { CoolingTimeChart } from '../../src/features/tools/quench/cooling-time-chart';
import { RingDrawing } from '../../src/features/tools/rings-and-scrolls/ring-drawing';
import { ScrollDrawing } from '../../src/features/tools/rings-and-scrolls/scroll-drawing';
import { ForgingDrawing } from '../../src/features/tools/starting-stock/forging-drawing';
import { BarDrawing } from '../../src/features/tools/steel-mass/bar-drawing';
import { RemovalDrawing } from '../../src/features/tools/stock-removal/removal-drawing';
import {
  INPUT_ARBITRARIES,
  listNonFiniteValues,
  PROPERTY_SEED,
} from '../support/calculator-inputs';
import { createTestDevice } from '../support/test-device';

/** Returns the string and number props of every element that `drawing` renders. */
function listRenderedProps(services, drawing) {
  const view = render(
    <ServicesProvider services={services}>
      <SettingsContext value={getDefaultSettings(services.locale)}>{drawing}</SettingsContext>
    </ServicesProvider>,
  );
  const elements = view.getByRole('img').findAll(() => true);
  const props = elements.flatMap((element) => Object.values(element.props));
  view.unmount();
  return props.filter((prop) => typeof prop !== 'object');
}

test.each([
  ['steelMass', calculateSteelMass, (input) => <BarDrawing bar={input.bar} />],
  ['stockRemoval', calculateStockRemoval, (input, result) => <RemovalDrawing {...result} />],
  [
    'startingStock',
    calculateStartingStock,
    (input, result) => <ForgingDrawing input={input} result={result} />,
  ],
  ['damascus', calculateDamascus, (input, result) => <BilletDrawing {...input} {...result} />],
  ['fuel', calculateFuelCost, (input, result) => <FuelCostChart {...input} {...result} />],
  ['quench', compareQuenchMedia, (input, result) => <CoolingTimeChart comparison={result} />],
  ['ring', calculateRing, (input, result) => <RingDrawing ring={result} />],
  ['scroll', calculateScroll, (input, result) => <ScrollDrawing input={input} scroll={result} />],
  [
    'barSpacing',
    calculateBarSpacing,
    (input, result) => <RailingDrawing input={input} spacing={result} />,
  ],
])('no %s drawing holds NaN or Infinity', async (name, calculate, renderDrawing) => {
  const { services } = await createTestDevice();
  const property = fc.property(INPUT_ARBITRARIES[name], (input) => {
    const { result } = calculate(input);
    fc.pre(result !== null);
    expect(listNonFiniteValues(listRenderedProps(services, renderDrawing(input, result)))).toEqual(
      [],
    );
  });

  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 40 });
});
