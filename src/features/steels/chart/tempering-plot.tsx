import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { type ColorName, useColors } from '../../../components/theme';
import { useSettings } from '../../../context/settings-context';
import type { TemperingPoint } from '../../../domain/steels/steel';
import type { TemperOption } from '../../../domain/steels/tempering';
import { getChartAxes } from '../../../domain/steels/tempering-chart';
import { convertFromCelsius, type Range } from '../../../domain/units/units';
import { Axes, BrittleZone, CurveSegment, Marker, PLOT, type Scales } from './plot-layers';

/** A circle of radius 4.5 around the current point. */
const RELATIVE_DOT_PATH = 'm-4.5 0a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0';

type PlottedCurve = { segments: TemperingPoint[][]; color: ColorName; isEstimate: boolean };

type TemperingPlotProps = {
  width: number;
  curves: PlottedCurve[];
  readings: TemperingPoint[];
  marker: TemperOption | null;
  brittleRangeC: Range | null;
};

/** `curves` and `readings` must hold at least one point between them. */
export function TemperingPlot({
  width,
  curves,
  readings,
  marker,
  brittleRangeC,
}: TemperingPlotProps): ReactNode {
  const colors = useColors();
  const { unitSystem } = useSettings();
  const curvePoints = curves.flatMap(({ segments }) => segments.flat());
  const { rangeC, rangeHrc } = getChartAxes([
    ...curvePoints,
    ...readings,
    ...(marker ? [marker] : []),
  ]);
  const domainC = [rangeC.min, rangeC.max];
  const scales: Scales = {
    x: scaleLinear(domainC, [PLOT.left, width]).clamp(true),
    displayX: scaleLinear(
      domainC.map((temperatureC) => convertFromCelsius(temperatureC, unitSystem)),
      [PLOT.left, width],
    ),
    y: scaleLinear([rangeHrc.min, rangeHrc.max], [PLOT.bottom, PLOT.top]).nice(),
    width,
  };

  return (
    <>
      <Axes scales={scales} />
      {brittleRangeC && <BrittleZone scales={scales} rangeC={brittleRangeC} />}
      {curves.map(({ segments, color, isEstimate }) =>
        segments.map((points, index) => (
          <CurveSegment
            key={`${color}-${index}`}
            scales={scales}
            points={points}
            color={color}
            isEstimate={isEstimate}
          />
        )),
      )}
      {marker && <Marker scales={scales} temper={marker} />}
      {readings.length > 0 && (
        <Path
          d={buildDotsPath(readings, scales)}
          fill={colors.info}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      )}
    </>
  );
}

/** One path holds every dot: an element for each costs more than the rest of the chart. */
function buildDotsPath(points: TemperingPoint[], scales: Scales): string {
  return points
    .map(
      ({ temperatureC, hardnessHrc }) =>
        `M${scales.x(temperatureC)} ${scales.y(hardnessHrc)}${RELATIVE_DOT_PATH}`,
    )
    .join('');
}
