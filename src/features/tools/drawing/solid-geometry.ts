import type { BarShape } from '../../../domain/bar-stock';
import { getSectionHeightMm } from '../../../domain/tools/input-rules';
import type { Taper } from '../../../domain/tools/starting-stock';
import type { Bar } from '../../../domain/tools/steel-mass';

/** The oblique projection: one point of depth moves this far right and up. */
const DEPTH_SHIFT = { x: 0.5, y: 0.55 };
/** A long, thin bar is drawn thicker than to scale, so that its shape stays visible. */
const MIN_PROJECTED_HEIGHT = 18;
const MIN_SIZE = 2;
const MARGIN = 8;

/** A bar in points. */
export type Solid = { shape: BarShape; length: number; depth: number; height: number };
type SolidFaces = { side: string; top: string; end: string };

/** Returns the function that scales each of `bars` alike, so that the largest fits the given box. */
export function createSolidScale(
  bars: Bar[],
  boxWidth: number,
  boxHeight: number,
): (bar: Bar) => Solid {
  const solidsMm = bars.map((bar) => ({
    shape: bar.shape,
    length: bar.lengthMm,
    depth: bar.widthMm,
    height: getSectionHeightMm(bar),
  }));
  const widthMm = Math.max(...solidsMm.map(({ length, depth }) => length + depth * DEPTH_SHIFT.x));
  const heightMm = Math.max(...solidsMm.map(getProjectedHeight));
  const lengthScale = Math.min((boxWidth - 2 * MARGIN) / widthMm, boxHeight / heightMm);
  const sectionScale = Math.max(lengthScale, MIN_PROJECTED_HEIGHT / heightMm);
  return (bar) => ({
    shape: bar.shape,
    length: Math.max(MIN_SIZE, bar.lengthMm * lengthScale),
    depth: Math.max(MIN_SIZE, bar.widthMm * sectionScale),
    height: Math.max(MIN_SIZE, getSectionHeightMm(bar) * sectionScale),
  });
}

export function getProjectedHeight({ shape, depth, height }: Solid): number {
  return shape === 'round' ? height : height + depth * DEPTH_SHIFT.y;
}

/** How far the drawing reaches past each end of the bar's axis. */
export function getOverhang({ depth }: Solid): number {
  return (depth * DEPTH_SHIFT.x) / 2;
}

/** Returns SVG paths around an axis that starts at the origin. `taper` narrows the right end. */
export function getSolidFaces(solid: Solid, taper: Taper): SolidFaces {
  return solid.shape === 'round' ? getRoundFaces(solid, taper) : getFlatFaces(solid, taper);
}

function getFlatFaces({ length, depth, height }: Solid, taper: Taper): SolidFaces {
  const start = getCorners(0, depth, height);
  const end = getCorners(length, depth * taper.widthRatio, height * taper.heightRatio);
  return {
    side: `M${start.frontTop}L${end.frontTop}L${end.frontBottom}L${start.frontBottom}Z`,
    top: `M${start.frontTop}L${start.backTop}L${end.backTop}L${end.frontTop}Z`,
    end: `M${end.frontTop}L${end.backTop}L${end.backBottom}L${end.frontBottom}Z`,
  };
}

function getCorners(
  x: number,
  depth: number,
  height: number,
): Record<'frontTop' | 'frontBottom' | 'backTop' | 'backBottom', string> {
  const shiftX = (depth * DEPTH_SHIFT.x) / 2;
  const shiftY = (depth * DEPTH_SHIFT.y) / 2;
  return {
    frontTop: `${x - shiftX} ${shiftY - height / 2}`,
    frontBottom: `${x - shiftX} ${shiftY + height / 2}`,
    backTop: `${x + shiftX} ${-shiftY - height / 2}`,
    backBottom: `${x + shiftX} ${-shiftY + height / 2}`,
  };
}

/** `top` is the highlight along the bar. */
function getRoundFaces({ length, depth, height }: Solid, taper: Taper): SolidFaces {
  const startX = (depth * DEPTH_SHIFT.x) / 2;
  const startY = height / 2;
  const endX = startX * taper.widthRatio;
  const endY = startY * taper.heightRatio;
  const endArc = `A${endX} ${endY} 0 0 1 ${length}`;
  return {
    side: `M0 ${startY}A${startX} ${startY} 0 0 1 0 ${-startY}L${length} ${-endY}V${endY}Z`,
    top: `M${-0.7 * startX} ${-0.7 * startY}L${length} ${-0.7 * endY}V${-0.25 * endY}L${-0.96 * startX} ${-0.25 * startY}Z`,
    end: `M${length} ${-endY}${endArc} ${endY}${endArc} ${-endY}Z`,
  };
}
