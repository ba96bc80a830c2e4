import { type DimensionKey, hasAnyDimension } from '../dimensions';
import type { LocalDate } from '../local-date';
import type { ForgingSessionInput } from './forging-session';
import type { ProjectInput } from './project';

/** `date` is null for the stock. `valueMm` is null where the dimension was not measured. */
export type ShapePoint = { date: LocalDate | null; valueMm: number | null };
export type ShapeSeries = {
  points: ShapePoint[];
  currentMm: number | null;
  targetMm: number | null;
};

/** `sessions` must be in chronological order. */
export function getShapeSeries(
  project: Pick<ProjectInput, 'stock' | 'target'>,
  sessions: Pick<ForgingSessionInput, 'kind' | 'date' | 'dimensions'>[],
  dimensionKey: DimensionKey,
): ShapeSeries {
  // An unmeasured forge session breaks the line. Unmeasured bench work is not on it.
  const shapingSessions = sessions.filter(
    ({ kind, dimensions }) => kind !== 'bench' || hasAnyDimension(dimensions),
  );
  const points: ShapePoint[] = [
    ...(hasAnyDimension(project.stock)
      ? [{ date: null, valueMm: project.stock[dimensionKey] }]
      : []),
    ...shapingSessions.map(({ date, dimensions }) => ({ date, valueMm: dimensions[dimensionKey] })),
  ];
  const currentMm = points.findLast((point) => point.valueMm !== null)?.valueMm ?? null;
  return { points, currentMm, targetMm: project.target[dimensionKey] };
}
