import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useColors } from '../../../components/theme';
import type { EdgeAngle } from '../../../domain/tools/edge-angles';

const CANVAS_SIZE = 100;
const BLADE = { left: 31, right: 69, top: 2, apexY: 98 };
/** A single bevel spans the whole thickness, so a chisel is drawn thinner to fit the canvas. */
const CHISEL = { ...BLADE, left: 36, right: 64 };

type EdgeDrawingProps = { edge: EdgeAngle; size: number; isHighlighted: boolean };

/** The edge in cross section, at its true angle. */
export function EdgeDrawing({ edge, size, isHighlighted }: EdgeDrawingProps): ReactNode {
  const colors = useColors();
  const { left, right, top, apexY } = edge.bevelCount === 2 ? BLADE : CHISEL;
  const bevelDepth = (right - left) / edge.bevelCount;
  const shoulderY = apexY - bevelDepth / Math.tan((edge.angleDegrees * Math.PI) / 180);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
        <Path d={`M${left} ${top}H${right}V${shoulderY}H${left}Z`} fill={colors.steel} />
        <Path
          d={`M${left} ${shoulderY}H${right}L${right - bevelDepth} ${apexY}Z`}
          fill={isHighlighted ? colors.accent : colors.steelHighlight}
        />
      </Svg>
    </View>
  );
}
