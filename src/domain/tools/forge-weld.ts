import type { Steel } from '../steels/steel';

export type ForgeWeldWindow = { minTemperatureC: number; maxTemperatureC: number };

export const FLUX_LABELS = {
  borax: 'Borax',
  anhydrous_borax: 'Anhydrous borax or a proprietary flux',
};
export type Flux = keyof typeof FLUX_LABELS;

const MIN_WINDOW_WIDTH_C = 50;
const ANHYDROUS_FLUX_TEMPERATURE_C = 1200;
/** From 5160 up, chromium oxide on both faces resists the flux. */
const DIFFICULT_CHROMIUM_PERCENT = 0.7;

/** The window ends at the lower of the two maxima. Null when either steel has no welding range. */
export function getForgeWeldWindow(firstSteel: Steel, secondSteel: Steel): ForgeWeldWindow | null {
  const firstRange = firstSteel.weldingRangeC;
  const secondRange = secondSteel.weldingRangeC;
  if (!firstRange || !secondRange) return null;
  const maxTemperatureC = Math.min(firstRange.max, secondRange.max);
  const higherMinC = Math.max(firstRange.min, secondRange.min);
  return {
    minTemperatureC: Math.min(higherMinC, maxTemperatureC - MIN_WINDOW_WIDTH_C),
    maxTemperatureC,
  };
}

export function selectFlux({ minTemperatureC }: ForgeWeldWindow): Flux {
  return minTemperatureC < ANHYDROUS_FLUX_TEMPERATURE_C ? 'borax' : 'anhydrous_borax';
}

/** Says what makes a weldable pair difficult. */
export function listWeldDifficulties(
  steels: Steel[],
  { maxTemperatureC }: ForgeWeldWindow,
): string[] {
  const difficulties: string[] = [];
  const limitingSteel = steels.find(({ weldingRangeC }) => weldingRangeC?.max === maxTemperatureC);
  const underheatedSteel = steels.find(
    ({ weldingRangeC }) => weldingRangeC && weldingRangeC.min >= maxTemperatureC,
  );
  if (limitingSteel && underheatedSteel) {
    difficulties.push(
      `${limitingSteel.grade} sets the limit: it starts to burn before ${underheatedSteel.grade} is at its usual welding heat. Grind both faces clean and soak at the top of the window.`,
    );
  }
  if (steels.every(({ composition }) => (composition.Cr ?? 0) >= DIFFICULT_CHROMIUM_PERCENT)) {
    difficulties.push(
      'Both faces carry chromium, whose oxide resists flux. A shim of plain carbon steel between them helps.',
    );
  }
  return difficulties;
}

export function explainUnweldableSteels(steels: Steel[]): string {
  const reasons = [...new Set(steels)]
    .filter(({ weldingRangeC }) => weldingRangeC === null)
    .map(
      ({ grade, composition }) =>
        `${grade} has about ${Math.round(composition.Cr ?? 0)} % chromium.`,
    );
  return `${reasons.join(' ')} Borax cannot lift that oxide, so the joint must be sealed from the air, in a canister or with welded seams.`;
}
