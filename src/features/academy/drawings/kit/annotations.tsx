import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ChartLabel } from '../../../../components/chart/chart-label';
import { type ColorName, useColors } from '../../../../components/theme';
import { useFormatter } from '../../../../context/use-formatter';
import { Group } from './group';

type Point = [x: number, y: number];
type LabelProps = {
  x: number;
  y: number;
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorName;
};

/** `text` may hold unit markup. */
export function Label({ text, anchor = 'middle', ...labelProps }: LabelProps): ReactNode {
  return (
    <ChartLabel {...labelProps} anchor={anchor} text={useFormatter().formatContentText(text)} />
  );
}

/** A thin line that ties a label to a part, or marks a dimension. */
export function Leader({ d }: { d: string }): ReactNode {
  return <Path d={d} fill="none" stroke={useColors().textSecondary} />;
}

/** A movement. `via` is the control point of a curved arrow. */
export function Arrow({
  from,
  to,
  via = from,
}: {
  from: Point;
  to: Point;
  via?: Point;
}): ReactNode {
  const lineProps = {
    fill: 'none',
    stroke: useColors().text,
    strokeWidth: 1.8,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const headAngle = (Math.atan2(to[1] - via[1], to[0] - via[0]) * 180) / Math.PI;
  return (
    <>
      <Path d={`M${from}Q${via} ${to}`} {...lineProps} />
      <Group x={to[0]} y={to[1]} angle={headAngle}>
        <Path d="M-5-4L0 0L-5 4" {...lineProps} />
      </Group>
    </>
  );
}
