import { scaleLinear } from 'd3-scale';
import { type ReactNode, useId } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { useColors } from '../../../components/theme';
import { HEAT_SWATCHES } from '../../../domain/tools/heat-colours';
import type { Range } from '../../../domain/units/units';

/** From the first glow to the top of wrought iron's welding range. */
const getScaleFraction = scaleLinear([430, 1400], [0, 1]);

const HEIGHT = 26;
const TRACK_HEIGHT = 8;
const OUTLINE_WIDTH = 2;
const MIN_RANGE_WIDTH = 12;

/** The glow scale as a thin track, swelling over `rangeC`. */
export function GlowScale({
  rangeC,
  description,
}: {
  rangeC: Range;
  description: string;
}): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  return (
    <ChartFrame height={HEIGHT} description={description}>
      {(width) => {
        const trackWidth = width - OUTLINE_WIDTH;
        const left = getScaleFraction(rangeC.min) * trackWidth;
        const right = getScaleFraction(rangeC.max) * trackWidth;
        const rangeWidth = Math.max(right - left, MIN_RANGE_WIDTH);
        return (
          <>
            <Defs>
              <LinearGradient
                id={gradientId}
                gradientUnits="userSpaceOnUse"
                x1={0}
                x2={trackWidth}
                y1={0}
                y2={0}
              >
                {HEAT_SWATCHES.map(({ temperatureC, colour }) => (
                  <Stop
                    key={temperatureC}
                    offset={getScaleFraction(temperatureC)}
                    stopColor={colour}
                  />
                ))}
              </LinearGradient>
            </Defs>
            <Rect
              y={(HEIGHT - TRACK_HEIGHT) / 2}
              width={trackWidth}
              height={TRACK_HEIGHT}
              rx={TRACK_HEIGHT / 2}
              fill={`url(#${gradientId})`}
              stroke={colors.border}
            />
            <Rect
              x={(left + right - rangeWidth) / 2}
              y={OUTLINE_WIDTH / 2}
              width={rangeWidth}
              height={HEIGHT - OUTLINE_WIDTH}
              rx={6}
              fill={`url(#${gradientId})`}
              stroke={colors.text}
              strokeWidth={OUTLINE_WIDTH}
            />
          </>
        );
      }}
    </ChartFrame>
  );
}
