import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/text';
import type { ColorName } from '../../components/theme';
import { type Formatter, useFormatter } from '../../context/use-formatter';
import { DIMENSION_LABELS, type DimensionKey } from '../../domain/dimensions';
import type { ShapeSeries } from '../../domain/projects/shape';
import { joinDetails } from '../../domain/text';
import { DimensionChart } from './dimension-chart';

const DIMENSION_COLORS: Record<DimensionKey, ColorName> = {
  lengthMm: 'accent',
  widthMm: 'warning',
  thicknessMm: 'info',
};
const ON_TARGET_TOLERANCE_MM = 0.02;

export function DimensionCard({
  dimensionKey,
  series,
}: {
  dimensionKey: DimensionKey;
  series: ShapeSeries;
}): ReactNode {
  const formatter = useFormatter();
  const title = DIMENSION_LABELS[dimensionKey];
  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between">
          <Text role="heading" weight="semibold">
            {title}
          </Text>
          {series.currentMm === null ? (
            <Text variant="small" color="textSecondary">
              Not measured yet
            </Text>
          ) : (
            <Text variant="figure" align="right" isFlexible>
              {formatter.formatLengthValue(series.currentMm)}
              <Text
                variant="small"
                color="textSecondary"
              >{` ${joinDetails([formatter.lengthUnit, describeDistance(series, formatter)])}`}</Text>
            </Text>
          )}
        </Row>
        <DimensionChart title={title} series={series} color={DIMENSION_COLORS[dimensionKey]} />
      </Column>
    </Card>
  );
}

function describeDistance(
  { currentMm, targetMm }: ShapeSeries,
  { formatLengthValue }: Formatter,
): string | null {
  if (currentMm === null || targetMm === null) return null;
  const distanceMm = Math.abs(targetMm - currentMm);
  if (distanceMm < ON_TARGET_TOLERANCE_MM) return 'on target';
  return `${formatLengthValue(distanceMm)} ${currentMm < targetMm ? 'under' : 'over'}`;
}
