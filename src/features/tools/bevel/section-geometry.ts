import { type BevelInput, calculateSagittaMm, getBevelChord } from '../../../domain/tools/bevel';

const MAX_SECTION = { width: 56, height: 176 };

/** A blade's cross section in points. The origin is the middle of the spine, and the edge points down. */
export type BladeSection = {
  halfSpine: number;
  halfEdge: number;
  shoulderY: number;
  edgeY: number;
  sagitta: number;
};

/** One scale serves both axes, so the drawn angle is the true one. A null `input` has no size. */
export function getBladeSection(input: BevelInput | null): BladeSection {
  'worklet';
  if (input === null) return { halfSpine: 0, halfEdge: 0, shoulderY: 0, edgeY: 0, sagitta: 0 };
  const scale = Math.min(
    MAX_SECTION.width / input.spineThicknessMm,
    MAX_SECTION.height / input.bladeWidthMm,
  );
  return {
    halfSpine: (scale * input.spineThicknessMm) / 2,
    halfEdge: (scale * input.edgeThicknessMm) / 2,
    shoulderY: scale * (input.bladeWidthMm - getBevelChord(input).widthMm),
    edgeY: scale * input.bladeWidthMm,
    sagitta: scale * calculateSagittaMm(input),
  };
}

export function buildFlatPath({ halfSpine, shoulderY }: BladeSection): string {
  'worklet';
  return `M${-halfSpine} 0H${halfSpine}V${shoulderY}H${-halfSpine}Z`;
}

export function buildBevelPath({
  halfSpine,
  halfEdge,
  shoulderY,
  edgeY,
  sagitta,
}: BladeSection): string {
  'worklet';
  const chordRadians = Math.atan2(halfSpine - halfEdge, edgeY - shoulderY);
  // A quadratic curve reaches half of the way from its chord to its control point.
  const controlX = (halfSpine + halfEdge) / 2 + 2 * sagitta * Math.cos(chordRadians);
  const controlY = (shoulderY + edgeY) / 2 + 2 * sagitta * Math.sin(chordRadians);
  const rightSide = `M${halfSpine} ${shoulderY}Q${controlX} ${controlY} ${halfEdge} ${edgeY}`;
  return `${rightSide}H${-halfEdge}Q${-controlX} ${controlY} ${-halfSpine} ${shoulderY}Z`;
}
