import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { type ColorName, RADII, useColors } from '../../../components/theme';
import { type Formatter, useFormatter } from '../../../context/use-formatter';
import type { HardenableSteel, TemperingPoint } from '../../../domain/steels/steel';
import { getExtent, HARDNESS_BAND_HRC, type TemperOption } from '../../../domain/steels/tempering';
import { getChartedSegments } from '../../../domain/steels/tempering-chart';
import { formatHardnessRange } from '../../../domain/steels/tempering-text';
import { formatCount } from '../../../domain/text';
import { PLOT_HEIGHT } from './plot-layers';
import { TemperingPlot } from './tempering-plot';

type TemperingSeries = { steel: HardenableSteel; color: ColorName };

type TemperingChartProps = {
  series: TemperingSeries[];
  /** The user's own results. At least one is required when `series` is empty. */
  readings?: TemperingPoint[];
  marker?: TemperOption | null;
};

export function TemperingChart({
  series,
  readings = [],
  marker = null,
}: TemperingChartProps): ReactNode {
  const formatter = useFormatter();
  const curves = series.map(({ steel, color }) => ({
    grade: steel.grade,
    segments: getChartedSegments(steel.hardening, marker ? [...readings, marker] : readings),
    color,
    isEstimate: steel.estimatedFigures.includes('temperingCurve'),
  }));
  const soleSteel = series.length === 1 ? series[0]?.steel : undefined;
  const description = [
    'Hardness after tempering.',
    ...curves.map(({ grade, segments }) => describeCurve(grade, segments.flat(), formatter)),
    ...(readings.length > 0 ? [describeReadings(readings)] : []),
  ].join(' ');

  return (
    <Column gap="sm">
      <ChartFrame height={PLOT_HEIGHT} description={description}>
        {(width) => (
          <TemperingPlot
            width={width}
            curves={curves}
            readings={readings}
            marker={marker}
            brittleRangeC={soleSteel?.hardening.embrittlementRangeC ?? null}
          />
        )}
      </ChartFrame>
      <Row shouldWrap>
        {curves.map(({ grade, color, isEstimate }) => (
          <LegendEntry
            key={color}
            shape="line"
            color={color}
            label={`${grade}${isEstimate ? ', estimated' : ''} ±${HARDNESS_BAND_HRC} HRC`}
          />
        ))}
        {readings.length > 0 && <LegendEntry shape="dot" color="info" label="My readings" />}
      </Row>
    </Column>
  );
}

function describeCurve(grade: string, points: TemperingPoint[], formatter: Formatter): string {
  const figures = points.map(
    ({ temperatureC, hardnessHrc }) =>
      `${Math.round(hardnessHrc)} HRC at ${formatter.formatReferenceTemperature(temperatureC)}`,
  );
  return `${grade}: ${figures.join(', ')}.`;
}

function describeReadings(readings: TemperingPoint[]): string {
  const range = formatHardnessRange(getExtent(readings, 'hardnessHrc'));
  return `${formatCount(readings.length, 'reading')} of your own: ${range} HRC.`;
}

type LegendEntryProps = { shape: 'line' | 'dot'; color: ColorName; label: string };

function LegendEntry({ shape, color, label }: LegendEntryProps): ReactNode {
  return (
    <Row gap="sm">
      <View style={[styles[shape], { backgroundColor: useColors()[color] }]} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { width: 16, height: 3, borderRadius: RADII.pill },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
});
