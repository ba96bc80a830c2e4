import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { useColors } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import { getBounds, type Point } from '../../../domain/tools/polyline';
import type { Scroll, ScrollInput } from '../../../domain/tools/scroll';
import { DRAWING_HEIGHT } from '../calculator/result-card';
import { VerticalDimension } from '../drawing/dimension-lines';

const DIMENSION_WIDTH = 70;
const MAX_SCROLL_HEIGHT = DRAWING_HEIGHT - 16;
const MIN_BAR_THICKNESS = 1.5;

export function ScrollDrawing({
  input,
  scroll,
}: {
  input: ScrollInput;
  scroll: Scroll;
}): ReactNode {
  const colors = useColors();
  const { formatLength, formatNumber } = useFormatter();
  const { heightMm, barThicknessMm, turnCount } = input;
  const boundsMm = getBounds(scroll.centreLine);
  const widthMm = boundsMm.width + barThicknessMm;

  return (
    <ChartFrame
      height={DRAWING_HEIGHT}
      description={`A ${formatNumber(turnCount, 2)}-turn scroll, ${formatLength(heightMm)} tall.`}
    >
      {(width) => {
        const scale = Math.min((width - DIMENSION_WIDTH) / widthMm, MAX_SCROLL_HEIGHT / heightMm);
        const left = (width + DIMENSION_WIDTH - widthMm * scale) / 2;
        const top = (DRAWING_HEIGHT - heightMm * scale) / 2;
        const thickness = Math.max(MIN_BAR_THICKNESS, barThicknessMm * scale);
        const buildPath = line<Point>(
          ({ x }) => left + (x - boundsMm.left + barThicknessMm / 2) * scale,
          ({ y }) => top + (y - boundsMm.top + barThicknessMm / 2) * scale,
        );
        const path = buildPath(scroll.centreLine) ?? '';
        return (
          <>
            <Path d={path} fill="none" stroke={colors.steel} strokeWidth={thickness} />
            <Path d={path} fill="none" stroke={colors.steelHighlight} strokeWidth={thickness / 4} />
            <VerticalDimension
              top={top}
              bottom={top + heightMm * scale}
              x={left - 10}
              text={formatLength(heightMm)}
            />
          </>
        );
      }}
    </ChartFrame>
  );
}
