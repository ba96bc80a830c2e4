import { getStepPhase } from '../../../src/domain/heat-treatment/hold-timer';
import {
  createRunSteps,
  getCurrentStep,
  listPerformedSteps,
} from '../../../src/domain/heat-treatment/run';
import { applyRunAction } from '../../../src/domain/heat-treatment/run-actions';
import { getStepDisplay } from '../../../src/domain/heat-treatment/run-display';
import { getTemperReminder } from '../../../src/domain/heat-treatment/run-instructions';
import { listRunWarnings } from '../../../src/domain/heat-treatment/run-warnings';
import { createHoldStep } from '../../../src/domain/heat-treatment/step';
import { createQuenchStep, METRIC, STEEL_1084 } from '../../support/journal-fixtures';
import { MINUTE_MS, QUENCH, RECIPE_STEPS, SOAK, TEMPER } from '../../support/run-fixtures';

const START = { type: 'start_timer' };
const END_NOW = { type: 'complete', duration: 'elapsed' };
const END_AS_PLANNED = { type: 'complete', duration: 'planned' };
const COLD_TREATMENT = createHoldStep('cold_treatment', { temperatureC: -75, holdMinutes: 60 });

/** Applies each `[minute, action]`, to the current step unless the action names another. */
function replayActions(schedule, events) {
  return events.reduce(
    (steps, [minute, action]) =>
      applyRunAction(
        steps,
        { stepIndex: getCurrentStep(steps).index, ...action },
        minute * MINUTE_MS,
      ),
    createRunSteps(schedule),
  );
}

test.each([
  [10, 8.99, 'holding'],
  [10, 9, 'last_minute'],
  [10, 10, 'ended'],
  [10, 11, 'ended'],
  [10, 11.1, 'overrun'],
  [120, 126, 'ended'],
  [120, 127, 'overrun'],
])('a hold of %d min, after %d min, is in phase %s', (holdMinutes, minute, expectedPhase) => {
  const [runStep] = replayActions([{ ...SOAK, holdMinutes }], [[0, START]]);
  expect(getStepPhase(runStep, minute * MINUTE_MS)).toBe(expectedPhase);
});

test('a cycle that is cut short is recorded apart from the full one', () => {
  const steps = replayActions(
    [{ ...TEMPER, cycleCount: 2 }],
    [
      [0, START],
      [120, END_AS_PLANNED],
      [1440, START],
      [1485, END_NOW],
    ],
  );
  expect(listPerformedSteps(steps, 0)).toEqual([TEMPER, { ...TEMPER, holdMinutes: 45 }]);
});

test('a skipped step is left out of the record', () => {
  const steps = replayActions(
    [COLD_TREATMENT, TEMPER],
    [
      [0, { type: 'skip' }],
      [0, END_AS_PLANNED],
    ],
  );
  expect(listPerformedSteps(steps, 0)).toEqual([TEMPER]);
});

test('a running hold counts with its time so far', () => {
  const steps = replayActions(RECIPE_STEPS, [[0, START]]);
  expect(listPerformedSteps(steps, 4.5 * MINUTE_MS)).toEqual([{ ...SOAK, holdMinutes: 4.5 }]);
});

test('a clock that is set back never records a negative time', () => {
  const steps = replayActions(
    [SOAK],
    [
      [60, START],
      [5, END_NOW],
    ],
  );
  expect(listPerformedSteps(steps, 0)).toEqual([{ ...SOAK, holdMinutes: 0 }]);
});

test('a repeated start keeps the first start time', () => {
  const [runStep] = replayActions(
    [SOAK],
    [
      [1, START],
      [2, START],
    ],
  );
  expect(runStep.startedAt).toBe(MINUTE_MS);
});

test('reopening a hold that was ended by mistake resumes its timer', () => {
  const steps = replayActions(RECIPE_STEPS, [
    [0, START],
    [3, END_NOW],
    [4, { type: 'reopen', stepIndex: 0 }],
  ]);
  expect(getStepDisplay(steps, 4 * MINUTE_MS, METRIC).figure).toBe('6:00');
});

test('a correction to a completed step reaches the record', () => {
  const step = { ...SOAK, temperatureC: 830, holdMinutes: 12 };
  const steps = replayActions(RECIPE_STEPS, [
    [10, END_AS_PLANNED],
    [11, { type: 'correct', stepIndex: 0, step, elapsedMinutes: null }],
  ]);
  expect(listPerformedSteps(steps, 0)).toEqual([step]);
});

test.each([
  ['a temper', [QUENCH, TEMPER], 1, 'Temper now'],
  ['a cold treatment', [QUENCH, COLD_TREATMENT, TEMPER], 1, 'Chill now, then temper'],
  ['a temper after a cold treatment', [QUENCH, COLD_TREATMENT, TEMPER], 2, 'Temper now'],
  ['a second temper', [QUENCH, TEMPER, TEMPER], 2, undefined],
  ['a second hardening heat', [QUENCH, SOAK, QUENCH], 1, undefined],
])('the reminder after a quench, before %s', (_, schedule, completedCount, expectedTitle) => {
  const steps = replayActions(schedule, Array(completedCount).fill([0, END_AS_PLANNED]));
  expect(getTemperReminder(steps)?.title).toBe(expectedTitle);
});

test('a quench that would fail is reported before it happens', () => {
  const run = {
    steps: createRunSteps([SOAK, createQuenchStep('air'), TEMPER]),
    items: [{ projectName: 'Hunter', steel: STEEL_1084, thicknessMm: 4 }],
  };
  expect(listRunWarnings(run, METRIC)).toEqual(['Estimate for Hunter: too slow to harden.']);
});
