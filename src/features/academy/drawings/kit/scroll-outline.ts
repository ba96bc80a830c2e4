type ScrollShape = { tailLength: number; radius: number; turnCount: number; thickness: number };

const SEGMENT_COUNT = 72;
/** The radius of curvature falls exponentially at this rate per radian. */
const TIGHTENING_RATE = 0.17;
const TIP_THICKNESS_FRACTION = 0.35;

/** Returns the path of a bar that arrives from the left, and from the origin tapers and curls upwards. */
export function createScrollOutline({
  tailLength,
  radius,
  turnCount,
  thickness,
}: ScrollShape): string {
  const stepRadians = (2 * Math.PI * turnCount) / SEGMENT_COUNT;
  const innerPoints = [`${-tailLength} ${-thickness / 2}`];
  const outerPoints = [`${-tailLength} ${thickness / 2}`];
  let x = 0;
  let y = 0;
  for (let index = 0; index <= SEGMENT_COUNT; index += 1) {
    const heading = index * stepRadians;
    const halfThickness = (thickness / 2) * TIP_THICKNESS_FRACTION ** (index / SEGMENT_COUNT);
    const normalX = halfThickness * Math.sin(heading);
    const normalY = halfThickness * Math.cos(heading);
    innerPoints.push(formatPoint(x - normalX, y - normalY));
    outerPoints.unshift(formatPoint(x + normalX, y + normalY));

    const segmentLength = radius * Math.exp(-TIGHTENING_RATE * heading) * stepRadians;
    x += segmentLength * Math.cos(heading);
    y -= segmentLength * Math.sin(heading);
  }
  return `M${[...innerPoints, ...outerPoints].join('L')}Z`;
}

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}
