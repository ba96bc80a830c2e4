import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { ChartLabel } from '../../../components/chart/chart-label';
import { useColors } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import type { Steel } from '../../../domain/steels/steel';
import { HEAT_SCALE } from '../../../domain/tools/heat-colours';
import type { Range } from '../../../domain/units/units';
import { DRAWING_HEIGHT } from '../calculator/result-card';
import { ColourScaleRect } from '../colours/colour-strip';

const AXIS_RANGE_C: Range = { min: 1000, max: 1400 };
const ROW_HEIGHT = 40;
const TRACK = { y: 19, height: 12, rx: 6 };
const GLOW = { y: 92, height: 24 };

type WeldWindowChartProps = { steels: Steel[]; windowC: Range };

/** Each steel's welding range, over the glow scale with the shared window framed. */
export function WeldWindowChart({ steels, windowC }: WeldWindowChartProps): ReactNode {
  const colors = useColors();
  const { formatReferenceRange, formatReferenceTemperature } = useFormatter();
  const rows = steels.flatMap(({ grade, weldingRangeC }) =>
    weldingRangeC ? [{ grade, rangeC: weldingRangeC }] : [],
  );
  const description = rows
    .map(({ grade, rangeC }) => `${grade} welds at ${formatReferenceRange(rangeC)}.`)
    .join(' ');

  return (
    <ChartFrame height={DRAWING_HEIGHT} description={description}>
      {(width) => {
        const scaleX = scaleLinear([AXIS_RANGE_C.min, AXIS_RANGE_C.max], [2, width - 2]);
        const getSpan = ({ min, max }: Range): { x: number; width: number } => ({
          x: scaleX(min),
          width: scaleX(max) - scaleX(min),
        });
        return (
          <>
            {rows.map(({ grade, rangeC }, index) => (
              <G key={index} transform={`translate(0 ${index * ROW_HEIGHT})`}>
                <ChartLabel x={2} y={8} color="text" text={grade} />
                <ChartLabel x={width - 2} y={8} anchor="end" text={formatReferenceRange(rangeC)} />
                <Rect {...TRACK} {...getSpan(AXIS_RANGE_C)} fill={colors.surfaceRaised} />
                <Rect {...TRACK} {...getSpan(rangeC)} fill={colors.steel} />
                <Rect
                  y={TRACK.y - 2}
                  height={TRACK.height + 4}
                  rx={3}
                  {...getSpan(windowC)}
                  fill="none"
                  stroke={colors.accent}
                  strokeWidth={2}
                />
              </G>
            ))}
            <ColourScaleRect
              scale={HEAT_SCALE}
              rangeC={AXIS_RANGE_C}
              {...GLOW}
              {...getSpan(AXIS_RANGE_C)}
              rx={6}
              stroke={colors.border}
            />
            <Rect
              y={GLOW.y - 4}
              height={GLOW.height + 8}
              rx={4}
              {...getSpan(windowC)}
              fill="none"
              stroke={colors.accent}
              strokeWidth={3}
            />
            <ChartLabel x={2} y={131} text={formatReferenceTemperature(AXIS_RANGE_C.min)} />
            <ChartLabel
              x={width - 2}
              y={131}
              anchor="end"
              text={formatReferenceTemperature(AXIS_RANGE_C.max)}
            />
          </>
        );
      }}
    </ChartFrame>
  );
}
