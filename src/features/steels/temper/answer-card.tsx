import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/card';
import { Column } from '../../../components/layout';
import { Text } from '../../../components/text';
import type { ColorName } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import type { HardenableSteel } from '../../../domain/steels/steel';
import { createLibraryChoice } from '../../../domain/steels/steel-choice';
import { TEMPER_ZONE_LABELS, type TemperAnswer } from '../../../domain/steels/temper-answer';
import { isAdvised } from '../../../domain/steels/tempering';
import { formatHardnessBand } from '../../../domain/steels/tempering-text';
import { joinDetails } from '../../../domain/text';
import { formatTemperatureValue } from '../../../domain/units/format-quantity';
import { TemperingChart } from '../chart/tempering-chart';
import { useSteelResultSummary } from '../steel-queries';
import type { TemperMode } from './temper-modes';

type AnswerCardProps = {
  steel: HardenableSteel;
  mode: TemperMode;
  /** Null while the input is invalid. */
  answer: TemperAnswer | null;
};

export function AnswerCard({ steel, mode, answer }: AnswerCardProps): ReactNode {
  const readings = useSteelResultSummary(createLibraryChoice(steel.id)).data?.points;
  return (
    <Card>
      <Column
        gap="none"
        align="center"
        justify="center"
        role="status"
        aria-live="polite"
        accessible
        style={styles.headline}
      >
        <Headline steel={steel} mode={mode} answer={answer} />
      </Column>
      <TemperingChart
        series={[{ steel, color: 'accent' }]}
        readings={readings}
        marker={answer?.best}
      />
    </Card>
  );
}

function Headline({ steel: { grade, hardening }, mode, answer }: AnswerCardProps): ReactNode {
  const { options, temperatureUnit, formatDuration } = useFormatter();
  if (!answer) return <Refusal title="No answer yet" reason="Check the number below" />;
  const { best } = answer;
  if (!best) return <Refusal title="No figure" reason={`Outside what is known for ${grade}`} />;

  const expectation = `Expect ${formatHardnessBand(best.hardnessHrc)}`;
  if (!isAdvised(best)) {
    const reason = joinDetails([
      TEMPER_ZONE_LABELS[best.zone],
      mode === 'temperature' && expectation,
    ]);
    return <Refusal title="Not advised" reason={reason} color="danger" />;
  }
  const hold = `${hardening.temperCycleCount} × ${formatDuration(hardening.temperMinutes)}`;
  const [value, unit] =
    mode === 'hardness'
      ? [formatTemperatureValue(best.temperatureC, options), temperatureUnit]
      : [Math.round(best.hardnessHrc), 'HRC'];
  return (
    <>
      <Text variant="display">
        {value}
        <Text variant="figure" color="textSecondary">{` ${unit}`}</Text>
      </Text>
      <Text color="textSecondary" align="center">
        {joinDetails([hold, expectation])}
      </Text>
    </>
  );
}

function Refusal({
  title,
  reason,
  color,
}: {
  title: string;
  reason: string;
  color?: ColorName;
}): ReactNode {
  return (
    <>
      <Text variant="title" color={color}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {reason}
      </Text>
    </>
  );
}

// Every headline takes the same height, so that the step buttons stay under the finger.
const styles = StyleSheet.create({ headline: { minHeight: 96 } });
