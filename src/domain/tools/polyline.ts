export type Point = { x: number; y: number };
export type Bounds = { left: number; top: number; width: number; height: number };

export function getBounds(points: Point[]): Bounds {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const left = Math.min(...xs);
  const top = Math.min(...ys);
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

export function calculatePolylineLength(points: Point[]): number {
  return points.reduce((length, point, index) => {
    const previousPoint = points[index - 1] ?? point;
    return length + Math.hypot(point.x - previousPoint.x, point.y - previousPoint.y);
  }, 0);
}
