import { scaleLinear } from 'd3-scale';
import { type ReactNode, useId } from 'react';
import { Defs, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { ChartLabel } from '../../../components/chart/chart-label';
import { useColors } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import { summarizeSteps } from '../../../domain/heat-treatment/format-step';
import { getScheduleProfile } from '../../../domain/heat-treatment/schedule-profile';
import { type HeatTreatmentStep, splitCycles } from '../../../domain/heat-treatment/step';
import { formatTemperatureValue } from '../../../domain/units/format-quantity';

const LABEL_HEIGHT = 20;
const LABEL_WIDTH = 32;
const STROKE_WIDTH = 2;

/** The schedule's temperatures from its first heat to its last. */
export function ScheduleChart({
  steps,
  height,
}: {
  steps: HeatTreatmentStep[];
  height: number;
}): ReactNode {
  const { accent } = useColors();
  const { options } = useFormatter();
  const gradientId = useId();
  const { points, labels } = getScheduleProfile(splitCycles(steps));
  const temperaturesC = points.map(({ temperatureC }) => temperatureC);
  const endPosition = points.at(-1)?.position ?? 0;
  const getY = scaleLinear(
    [Math.min(...temperaturesC), Math.max(...temperaturesC)],
    [height - STROKE_WIDTH, LABEL_HEIGHT],
  );
  if (endPosition === 0) return null;

  return (
    <ChartFrame height={height} description={`Temperatures: ${summarizeSteps(steps, options)}`}>
      {(width) => {
        const getX = scaleLinear([0, endPosition], [STROKE_WIDTH, width - STROKE_WIDTH]);
        const outline = points
          .map(({ position, temperatureC }) => `${getX(position)},${getY(temperatureC)}`)
          .join(' ');
        const hasLabelRoom = width / endPosition >= LABEL_WIDTH;
        return (
          <>
            <Defs>
              <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor="#FF8A3D" stopOpacity={0.45} />
                <Stop offset={1} stopColor="#FF8A3D" stopOpacity={0.05} />
              </LinearGradient>
            </Defs>
            <Polygon points={outline} fill={`url(#${gradientId})`} />
            <Polyline
              points={outline}
              fill="none"
              stroke={accent}
              strokeWidth={STROKE_WIDTH}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            {hasLabelRoom &&
              labels.map(({ position, temperatureC }) => (
                <ChartLabel
                  key={position}
                  x={getX(position)}
                  y={getY(Math.max(temperatureC, 0)) - LABEL_HEIGHT / 2}
                  text={`${formatTemperatureValue(temperatureC, options)}°`}
                  anchor="middle"
                />
              ))}
          </>
        );
      }}
    </ChartFrame>
  );
}
