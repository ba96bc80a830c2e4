import type { EstimableFigure, Steel } from '../steels/steel';
import { formatEstimatedFigures } from '../steels/steel-sources';
import { roundReferenceTemperature, type UnitSystem } from '../units/units';
import { createHoldStep, type HeatTreatmentStep, type StepType } from './step';

const NORMALIZING_MINUTES = 10;
const COLD_TREATMENT_MINUTES = 60;

/** The library figures behind each step of a schedule. */
export const STEP_FIGURES: Partial<Record<StepType, EstimableFigure[]>> = {
  normalize: ['normalizing'],
  austenitize: ['austenitizing', 'soak'],
  quench: ['quench'],
  cold_treatment: ['coldTreatment'],
  temper: ['temperingCurve'],
};

/** Returns the steel's own schedule, or no steps when it does not harden. */
export function getLibrarySchedule(steel: Steel, unitSystem: UnitSystem): HeatTreatmentStep[] {
  const { hardening } = steel;
  if (hardening === null) return [];

  const steps: HeatTreatmentStep[] = [
    createHoldStep('normalize', {
      temperatureC: steel.normalizingTemperatureC,
      holdMinutes: NORMALIZING_MINUTES,
    }),
    createHoldStep('austenitize', {
      temperatureC: hardening.austenitizingTemperatureC,
      holdMinutes: hardening.soakMinutes,
    }),
    { type: 'quench', medium: hardening.defaultMedium, startTemperatureC: null },
    createHoldStep('cold_treatment', {
      temperatureC: hardening.coldTreatmentTemperatureC,
      holdMinutes: COLD_TREATMENT_MINUTES,
    }),
    createHoldStep('temper', {
      temperatureC: hardening.temperTemperatureC,
      holdMinutes: hardening.temperMinutes,
      cycleCount: hardening.temperCycleCount,
    }),
  ];
  return steps.flatMap((step): HeatTreatmentStep[] => {
    if (step.type === 'quench') return [step];
    if (step.temperatureC === null) return [];
    return [{ ...step, temperatureC: roundReferenceTemperature(step.temperatureC, unitSystem) }];
  });
}

/** Names the figures of the steel's schedule that have no source. */
export function formatEstimatedScheduleFigures(steel: Steel): string {
  return formatEstimatedFigures(steel, Object.values(STEP_FIGURES).flat());
}
