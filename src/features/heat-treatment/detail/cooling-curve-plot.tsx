import { scaleLinear, scaleLog } from 'd3-scale';
import { line } from 'd3-shape';
import { Fragment, type ReactNode } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { ChartLabel } from '../../../components/chart/chart-label';
import { type ColorName, useColors } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import {
  calculateCoolingSeconds,
  type CurvePoint,
  getNose,
  getTimeDecades,
  sampleCoolingCurve,
} from '../../../domain/heat-treatment/cooling-curve';
import {
  calculateTimeConstantSeconds,
  type QuenchMedium,
} from '../../../domain/heat-treatment/quench-medium';
import type { Hardening } from '../../../domain/steels/steel';
import { convertFromCelsius } from '../../../domain/units/units';

export const COOLING_PLOT_HEIGHT = 232;
const PLOT = { left: 36, top: 8, bottom: COOLING_PLOT_HEIGHT - 24 };
const MARTENSITE_LABEL_WIDTH = 100;
const LABEL_HEIGHT = 16;
const NOSE_LABEL_WIDTH = 36;

type CoolingCurvePlotProps = {
  width: number;
  hardening: Hardening;
  startTemperatureC: number;
  thicknessMm: number;
  medium: QuenchMedium;
  comparedMedium: QuenchMedium | null;
  color: ColorName;
};

export function CoolingCurvePlot({
  width,
  hardening,
  startTemperatureC,
  thicknessMm,
  medium,
  comparedMedium,
  color,
}: CoolingCurvePlotProps): ReactNode {
  const colors = useColors();
  const { formatNumber, options } = useFormatter();
  const { unitSystem } = options;
  const nose = getNose(hardening, startTemperatureC);
  const decades = getTimeDecades(hardening, calculateTimeConstantSeconds(medium, thicknessMm));
  const minSeconds = Math.min(...decades);
  const maxSeconds = Math.max(...decades);
  const maxTemperatureC = Math.max(startTemperatureC, hardening.austenitizingTemperatureC) + 40;

  const scaleX = scaleLog([minSeconds, maxSeconds], [PLOT.left, width]);
  const scaleY = scaleLinear(
    [0, convertFromCelsius(maxTemperatureC, unitSystem)],
    [PLOT.bottom, PLOT.top],
  ).clamp(true);
  const getY = (temperatureC: number): number =>
    scaleY(convertFromCelsius(temperatureC, unitSystem));
  const buildPath = line<CurvePoint>(
    ({ timeSeconds }) => scaleX(timeSeconds),
    ({ temperatureC }) => getY(temperatureC),
  );
  const buildCurvePath = (curveMedium: QuenchMedium): string =>
    buildPath(
      sampleCoolingCurve(
        startTemperatureC,
        calculateTimeConstantSeconds(curveMedium, thicknessMm),
        minSeconds,
        maxSeconds,
      ),
    ) ?? '';

  /** Returns the first x from `minX` at which a label at `temperatureC` crosses no curve. */
  function findLabelX(minX: number, labelWidth: number, temperatureC: number): number {
    const crossingXs = [medium, comparedMedium ?? medium]
      .map((curveMedium) =>
        scaleX(
          calculateCoolingSeconds(
            startTemperatureC,
            calculateTimeConstantSeconds(curveMedium, thicknessMm),
            temperatureC,
          ),
        ),
      )
      .sort((first, second) => first - second);
    const freeX = crossingXs.reduce(
      (x, crossingX) => (crossingX > x - 8 && crossingX < x + labelWidth ? crossingX + 10 : x),
      minX,
    );
    return Math.min(freeX, width - labelWidth);
  }

  const nosePath = buildPath(nose.outline) ?? '';
  const martensiteY = getY(hardening.martensiteStartTemperatureC);
  const martensiteLabelX = findLabelX(
    PLOT.left + 4,
    MARTENSITE_LABEL_WIDTH,
    hardening.martensiteStartTemperatureC,
  );
  const isLabelUnderNose = nose.outline.some(
    ({ timeSeconds, temperatureC }) =>
      getY(temperatureC) > martensiteY - LABEL_HEIGHT &&
      scaleX(timeSeconds) < martensiteLabelX + MARTENSITE_LABEL_WIDTH,
  );
  const tip = { x: scaleX(nose.tip.timeSeconds), y: getY(nose.tip.temperatureC) };

  return (
    <>
      {scaleY.ticks(5).map((temperature) => (
        <Fragment key={temperature}>
          <Line
            x1={PLOT.left}
            x2={width}
            y1={scaleY(temperature)}
            y2={scaleY(temperature)}
            stroke={colors.border}
          />
          <ChartLabel
            x={PLOT.left - 4}
            y={scaleY(temperature)}
            anchor="end"
            text={`${temperature}°`}
          />
        </Fragment>
      ))}
      {decades.slice(0, -1).map((seconds) => (
        <ChartLabel
          key={seconds}
          x={scaleX(seconds)}
          y={COOLING_PLOT_HEIGHT - 8}
          anchor="middle"
          text={`${formatNumber(seconds, 1)} s`}
        />
      ))}
      <Path d={`${nosePath}H${2 * width}V${tip.y}Z`} fill={colors.warning} fillOpacity={0.14} />
      <Path d={nosePath} fill="none" stroke={colors.warning} strokeWidth={2} />
      <Line
        x1={PLOT.left}
        x2={width}
        y1={martensiteY}
        y2={martensiteY}
        stroke={colors.info}
        strokeDasharray="4 4"
      />
      {comparedMedium && (
        <Path
          d={buildCurvePath(comparedMedium)}
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
          strokeDasharray="6 5"
        />
      )}
      <Path
        d={buildCurvePath(medium)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={tip.x} cy={tip.y} r={3.5} fill={colors.warning} />
      <ChartLabel
        x={findLabelX(tip.x + 10, NOSE_LABEL_WIDTH, nose.tip.temperatureC)}
        y={tip.y}
        color="warning"
        text="Nose"
      />
      <ChartLabel
        x={martensiteLabelX}
        y={martensiteY + (isLabelUnderNose ? 11 : -10)}
        color="info"
        text="Martensite starts"
      />
    </>
  );
}
