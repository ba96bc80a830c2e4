import type { ReactNode } from 'react';
import { Text as SvgText } from 'react-native-svg';
import { type ColorName, FONT_FAMILIES, useColors } from '../theme';

const FONT_SIZE = 12;

type ChartLabelProps = {
  x: number;
  /** The vertical centre of the text. */
  y: number;
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorName;
};

export function ChartLabel({
  x,
  y,
  text,
  anchor = 'start',
  color = 'textSecondary',
}: ChartLabelProps): ReactNode {
  return (
    <SvgText
      x={x}
      y={y + FONT_SIZE / 3}
      textAnchor={anchor}
      fill={useColors()[color]}
      fontFamily={FONT_FAMILIES.medium}
      fontSize={FONT_SIZE}
    >
      {text}
    </SvgText>
  );
}
