import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { NumberInput } from '../../../components/form/number-input';
import { Row } from '../../../components/layout';
import { useFormatter } from '../../../context/use-formatter';
import type { Bevel, BevelInput } from '../../../domain/tools/bevel';
import { SIZE_OR_ZERO_RULE, SIZE_RULE } from '../../../domain/tools/input-rules';
import type { Range, UnitSystem } from '../../../domain/units/units';
import type { Calculator, NumberKey } from '../calculator/calculator-state';
import { convertInches } from '../calculator/default-inputs';
import { Slider } from '../slider/slider';
import type { SliderScale } from '../slider/slider-scale';

type BevelSize = NumberKey<BevelInput>;

/** The sliders cover common blades; the fields take any size. */
const SLIDER_SCALES: Record<BevelSize, Record<UnitSystem, SliderScale>> = {
  spineThicknessMm: {
    metric: { min: 1.6, max: 10, step: 0.1 },
    imperial: createInchScale(1 / 16, 3 / 8, 1 / 64),
  },
  bladeWidthMm: {
    metric: { min: 10, max: 80, step: 1 },
    imperial: createInchScale(1 / 2, 3, 1 / 16),
  },
  bevelWidthMm: {
    metric: { min: 2, max: 60, step: 1 },
    imperial: createInchScale(1 / 8, 2.5, 1 / 32),
  },
  edgeThicknessMm: {
    metric: { min: 0, max: 1.5, step: 0.05 },
    imperial: createInchScale(0, 0.06, 0.001),
  },
  wheelDiameterMm: { metric: { min: 50, max: 500, step: 25 }, imperial: createInchScale(2, 20, 1) },
};

function createInchScale(minInches: number, maxInches: number, stepInches: number): SliderScale {
  return {
    min: convertInches(minInches),
    max: convertInches(maxInches),
    step: convertInches(stepInches),
  };
}

type BevelSliderRowProps = {
  label: string;
  size: BevelSize;
  calculator: Calculator<BevelInput, Bevel>;
  liveInput: SharedValue<BevelInput | null>;
};

export function BevelSliderRow({
  label,
  size,
  calculator,
  liveInput,
}: BevelSliderRowProps): ReactNode {
  const { formatLength, options } = useFormatter();
  const { input, result, updateInput, bindNumber } = calculator;

  const showSize = (sizeMm: number): void => {
    'worklet';
    const shownInput = liveInput.get();
    if (shownInput !== null) liveInput.set({ ...shownInput, [size]: sizeMm });
  };

  return (
    <Row align="flex-start">
      <View style={styles.field}>
        <NumberInput
          label={label}
          rule={size === 'edgeThicknessMm' ? SIZE_OR_ZERO_RULE : SIZE_RULE}
          {...bindNumber(size)}
        />
      </View>
      <View style={styles.slider}>
        <Slider
          label={`Adjust ${label.toLowerCase()}`}
          scale={SLIDER_SCALES[size][options.unitSystem]}
          limits={result ? getSliderLimits(size, input) : undefined}
          value={input[size]}
          valueText={Number.isNaN(input[size]) ? 'Not set' : formatLength(input[size])}
          onSlide={showSize}
          onChange={(sizeMm) => updateInput({ [size]: sizeMm })}
        />
      </View>
    </Row>
  );
}

/** Keeps a drag from making the bevel wider than the blade. */
function getSliderLimits(size: BevelSize, input: BevelInput): Range | undefined {
  if (size === 'bevelWidthMm') return { min: SIZE_RULE.min, max: input.bladeWidthMm };
  if (size === 'bladeWidthMm' && input.grind !== 'full_flat')
    return { min: input.bevelWidthMm, max: SIZE_RULE.max };
  return undefined;
}

const styles = StyleSheet.create({
  field: { width: 112 },
  // Lines the track up with the input box, under the field's label.
  slider: { flex: 1, paddingTop: 22 },
});
