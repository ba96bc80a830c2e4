import type { HeatTreatmentStep, HoldStepType } from './step';

const ROOM_TEMPERATURE_C = 20;

/** These only place a hold with no measured temperature in the drawing. */
const NOMINAL_TEMPERATURES_C: Record<HoldStepType, number> = {
  normalize: 870,
  anneal: 760,
  preheat: 650,
  austenitize: 815,
  cold_treatment: -75,
  temper: 200,
};
const RAMP_WIDTH = 0.16;
const PLATEAU_WIDTH = 0.56;
const GAP_WIDTH = 0.12;

/** `position` counts cycles, not time: a soak would vanish beside a temper. */
export type ProfilePoint = { position: number; temperatureC: number };
export type ScheduleProfile = { points: ProfilePoint[]; labels: ProfilePoint[] };

/** Returns the outline of a schedule's temperatures, and the middle of each measured hold. */
export function getScheduleProfile(cycles: HeatTreatmentStep[]): ScheduleProfile {
  const points: ProfilePoint[] = [];
  const labels: ProfilePoint[] = [];
  let position = 0;

  function addPoint(width: number, temperatureC: number): void {
    position += width;
    points.push({ position, temperatureC });
  }

  addPoint(0, ROOM_TEMPERATURE_C);
  for (const [index, step] of cycles.entries()) {
    if (step.type === 'quench') continue;
    const temperatureC = step.temperatureC ?? NOMINAL_TEMPERATURES_C[step.type];
    addPoint(RAMP_WIDTH, temperatureC);
    if (step.temperatureC !== null)
      labels.push({ position: position + PLATEAU_WIDTH / 2, temperatureC });
    addPoint(PLATEAU_WIDTH, temperatureC);
    if (step.type === 'preheat') continue;
    addPoint(cycles[index + 1]?.type === 'quench' ? 0 : RAMP_WIDTH, ROOM_TEMPERATURE_C);
    addPoint(GAP_WIDTH, ROOM_TEMPERATURE_C);
  }
  return { points, labels };
}
