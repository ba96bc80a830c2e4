import { Circle, G, Path, Rect } from 'react-native-svg';
import type { ItemCategory } from '../../../domain/shop/inventory-item';
import type { ShapeRenderer } from './shape-renderer';

export const TOOL_SHAPE_RENDERERS: Record<Exclude<ItemCategory, 'bar_stock'>, ShapeRenderer> = {
  hammer: ({ steel, steelHighlight, wood }) => (
    <G transform="rotate(-40 50 50) translate(0 2)">
      <Path d="M46 13H54C53 46 53 62 55.5 92H44.5C47 62 47 46 46 13Z" fill={wood} />
      <Path d="M68 16H42L24 23C22 24 22 28 24 29L42 36H68Z" fill={steel} />
      <Path d="M68 16L74 18C76 23 76 29 74 34L68 36Z" fill={steelHighlight} />
    </G>
  ),
  tongs: ({ steel, steelHighlight, surfaceRaised }) => (
    <G transform="rotate(42 50 50)" fill="none" strokeLinecap="round">
      <Path
        d="M46.5 2V11C36 16 38 28 50 35"
        stroke={steel}
        strokeWidth={5.5}
        strokeLinejoin="round"
      />
      <Path d="M50 35C58 41 57 62 61 98" stroke={steel} strokeWidth={4} />
      <Path
        d="M53.5 2V11C64 16 62 28 50 35"
        stroke={steelHighlight}
        strokeWidth={5.5}
        strokeLinejoin="round"
      />
      <Path d="M50 35C42 41 43 62 39 98" stroke={steelHighlight} strokeWidth={4} />
      <Circle cx={50} cy={35} r={4} fill={surfaceRaised} stroke={steel} strokeWidth={4} />
    </G>
  ),
  anvil: ({ steel, steelHighlight, wood }) => (
    <>
      <Path d="M29 68H81L83 86H27Z" fill={wood} />
      <Path d="M39 72V86M55 75V86M70 72V82" stroke="#000000" strokeWidth={1.5} opacity={0.25} />
      <Path
        d="M8 28H35V24H91V32C79 34 70 39 70 48C70 55 73 59 78 62V68H64C60 63 50 63 46 68H32V62C40 59 45 54 45 48C45 43 41 41 34 40C22 39 13 35 8 28Z"
        fill={steel}
      />
      <Rect x={35} y={24} width={56} height={4.5} fill={steelHighlight} />
    </>
  ),
  forge: ({ steel, steelHighlight }) => (
    <>
      <Path d="M33 74L25 89M67 74L75 89" stroke={steel} strokeWidth={5} strokeLinecap="round" />
      <Path d="M42 9H58L54 17V30H46V17Z" fill={steelHighlight} />
      <Circle cx={50} cy={55} r={28} fill={steel} />
      <Path d="M33 66A20 20 0 1 1 67 66Z" fill="#E2541B" />
      <Path d="M37 66A15 15 0 1 1 63 66Z" fill="#FF8A3D" />
      <Path d="M42 66A9 9 0 1 1 58 66Z" fill="#FFD36E" />
      <Rect x={20} y={66} width={60} height={5} rx={1.5} fill={steelHighlight} />
    </>
  ),
  grinder: ({ steel, steelHighlight, wood, accent }) => (
    <>
      <Path d="M32 53H70M54 22V84" stroke={steel} strokeWidth={6} />
      <Rect x={38} y={82} width={50} height={6} rx={2} fill={steel} />
      <Circle cx={32} cy={53} r={15} fill={steelHighlight} />
      <Circle cx={54} cy={22} r={7} fill={steelHighlight} />
      <Circle cx={77} cy={62} r={10} fill={steelHighlight} />
      <Path
        d="M32 53H32.1M77 62H77.1M54 22H54.1"
        stroke={steel}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path
        d="M21.2 41.2L48.6 16.1A8 8 0 0 1 60.7 17.6L86.2 55.9A11 11 0 0 1 76 73L30.6 68.9A16 16 0 0 1 21.2 41.2Z"
        fill="none"
        stroke={wood}
        strokeWidth={3.5}
      />
      <Path
        d="M14 67L9 77M18 72L17 86M24 75L27 83"
        stroke={accent}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
    </>
  ),
  other: ({ steel, steelHighlight, wood }) => (
    <>
      <Rect x={30} y={74} width={60} height={9} rx={1.5} fill={wood} />
      <Rect x={14} y={50} width={74} height={8} rx={2} fill={steelHighlight} />
      <Path d="M40 24V62H24V44C24 33 30 26 40 24Z" fill={steel} />
      <Path d="M52 24C61 26 66 32 67 41H80V62L74 66L80 74H46L52 66Z" fill={steel} />
      <Path d="M41 24V36M51 24V36" stroke={steelHighlight} strokeWidth={3} />
      <Path d="M15 38V76" stroke={steel} strokeWidth={3} />
      <Path d="M15 38V38.1M15 76V76.1" stroke={steel} strokeWidth={7} strokeLinecap="round" />
    </>
  ),
};
