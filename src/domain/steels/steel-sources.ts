import steelSources from '../content/steel-sources.json';
import type { EstimableFigure, Steel } from './steel';

/** The most reliable first. */
export const SOURCE_TIER_LABELS = {
  measured: 'Research data',
  datasheet: 'Datasheet',
  expert: 'Specialist',
  secondary: 'Second-hand figures',
  practitioner: 'One maker’s report',
};

export type SteelSource = {
  title: string;
  tier: keyof typeof SOURCE_TIER_LABELS;
  url: string | null;
};

const SOURCES_BY_ID = steelSources as Record<string, SteelSource>;

const FIGURE_NAMES: Record<EstimableFigure, string> = {
  composition: 'composition',
  density: 'density',
  forging: 'forging range',
  welding: 'welding range',
  normalizing: 'normalizing heat',
  austenitizing: 'hardening heat',
  soak: 'soak time',
  quench: 'quench',
  coldTreatment: 'cold treatment',
  temperingRange: 'tempering range',
  temperingCurve: 'tempering curve',
  workingHardness: 'working hardness',
  hardenability: 'quench speed needed',
  martensiteStart: 'martensite start',
  equivalents: 'some equivalents',
};

/** Lists the steel's sources, the most reliable first. */
export function listSteelSources(steel: Steel): SteelSource[] {
  const sources = steel.sourceIds.flatMap((sourceId) => SOURCES_BY_ID[sourceId] ?? []);
  return Object.keys(SOURCE_TIER_LABELS).flatMap((tier) =>
    sources.filter((source) => source.tier === tier),
  );
}

/** Names those of `figures` that have no source, or returns `''` when all have one. */
export function formatEstimatedFigures(
  steel: Steel,
  figures: EstimableFigure[] = steel.estimatedFigures,
): string {
  return figures
    .filter((figure) => steel.estimatedFigures.includes(figure))
    .map((figure) => FIGURE_NAMES[figure])
    .join(', ');
}
