import { scaleLog } from 'd3-scale';
import { Fragment, type ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { ChartLabel } from '../../../components/chart/chart-label';
import { useColors } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import { QUENCH_MEDIA, QUENCH_MEDIUM_LABELS } from '../../../domain/heat-treatment/quench-medium';
import {
  COOLING_RANGE_C,
  getOutcomeTone,
  type QuenchComparison,
} from '../../../domain/tools/quench-comparison';

const ROW_HEIGHT = 20;
const PLOT = { left: 70, rightInset: 44, top: 22, bottom: 22 + QUENCH_MEDIA.length * ROW_HEIGHT };
export const COOLING_CHART_HEIGHT = PLOT.bottom + 22;
const LIMIT_LABEL_HALF_WIDTH = 62;

/** Each medium's cooling time on a log scale, against the slowest that hardens the steel. */
export function CoolingTimeChart({ comparison }: { comparison: QuenchComparison }): ReactNode {
  const colors = useColors();
  const { formatNumber, formatReferenceTemperature } = useFormatter();
  const { outcomes, criticalCoolingSeconds } = comparison;
  const title = `Time to cool from ${formatReferenceTemperature(COOLING_RANGE_C.max)} to ${formatReferenceTemperature(COOLING_RANGE_C.min)}`;
  const rows = outcomes.map((outcome) => ({
    label: QUENCH_MEDIUM_LABELS[outcome.medium],
    seconds: outcome.coolingSeconds,
    timeText: `${formatNumber(outcome.coolingSeconds, outcome.coolingSeconds < 10 ? 1 : 0)} s`,
    color: colors[getOutcomeTone(outcome)],
  }));
  const plottedSeconds = rows.map(({ seconds }) => seconds).concat(criticalCoolingSeconds ?? []);

  return (
    <ChartFrame
      height={COOLING_CHART_HEIGHT}
      description={`${title}: ${rows.map(({ label, timeText }) => `${label} ${timeText}`).join(', ')}.`}
    >
      {(width) => {
        const scaleX = scaleLog(
          [Math.min(...plottedSeconds) / 2, Math.max(...plottedSeconds)],
          [PLOT.left, width - PLOT.rightInset],
        );
        return (
          <>
            <ChartLabel x={0} y={8} text={title} />
            {rows.map(({ label, seconds, timeText, color }, index) => {
              const y = PLOT.top + (index + 0.5) * ROW_HEIGHT;
              return (
                <Fragment key={label}>
                  <ChartLabel x={0} y={y} color="text" text={label} />
                  <Rect
                    x={PLOT.left}
                    y={y - 5}
                    width={scaleX(seconds) - PLOT.left}
                    height={10}
                    rx={3}
                    fill={color}
                  />
                  <ChartLabel x={width} y={y} anchor="end" text={timeText} />
                </Fragment>
              );
            })}
            {criticalCoolingSeconds !== null && (
              <HardeningLimit x={scaleX(criticalCoolingSeconds)} width={width} />
            )}
          </>
        );
      }}
    </ChartFrame>
  );
}

function HardeningLimit({ x, width }: { x: number; width: number }): ReactNode {
  return (
    <>
      <Path
        d={`M${x} ${PLOT.top}V${PLOT.bottom + 4}`}
        stroke={useColors().text}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
      <ChartLabel
        x={Math.min(x, width - LIMIT_LABEL_HALF_WIDTH)}
        y={PLOT.bottom + 13}
        anchor="middle"
        color="text"
        text="Limit for full hardness"
      />
    </>
  );
}
