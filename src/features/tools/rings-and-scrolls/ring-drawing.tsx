import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { ChartLabel } from '../../../components/chart/chart-label';
import { useColors } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import type { Ring } from '../../../domain/tools/ring';
import { DRAWING_HEIGHT } from '../calculator/result-card';
import { VerticalDimension } from '../drawing/dimension-lines';

const OUTER_RADIUS = DRAWING_HEIGHT / 2 - 8;
const MIN_BAR_THICKNESS = 2;

export function RingDrawing({ ring }: { ring: Ring }): ReactNode {
  const colors = useColors();
  const { formatLength } = useFormatter();
  const thickness = Math.max(
    MIN_BAR_THICKNESS,
    OUTER_RADIUS * (1 - ring.insideDiameterMm / ring.outsideDiameterMm),
  );
  const centreRadius = OUTER_RADIUS - thickness / 2;
  const outsideText = formatLength(ring.outsideDiameterMm);
  return (
    <ChartFrame
      height={DRAWING_HEIGHT}
      description={`A ring, ${formatLength(ring.insideDiameterMm)} inside and ${outsideText} outside.`}
    >
      {(width) => (
        <G transform={`translate(${width / 2 + 8} ${DRAWING_HEIGHT / 2})`}>
          <Circle r={centreRadius} fill="none" stroke={colors.steel} strokeWidth={thickness} />
          <Circle
            r={centreRadius}
            fill="none"
            stroke={colors.steelHighlight}
            strokeWidth={thickness / 4}
          />
          <Path
            d={`M${OUTER_RADIUS - thickness - 3} 0h${thickness + 6}`}
            stroke={colors.accent}
            strokeWidth={3}
          />
          <ChartLabel x={OUTER_RADIUS + 8} y={0} color="accent" text="Joint" />
          <VerticalDimension
            top={-OUTER_RADIUS}
            bottom={OUTER_RADIUS}
            x={-OUTER_RADIUS - 10}
            text={outsideText}
          />
        </G>
      )}
    </ChartFrame>
  );
}
