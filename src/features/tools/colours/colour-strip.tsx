import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { Defs, LinearGradient, Rect, type RectProps, Stop, Svg } from 'react-native-svg';
import { type ColourScale, interpolateColour } from '../../../domain/tools/colour-scale';
import { isInRange, type Range } from '../../../domain/units/units';

type ScaleProps = { scale: ColourScale; rangeC: Range };

/** An SVG rectangle that runs through the colours of `rangeC`, from left to right. */
export function ColourScaleRect({
  scale,
  rangeC,
  ...rectProps
}: ScaleProps & Omit<RectProps, 'scale'>): ReactNode {
  const gradientId = useId();
  const swatchTemperaturesC = scale
    .map(({ temperatureC }) => temperatureC)
    .filter((temperatureC) => isInRange(temperatureC, rangeC));
  const stopTemperaturesC = [...new Set([rangeC.min, ...swatchTemperaturesC, rangeC.max])];
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId}>
          {stopTemperaturesC.map((temperatureC) => (
            <Stop
              key={temperatureC}
              offset={(temperatureC - rangeC.min) / (rangeC.max - rangeC.min)}
              stopColor={interpolateColour(scale, temperatureC)}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect {...rectProps} fill={`url(#${gradientId})`} />
    </>
  );
}

export function ColourStrip({ height, ...scaleProps }: ScaleProps & { height: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 100 100" preserveAspectRatio="none">
        <ColourScaleRect {...scaleProps} width={100} height={100} />
      </Svg>
    </View>
  );
}
