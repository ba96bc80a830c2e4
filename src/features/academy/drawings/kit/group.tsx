import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

/** Where a part's origin lies on the canvas. `angle` is in degrees, clockwise. */
export type Placement = {
  x: number;
  y: number;
  angle?: number;
  scale?: number;
  isMirrored?: boolean;
};
export type GroupProps = Placement & { children?: ReactNode };

export function Group({ x, y, angle = 0, scale = 1, isMirrored, children }: GroupProps): ReactNode {
  const scaleX = isMirrored ? -scale : scale;
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scaleX} ${scale})`}>{children}</G>
  );
}

type RepeatProps = { count: number; stepX?: number; stepY?: number; children: ReactNode };

export function Repeat({ count, stepX = 0, stepY = 0, children }: RepeatProps): ReactNode {
  return Array.from({ length: count }, (_, index) => (
    <Group key={index} x={index * stepX} y={index * stepY}>
      {children}
    </Group>
  ));
}
