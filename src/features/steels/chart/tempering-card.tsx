import type { ComponentProps, ReactNode } from 'react';
import { Card, CardHeader } from '../../../components/card';
import { useFormatter } from '../../../context/use-formatter';
import { TemperingBasis } from './tempering-basis';
import { TemperingChart } from './tempering-chart';

/** The tempering chart with its caveats. Renders nothing when there is nothing to plot. */
export function TemperingCard(chartProps: ComponentProps<typeof TemperingChart>): ReactNode {
  const { temperatureUnit } = useFormatter();
  const { series, readings = [] } = chartProps;
  if (series.length === 0 && readings.length === 0) return null;
  return (
    <Card>
      <CardHeader title="Tempered hardness" detail={`HRC by ${temperatureUnit}`} />
      <TemperingChart {...chartProps} />
      {series.map(({ steel, color }) => (
        <TemperingBasis key={color} steel={steel} shouldNameGrade={series.length > 1} />
      ))}
    </Card>
  );
}
