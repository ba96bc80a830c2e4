import { Circle, G, Path, Rect } from 'react-native-svg';
import type { ShapeRenderer } from './shape-renderer';

export const SECTION_SHAPE_RENDERERS = {
  // Bar ends, painted by grade.
  steels: ({ steel, accent, info, warning, success }) => (
    <G stroke={steel} strokeWidth={5} strokeLinejoin="round">
      <Circle cx={33} cy={35} r={14} fill={accent} />
      <Rect x={56} y={24} width={25} height={25} fill={info} />
      <Rect x={19} y={63} width={32} height={13} fill={warning} />
      <Circle cx={71} cy={68} r={10} fill={success} />
    </G>
  ),
  // A gas cylinder and a tin of flux.
  consumables: ({ steel, steelHighlight, accent, wood }) => (
    <>
      <Path
        d="M28 29V15H48V29M38 22V29"
        fill="none"
        stroke={steel}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Rect x={25} y={78} width={26} height={8} rx={2} fill={steel} />
      <Rect x={17} y={27} width={42} height={54} rx={15} fill={steelHighlight} />
      <Path
        d="M38 41C40 48 47 51 47 58A9 9 0 0 1 29 58C29 55 31 52 33 51C33 54 35 55 36 54C35 49 35 45 38 41Z"
        fill={accent}
      />
      <Rect x={63} y={60} width={22} height={26} rx={2} fill={steel} />
      <Rect x={63} y={67} width={22} height={12} fill={wood} />
      <Rect x={61.5} y={56} width={25} height={6} rx={2} fill={steelHighlight} />
    </>
  ),
  // A pair of handle scales.
  handles: ({ wood }) => (
    <G transform="rotate(-38 50 50)">
      {[wood, '#5F7350'].map((fill, index) => (
        <G key={fill} transform={`translate(0 ${index * 26})`}>
          <Path
            d="M86 27V46C78 41 68 43 56 45C42 43 32 48 22 48C10 48 9 31 21 29C40 26 64 26 86 27Z"
            fill={fill}
          />
          <Path
            d="M28 37.5H28.1M50 35.5H50.1M72 35H72.1"
            stroke="#E8C36A"
            strokeWidth={4.5}
            strokeLinecap="round"
          />
        </G>
      ))}
    </G>
  ),
  // A flatbed truck that carries bars.
  suppliers: ({ steel, steelHighlight, accent, wood, surfaceRaised }) => (
    <>
      <Path d="M9 53H60M13 46.5H60M19 40H60" stroke={steelHighlight} strokeWidth={5} />
      <Path d="M28 36.5V57M49 36.5V57" stroke={wood} strokeWidth={3} />
      <Rect x={11} y={57} width={54} height={8} rx={1.5} fill={steel} />
      <Path d="M63 31H78L90 48V65H63Z" fill={accent} />
      <Path d="M68 36H76L84 48H68Z" fill={surfaceRaised} />
      <G fill={steel} stroke={surfaceRaised} strokeWidth={3}>
        <Circle cx={28} cy={68} r={9} />
        <Circle cx={75} cy={68} r={9} />
      </G>
    </>
  ),
} satisfies Record<string, ShapeRenderer>;
