import { type ReactElement, type ReactNode, useState } from 'react';
import { Notice } from '../../../components/banner';
import { ListCard } from '../../../components/card';
import { ChoiceInput } from '../../../components/form/choice-field';
import { ValueRow } from '../../../components/list-row';
import { Section } from '../../../components/section';
import { useFormatter } from '../../../context/use-formatter';
import type { HardenableSteel } from '../../../domain/steels/steel';
import { TEMPER_ZONE_LABELS } from '../../../domain/steels/temper-answer';
import {
  evaluateLibraryTemper,
  isAdvised,
  type TemperOption,
} from '../../../domain/steels/tempering';
import { isValidNumber } from '../../../domain/units/number-rule';
import type { UnitSystem } from '../../../domain/units/units';
import { TemperingBasis } from '../chart/tempering-basis';
import { AnswerCard } from './answer-card';
import { TemperInput } from './temper-input';
import { TEMPER_MODE_LABELS, TEMPER_MODES, type TemperMode } from './temper-modes';

type TemperCalculatorProps = {
  steel: HardenableSteel;
  steelRow: ReactElement;
  mode: TemperMode;
  onChangeMode: (mode: TemperMode) => void;
};

export function TemperCalculator({
  steel,
  steelRow,
  mode,
  onChangeMode,
}: TemperCalculatorProps): ReactNode {
  const { options } = useFormatter();
  const [values, setValues] = useState(() => getLibraryValues(steel, options.unitSystem));
  const { rule, getAnswer } = TEMPER_MODES[mode];
  const value = values[mode];
  const answer = isValidNumber(value, rule) ? getAnswer(steel, value, options) : null;

  return (
    <>
      <AnswerCard steel={steel} mode={mode} answer={answer} />
      <ChoiceInput
        label="What to find"
        isLabelHidden
        options={TEMPER_MODE_LABELS}
        value={mode}
        onChange={onChangeMode}
      />
      <ListCard>
        {steelRow}
        <TemperInput
          key={mode}
          mode={mode}
          value={value}
          onChange={(nextValue) => setValues({ ...values, [mode]: nextValue })}
        />
      </ListCard>
      {answer?.explanation ? <Notice tone="warning" message={answer.explanation} /> : null}
      <TemperingBasis steel={steel} />
      {answer && <Alternatives temperOptions={answer.alternatives} />}
      <Notice
        tone="textSecondary"
        message="This assumes a full quench and a true oven. Check yours with a separate thermometer."
      />
    </>
  );
}

function getLibraryValues(
  steel: HardenableSteel,
  unitSystem: UnitSystem,
): Record<TemperMode, number | null> {
  const temper = evaluateLibraryTemper(steel, unitSystem);
  return {
    hardness: temper && Math.round(temper.hardnessHrc),
    temperature: temper && temper.temperatureC,
  };
}

function Alternatives({ temperOptions }: { temperOptions: TemperOption[] }): ReactNode {
  const { formatTemperature } = useFormatter();
  if (temperOptions.length === 0) return null;
  return (
    <Section title="The same hardness at">
      <ListCard>
        {temperOptions.map((option) => (
          <ValueRow
            key={option.temperatureC}
            label={formatTemperature(option.temperatureC)}
            value={TEMPER_ZONE_LABELS[option.zone]}
            valueColor={isAdvised(option) ? 'success' : 'danger'}
          />
        ))}
      </ListCard>
    </Section>
  );
}
