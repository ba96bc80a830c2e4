import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ChartLabel } from '../../../components/chart/chart-label';
import { useColors } from '../../../components/theme';

type HorizontalDimensionProps = {
  left: number;
  right: number;
  y: number;
  text: string;
  labelSide: 'above' | 'below';
};

export function HorizontalDimension({
  left,
  right,
  y,
  text,
  labelSide,
}: HorizontalDimensionProps): ReactNode {
  return (
    <>
      <Path
        d={`M${left} ${y}H${right}M${left} ${y - 4}v8M${right} ${y - 4}v8`}
        stroke={useColors().textSecondary}
      />
      <ChartLabel
        x={(left + right) / 2}
        y={labelSide === 'above' ? y - 13 : y + 13}
        anchor="middle"
        text={text}
      />
    </>
  );
}

type VerticalDimensionProps = { top: number; bottom: number; x: number; text: string };

/** Its label stands to the left. */
export function VerticalDimension({ top, bottom, x, text }: VerticalDimensionProps): ReactNode {
  return (
    <>
      <Path
        d={`M${x} ${top}V${bottom}M${x - 4} ${top}h8M${x - 4} ${bottom}h8`}
        stroke={useColors().textSecondary}
      />
      <ChartLabel x={x - 7} y={(top + bottom) / 2} anchor="end" text={text} />
    </>
  );
}
