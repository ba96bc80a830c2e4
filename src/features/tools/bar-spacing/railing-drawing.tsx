import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { useColors } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import { formatCount } from '../../../domain/text';
import type { BarSpacing, BarSpacingInput } from '../../../domain/tools/bar-spacing';
import { DRAWING_HEIGHT } from '../calculator/result-card';
import { HorizontalDimension } from '../drawing/dimension-lines';

const POST = { width: 10, top: 12, bottom: 108 };
const RAILS = { topY: 26, bottomY: 96 };
/** The inner face of the left post. */
const OPENING_LEFT = POST.width + 2;
const MIN_BAR_WIDTH = 1.5;

export function RailingDrawing({
  input,
  spacing,
}: {
  input: BarSpacingInput;
  spacing: BarSpacing;
}): ReactNode {
  const colors = useColors();
  const openingText = useFormatter().formatLength(input.openingMm);
  return (
    <ChartFrame
      height={DRAWING_HEIGHT}
      description={`${formatCount(spacing.barCount, 'bar')} between posts ${openingText} apart.`}
    >
      {(width) => {
        const openingRight = width - OPENING_LEFT;
        const scale = (openingRight - OPENING_LEFT) / input.openingMm;
        const bars = spacing.centresMm.map(
          (centreMm) => `M${OPENING_LEFT + centreMm * scale} ${RAILS.topY}V${RAILS.bottomY}`,
        );
        return (
          <>
            <Path
              d={bars.join('')}
              stroke={colors.accent}
              strokeWidth={Math.max(MIN_BAR_WIDTH, input.barWidthMm * scale)}
            />
            {[RAILS.topY, RAILS.bottomY].map((y) => (
              <Path
                key={y}
                d={`M${OPENING_LEFT} ${y}H${openingRight}`}
                stroke={colors.steel}
                strokeWidth={5}
              />
            ))}
            {[OPENING_LEFT - POST.width, openingRight].map((x) => (
              <G key={x} fill={colors.steel}>
                <Rect x={x} y={POST.top} width={POST.width} height={POST.bottom - POST.top} />
                <Circle cx={x + POST.width / 2} cy={POST.top - 5} r={6.5} />
              </G>
            ))}
            <HorizontalDimension
              left={OPENING_LEFT}
              right={openingRight}
              y={POST.bottom + 9}
              text={openingText}
              labelSide="below"
            />
          </>
        );
      }}
    </ChartFrame>
  );
}
