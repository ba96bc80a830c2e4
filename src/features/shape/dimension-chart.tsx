import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { ChartFrame } from '../../components/chart/chart-frame';
import { ChartLabel } from '../../components/chart/chart-label';
import { type ColorName, useColors } from '../../components/theme';
import { useFormatter } from '../../context/use-formatter';
import { formatDayAndMonth } from '../../domain/local-date';
import type { ShapePoint, ShapeSeries } from '../../domain/projects/shape';

const HEIGHT = 88;
const PLOT = { left: 20, right: 104, top: 10, bottom: 58 };
const MIN_LABEL_SPACING = 46;

type DimensionChartProps = { title: string; series: ShapeSeries; color: ColorName };

function getPointLabel({ date }: ShapePoint): string {
  return date === null ? 'Stock' : formatDayAndMonth(date);
}

export function DimensionChart({ title, series, color }: DimensionChartProps): ReactNode {
  const { formatLength } = useFormatter();
  const pointTexts = series.points.flatMap((point) =>
    point.valueMm === null ? [] : [`${getPointLabel(point)} ${formatLength(point.valueMm)}`],
  );
  const targetTexts = series.targetMm === null ? [] : [`target ${formatLength(series.targetMm)}`];
  return (
    <ChartFrame
      height={HEIGHT}
      description={`${title}: ${[...pointTexts, ...targetTexts].join(', ')}`}
    >
      {(width) => <DimensionPlot width={width} series={series} color={color} />}
    </ChartFrame>
  );
}

function DimensionPlot({
  width,
  series: { points, targetMm },
  color,
}: Omit<DimensionChartProps, 'title'> & { width: number }): ReactNode {
  const colors = useColors();
  const { formatLengthValue } = useFormatter();
  const valuesMm = [...points.map(({ valueMm }) => valueMm), targetMm].filter(
    (valueMm) => valueMm !== null,
  );
  const plotRight = width - PLOT.right;
  const scaleX = scaleLinear([0, points.length - 1], [PLOT.left, plotRight]);
  const scaleY = scaleLinear(
    [Math.min(...valuesMm), Math.max(...valuesMm)],
    [PLOT.bottom, PLOT.top],
  );
  const labelInterval = Math.max(
    1,
    Math.ceil(((points.length - 1) * MIN_LABEL_SPACING) / (plotRight - PLOT.left)),
  );
  const buildPath = line<ShapePoint>(
    (_, index) => scaleX(index),
    ({ valueMm }) => scaleY(valueMm ?? 0),
  ).defined(({ valueMm }) => valueMm !== null);
  const markerX = plotRight + 18;

  return (
    <>
      {targetMm !== null && (
        <>
          <Line
            x1={0}
            x2={markerX}
            y1={scaleY(targetMm)}
            y2={scaleY(targetMm)}
            stroke={colors.textSecondary}
            strokeDasharray="3 4"
          />
          <Path d={`M${markerX} ${scaleY(targetMm) - 5}l5 5l-5 5l-5 -5Z`} fill={colors.text} />
          <ChartLabel
            x={markerX + 9}
            y={scaleY(targetMm)}
            text={`Target ${formatLengthValue(targetMm)}`}
          />
        </>
      )}
      <Path
        d={buildPath(points) ?? ''}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {points.map(({ date, valueMm }, index) =>
        valueMm === null ? null : (
          <Circle
            key={index}
            cx={scaleX(index)}
            cy={scaleY(valueMm)}
            r={4.5}
            fill={date === null ? colors.surface : colors[color]}
            stroke={colors[color]}
            strokeWidth={2}
          />
        ),
      )}
      {points.map(
        (point, index) =>
          index % labelInterval === 0 && (
            <ChartLabel
              key={index}
              x={scaleX(index)}
              y={HEIGHT - 8}
              anchor="middle"
              text={getPointLabel(point)}
            />
          ),
      )}
    </>
  );
}
