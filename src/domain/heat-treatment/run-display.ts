import { format } from 'date-fns/format';
import { getLocalDate } from '../local-date';
import { formatTemperature } from '../units/format-quantity';
import { formatTimer } from '../units/format-timer';
import type { UnitOptions } from '../units/units';
import {
  getHoldTimer,
  getPlannedDurationMs,
  getStepPhase,
  type HoldTimer,
  type StepPhase,
} from './hold-timer';
import { QUENCH_MEDIUM_LABELS } from './quench-medium';
import { getCurrentStep } from './run';
import { getEndInstruction, START_INSTRUCTIONS } from './run-instructions';
import type { RunStep } from './run-step';
import { type HoldStep, type QuenchStep, TEMPERATURE_INDICATOR_LABELS } from './step';

export type StepDisplay = {
  phase: StepPhase;
  /** The temperature above a countdown. */
  target: string | null;
  /** The largest text: the countdown, else the temperature or the quench medium. */
  figure: string;
  /** From 0 to 1; null for a step with no time. */
  progress: number | null;
  instruction: string;
  /** The clock time at which a started hold ends. */
  endTimeText?: string;
};

/** Returns `4:05` before the end and `+0:30` after it. */
export function formatCountdown({ endsAt }: HoldTimer, currentTime: number): string {
  return currentTime < endsAt
    ? formatTimer(endsAt - currentTime)
    : `+${formatTimer(currentTime - endsAt)}`;
}

export function getStepDisplay(
  steps: RunStep[],
  currentTime: number,
  options: UnitOptions,
): StepDisplay {
  const { runStep } = getCurrentStep(steps);
  const { step } = runStep;
  if (step.type === 'quench') return getQuenchDisplay(step, options);

  const phase = getStepPhase(runStep, currentTime);
  const target = formatTarget(step, options);
  const instruction = getHoldInstruction(step, phase, getEndInstruction(steps));
  if (phase === 'untimed')
    return { phase, target: null, figure: target ?? 'No timer', progress: null, instruction };

  const timer = getHoldTimer(runStep);
  const durationMs = getPlannedDurationMs(runStep);
  if (timer === null)
    return { phase, target, figure: formatTimer(durationMs), progress: 0, instruction };
  const progress = Math.min(Math.max((currentTime - timer.startedAt) / durationMs, 0), 1);
  const figure = formatCountdown(timer, currentTime);
  return {
    phase,
    target,
    figure,
    progress,
    instruction,
    endTimeText: formatEndTime(timer, currentTime),
  };
}

/** Returns `Ends at 14:30`, or `Ended 14 Jan at 22:05` on another day. */
function formatEndTime({ endsAt }: HoldTimer, currentTime: number): string {
  const isToday = getLocalDate(endsAt) === getLocalDate(currentTime);
  const verb = currentTime < endsAt ? 'Ends' : 'Ended';
  return `${verb} ${format(endsAt, isToday ? "'at' HH:mm" : "d MMM 'at' HH:mm")}`;
}

function getQuenchDisplay(
  { medium, startTemperatureC }: QuenchStep,
  options: UnitOptions,
): StepDisplay {
  const instruction =
    startTemperatureC === null
      ? 'Quench straight from the heat.'
      : `Quench with the steel at ${formatTemperature(startTemperatureC, options)}.`;
  return {
    phase: 'untimed',
    target: null,
    figure: QUENCH_MEDIUM_LABELS[medium],
    progress: null,
    instruction,
  };
}

function formatTarget({ temperatureC, judgedBy }: HoldStep, options: UnitOptions): string | null {
  if (judgedBy !== null) return TEMPERATURE_INDICATOR_LABELS[judgedBy];
  return temperatureC === null ? null : formatTemperature(temperatureC, options);
}

function getHoldInstruction(step: HoldStep, phase: StepPhase, endInstruction: string): string {
  // A magnet lets go at 770 °C or below, which is too cold to harden most steels.
  const magnetHint =
    step.type === 'austenitize' && step.judgedBy === 'magnet'
      ? 'Go a shade hotter than non-magnetic.\n'
      : '';
  switch (phase) {
    case 'untimed':
      return `${magnetHint}Next: ${endInstruction}`;
    case 'ready':
      return `${magnetHint}${START_INSTRUCTIONS[step.type]}`;
    case 'holding':
      return `Next: ${endInstruction}`;
    case 'last_minute':
      return `Get ready. Next: ${endInstruction}`;
    case 'ended':
    case 'overrun':
      return `Time is up. ${endInstruction}`;
  }
}
