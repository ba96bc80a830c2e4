import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { ChartLabel } from '../../../components/chart/chart-label';
import { useColors } from '../../../components/theme';
import type { Steel } from '../../../domain/steels/steel';
import { HEAT_RANGE_C, MAGNET_RANGE_C } from '../../../domain/tools/heat-colours';
import type { Range } from '../../../domain/units/units';
import { THUMB_SIZE } from '../slider/slider';

/** Marks the magnet point, the hardening heat and the forging range under the heat slider. */
export function HeatMarks({ steel }: { steel: Steel }): ReactNode {
  const colors = useColors();
  const { hardening, forgingRangeC } = steel;
  return (
    <ChartFrame height={42} description={`The heats of ${steel.grade}, marked on the glow scale.`}>
      {(width) => {
        const scaleX = scaleLinear(
          [HEAT_RANGE_C.min, HEAT_RANGE_C.max],
          [THUMB_SIZE / 2, width - THUMB_SIZE / 2],
        ).clamp(true);
        const buildBracket = ({ min, max }: Range, y: number): string =>
          `M${scaleX(min)} ${y}v5H${scaleX(max)}v-5`;
        return (
          <>
            <Path
              d={buildBracket(MAGNET_RANGE_C, 4)}
              fill="none"
              stroke={colors.info}
              strokeWidth={2}
            />
            <ChartLabel
              x={scaleX(MAGNET_RANGE_C.min) - 5}
              y={7}
              anchor="end"
              color="info"
              text="Magnet"
            />
            {hardening && (
              <HardeningMark x={scaleX(hardening.austenitizingTemperatureC)} width={width} />
            )}
            {forgingRangeC && (
              <>
                <Path
                  d={buildBracket(forgingRangeC, 18)}
                  fill="none"
                  stroke={colors.accent}
                  strokeWidth={2}
                />
                <ChartLabel
                  x={scaleX((forgingRangeC.min + forgingRangeC.max) / 2)}
                  y={33}
                  anchor="middle"
                  color="accent"
                  text="Forge"
                />
              </>
            )}
          </>
        );
      }}
    </ChartFrame>
  );
}

const HARDENING_LABEL_WIDTH = 46;

function HardeningMark({ x, width }: { x: number; width: number }): ReactNode {
  const hasRoomOnRight = x + HARDENING_LABEL_WIDTH <= width;
  return (
    <>
      <Path d={`M${x} 2l4 8h-8z`} fill={useColors().text} />
      <ChartLabel
        x={hasRoomOnRight ? x + 7 : x - 7}
        y={7}
        anchor={hasRoomOnRight ? 'start' : 'end'}
        color="text"
        text="Harden"
      />
    </>
  );
}
