import { Circle, Path, Rect } from 'react-native-svg';
import type { BarShape } from '../../../domain/bar-stock';
import type { ShapeRenderer } from './shape-renderer';

/** Each bar is seen from its sawn end. */
export const BAR_SHAPE_RENDERERS: Record<BarShape, ShapeRenderer> = {
  flat: ({ steel, steelHighlight }) => (
    <>
      <Path d="M12 68L62 24H89V32L42 78V68Z" fill={steel} />
      <Path d="M42 68L89 24V32L42 78Z" fill="#000000" opacity={0.3} />
      <Rect x={12} y={68} width={30} height={10} fill={steelHighlight} />
    </>
  ),
  round: ({ steel, steelHighlight }) => (
    <>
      <Path d="M19.5 63.5L68 19A10 10 0 0 1 82 33L36.5 80.5Z" fill={steel} />
      <Path d="M32 76L84.5 23A10 10 0 0 1 82 33L36.5 80.5Z" fill="#000000" opacity={0.3} />
      <Path d="M33 57L71 21.5" stroke={steelHighlight} strokeWidth={2} strokeLinecap="round" />
      <Circle cx={28} cy={72} r={12} fill={steelHighlight} />
    </>
  ),
  square: ({ steel, steelHighlight }) => (
    <>
      <Path d="M15 62L69 17H87V35L36 83V62Z" fill={steel} />
      <Path d="M36 62L87 17V35L36 83Z" fill="#000000" opacity={0.3} />
      <Rect x={15} y={62} width={21} height={21} fill={steelHighlight} />
    </>
  ),
};
