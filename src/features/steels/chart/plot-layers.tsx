import type { ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { Fragment, type ReactNode } from 'react';
import { Circle, Line, Path, Rect } from 'react-native-svg';
import { ChartLabel } from '../../../components/chart/chart-label';
import { type ColorName, useColors } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import type { TemperingPoint } from '../../../domain/steels/steel';
import { HARDNESS_BAND_HRC, isAdvised, type TemperOption } from '../../../domain/steels/tempering';
import type { Range } from '../../../domain/units/units';

export const PLOT_HEIGHT = 196;
/** The strip above `top` holds the marker's label, where nothing can overlap it. */
export const PLOT = { left: 24, top: 24, bottom: PLOT_HEIGHT - 24 };

const TICK_LABEL_WIDTH = 32;
const ZONE_LABEL_WIDTH = 44;
const MARKER_LABEL_WIDTH = 136;
const LONE_BAND_WIDTH = 16;
const BAND_OPACITY = 0.16;

type Scale = ScaleLinear<number, number>;
/** `x` takes °C, `displayX` the user's temperature unit, and `y` HRC. */
export type Scales = { x: Scale; displayX: Scale; y: Scale; width: number };

export function Axes({ scales: { displayX, y, width } }: { scales: Scales }): ReactNode {
  const colors = useColors();
  const temperatures = displayX
    .ticks(4)
    .filter((temperature) => displayX(temperature) + TICK_LABEL_WIDTH / 2 <= width);
  return (
    <>
      {y.ticks(4).map((hardnessHrc) => (
        <Fragment key={hardnessHrc}>
          <Line
            x1={PLOT.left}
            x2={width}
            y1={y(hardnessHrc)}
            y2={y(hardnessHrc)}
            stroke={colors.border}
          />
          <ChartLabel x={0} y={y(hardnessHrc)} text={String(hardnessHrc)} />
        </Fragment>
      ))}
      {temperatures.map((temperature) => (
        <ChartLabel
          key={temperature}
          x={displayX(temperature)}
          y={PLOT_HEIGHT - 8}
          anchor="middle"
          text={`${temperature}°`}
        />
      ))}
    </>
  );
}

export function BrittleZone({ scales, rangeC }: { scales: Scales; rangeC: Range }): ReactNode {
  const colors = useColors();
  const left = scales.x(rangeC.min);
  const width = scales.x(rangeC.max) - left;
  if (width === 0) return null;
  return (
    <>
      <Rect
        x={left}
        y={PLOT.top}
        width={width}
        height={PLOT.bottom - PLOT.top}
        fill={colors.danger}
        fillOpacity={0.1}
      />
      {width >= ZONE_LABEL_WIDTH && (
        <ChartLabel x={left + 5} y={PLOT.bottom - 9} color="danger" text="Brittle" />
      )}
    </>
  );
}

type CurveSegmentProps = {
  scales: Scales;
  points: TemperingPoint[];
  color: ColorName;
  isEstimate: boolean;
};

/** A line inside its hardness band. A segment of one point is a dot on a short band. */
export function CurveSegment({ scales, points, color, isEstimate }: CurveSegmentProps): ReactNode {
  const paint = useColors()[color];
  const getX = ({ temperatureC }: TemperingPoint): number => scales.x(temperatureC);
  const buildLine = line<TemperingPoint>(getX, ({ hardnessHrc }) => scales.y(hardnessHrc));
  const buildBand = area<TemperingPoint>(
    getX,
    ({ hardnessHrc }) => scales.y(hardnessHrc - HARDNESS_BAND_HRC),
    ({ hardnessHrc }) => scales.y(hardnessHrc + HARDNESS_BAND_HRC),
  );
  const bandPath = buildBand(points) ?? '';
  const [firstPoint] = points;

  if (firstPoint && points.length === 1) {
    return (
      <>
        <Path
          d={bandPath}
          stroke={paint}
          strokeOpacity={BAND_OPACITY}
          strokeWidth={LONE_BAND_WIDTH}
        />
        <Circle cx={getX(firstPoint)} cy={scales.y(firstPoint.hardnessHrc)} r={4} fill={paint} />
      </>
    );
  }
  return (
    <>
      <Path d={bandPath} fill={paint} fillOpacity={BAND_OPACITY} />
      <Path
        d={buildLine(points) ?? ''}
        fill="none"
        stroke={paint}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={isEstimate ? '7 7' : undefined}
      />
    </>
  );
}

export function Marker({ scales, temper }: { scales: Scales; temper: TemperOption }): ReactNode {
  const colors = useColors();
  const { formatTemperature } = useFormatter();
  const { temperatureC, hardnessHrc } = temper;
  const label = `${formatTemperature(temperatureC)} · about ${Math.round(hardnessHrc)} HRC`;
  const x = scales.x(temperatureC);
  const y = scales.y(hardnessHrc);
  const labelInset = MARKER_LABEL_WIDTH / 2;
  const labelX = Math.min(Math.max(x, labelInset), scales.width - labelInset);
  return (
    <>
      <ChartLabel x={labelX} y={7} anchor="middle" color="text" text={label} />
      <Line x1={x} x2={x} y1={17} y2={y} stroke={colors.textSecondary} />
      <Circle
        cx={x}
        cy={y}
        r={7.5}
        fill={isAdvised(temper) ? colors.accent : colors.danger}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </>
  );
}
