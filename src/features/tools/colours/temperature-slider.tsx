import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Card } from '../../../components/card';
import { IconButton } from '../../../components/icon-button';
import { Column, Row } from '../../../components/layout';
import { RADII, SPACING, useColors } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import {
  type ColourScale,
  findSwatch,
  interpolateColour,
} from '../../../domain/tools/colour-scale';
import {
  type Range,
  roundReferenceTemperature,
  type UnitSystem,
} from '../../../domain/units/units';
import { Slider, THUMB_SIZE } from '../slider/slider';
import { type SliderScale, snapToScale } from '../slider/slider-scale';
import { ColourStrip } from './colour-strip';

/** 5 °C or 5 °F. */
const STEPS_C: Record<UnitSystem, number> = { metric: 5, imperial: 25 / 9 };

type TemperatureSliderProps = {
  scale: ColourScale;
  rangeC: Range;
  temperatureC: number;
  liveTemperatureC: SharedValue<number>;
  onChange: (temperatureC: number) => void;
  /** Drawn under the track, at its width. */
  marks?: ReactNode;
};

export function TemperatureSlider({
  scale,
  rangeC,
  temperatureC,
  liveTemperatureC,
  onChange,
  marks,
}: TemperatureSliderProps): ReactNode {
  const colors = useColors();
  const { formatReferenceTemperature, options } = useFormatter();
  const sliderScale: SliderScale = {
    min: roundReferenceTemperature(rangeC.min, options.unitSystem),
    max: roundReferenceTemperature(rangeC.max, options.unitSystem),
    step: STEPS_C[options.unitSystem],
  };
  const thumbStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColour(scale, liveTemperatureC.get()),
  }));

  const showTemperature = (nextTemperatureC: number): void => {
    'worklet';
    liveTemperatureC.set(nextTemperatureC);
  };

  function stepTemperature(stepCount: number): void {
    onChange(snapToScale(temperatureC + stepCount * sliderScale.step, sliderScale));
  }

  return (
    <Card style={styles.card}>
      <Row gap="sm" align="flex-start">
        <IconButton icon={Minus} label="Cooler" onPress={() => stepTemperature(-1)} />
        <Column gap="none" isFlexible>
          <Slider
            label="Temperature"
            scale={sliderScale}
            value={temperatureC}
            valueText={`${formatReferenceTemperature(temperatureC)}, ${findSwatch(scale, temperatureC).name}`}
            onSlide={showTemperature}
            onChange={onChange}
            track={<ColourTrack scale={scale} rangeC={rangeC} />}
            thumb={
              <Animated.View style={[styles.thumb, { borderColor: colors.text }, thumbStyle]} />
            }
          />
          {marks}
        </Column>
        <IconButton icon={Plus} label="Hotter" onPress={() => stepTemperature(1)} />
      </Row>
    </Card>
  );
}

/** The gradient spans the travel of the thumb's centre; a cap of its end colour fills each side. */
function ColourTrack({ scale, rangeC }: { scale: ColourScale; rangeC: Range }): ReactNode {
  return (
    <Row gap="none" align="stretch">
      <View style={[styles.cap, { backgroundColor: interpolateColour(scale, rangeC.min) }]} />
      <Column isFlexible>
        <ColourStrip scale={scale} rangeC={rangeC} height={THUMB_SIZE} />
      </Column>
      <View style={[styles.cap, { backgroundColor: interpolateColour(scale, rangeC.max) }]} />
      <View
        style={[StyleSheet.absoluteFill, styles.outline, { borderColor: useColors().border }]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  cap: { width: THUMB_SIZE / 2 },
  outline: { borderWidth: 1, borderRadius: RADII.pill },
  thumb: { width: 40, height: 40, borderWidth: 4, borderRadius: RADII.pill },
});
