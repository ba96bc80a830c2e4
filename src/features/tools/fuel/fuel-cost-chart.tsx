import { scaleLinear } from 'd3-scale';
import { Fragment, type ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { ChartLabel } from '../../../components/chart/chart-label';
import { useColors } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import { calculateFuelCostCents, type FuelRate } from '../../../domain/fuel-rate';

export const FUEL_CHART_HEIGHT = 104;
const PLOT = { top: 22, bottom: 82, inset: 18 };
const WORKING_DAY_HOURS = 8;

type FuelCostChartProps = { rate: FuelRate; durationMinutes: number };

/** The running cost over a working day, or longer, with `durationMinutes` shaded. */
export function FuelCostChart({ rate, durationMinutes }: FuelCostChartProps): ReactNode {
  const colors = useColors();
  const { formatMoney } = useFormatter();
  const hours = durationMinutes / 60;
  const maxHours = Math.max(WORKING_DAY_HOURS, Math.ceil(hours));
  const endText = `${formatMoney(calculateFuelCostCents(rate, maxHours * 60))} after ${maxHours} h`;

  return (
    <ChartFrame height={FUEL_CHART_HEIGHT} description={`The cost rises evenly to ${endText}.`}>
      {(width) => {
        const scaleX = scaleLinear([0, maxHours], [PLOT.inset, width - PLOT.inset]);
        const scaleY = scaleLinear([0, maxHours], [PLOT.bottom, PLOT.top]);
        const buildLine = (endHours: number): string =>
          `M${scaleX(0)} ${scaleY(0)}L${scaleX(endHours)} ${scaleY(endHours)}`;
        return (
          <>
            {scaleX.ticks(4).map((tickHours) => (
              <Fragment key={tickHours}>
                <Path
                  d={`M${scaleX(tickHours)} ${scaleY(tickHours)}V${PLOT.bottom}H${scaleX(0)}`}
                  fill="none"
                  stroke={colors.border}
                />
                <ChartLabel
                  x={scaleX(tickHours)}
                  y={PLOT.bottom + 13}
                  anchor="middle"
                  text={`${tickHours} h`}
                />
              </Fragment>
            ))}
            <Path d={buildLine(maxHours)} stroke={colors.textSecondary} strokeDasharray="4 4" />
            <Path
              d={`${buildLine(hours)}V${PLOT.bottom}Z`}
              fill={colors.accent}
              fillOpacity={0.25}
            />
            <Path
              d={buildLine(hours)}
              stroke={colors.accent}
              strokeWidth={3}
              strokeLinecap="round"
            />
            <Circle cx={scaleX(hours)} cy={scaleY(hours)} r={5} fill={colors.accent} />
            <ChartLabel x={width - PLOT.inset} y={8} anchor="end" text={endText} />
          </>
        );
      }}
    </ChartFrame>
  );
}
