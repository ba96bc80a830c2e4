import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../../components/theme';

const BRASS = '#D9AE4E';
const FILE_TEETH = Array.from({ length: 15 }, (_, index) => `M${index * 4.5 - 32} -6l-3 12`).join(
  '',
);

/** A full-tang blade from the side, edge down. */
function Blade(): ReactNode {
  const { steel, steelHighlight, surface } = useColors();
  return (
    <>
      <Path
        d="M8 32H100C124 32 144 38 157 46C144 64 122 72 98 72H46V60Q46 55 40 55H20Q12 60 6 57Q0 44 8 32Z"
        fill={steel}
      />
      <Path
        d="M53 72V56Q53 52 58 52H100C122 52 142 50 157 46C144 64 122 72 98 72Z"
        fill={steelHighlight}
      />
      <Circle cx={14} cy={44} r={2.8} fill={surface} />
      <Circle cx={34} cy={44} r={2.8} fill={surface} />
    </>
  );
}

export function BitingFile(): ReactNode {
  const { danger, steel, surfaceRaised, wood } = useColors();
  return (
    <>
      <G transform="translate(0 116) scale(1 -1)">
        <Blade />
      </G>
      <G transform="translate(88 40) rotate(-32)">
        <Rect
          x={-40}
          y={-7}
          width={76}
          height={14}
          rx={1.5}
          fill={surfaceRaised}
          stroke={steel}
          strokeWidth={1.5}
        />
        <Path d={FILE_TEETH} stroke={steel} strokeWidth={1.2} />
        <Rect x={41} y={-6} width={26} height={12} rx={5} fill={wood} />
        <Rect x={37} y={-4.5} width={7} height={9} fill={BRASS} />
      </G>
      <Path d="M66 37l-8 -5M72 32l-4 -9M81 27v-8" stroke={danger} strokeWidth={2.5} />
    </>
  );
}

/** Seen along the spine, above a straightedge. */
export function WarpedBlade(): ReactNode {
  const { danger, steel, steelHighlight, surfaceRaised } = useColors();
  return (
    <>
      <Rect x={4} y={69} width={152} height={14} rx={2} fill={surfaceRaised} />
      <Path
        d="M16 70v7M32 70v4M48 70v7M64 70v4M80 70v7M96 70v4M112 70v7M128 70v4M144 70v7"
        stroke={steel}
      />
      <Path d="M6 59H46C86 59 120 46 152 20C124 50 88 68 46 68H6Z" fill={steel} />
      <Path d="M46 59C86 59 120 46 152 20C121 48 87 63 46 63Z" fill={steelHighlight} />
      <Path d="M149 34V64M144 39l5 -5l5 5M144 59l5 5l5 -5" stroke={danger} strokeWidth={2.5} />
    </>
  );
}

export function CrackedBlade(): ReactNode {
  const { danger, surface } = useColors();
  return (
    <>
      <Blade />
      <Path d="M84 73L88 63L83 56L90 48L88 39L93 49L87 56L92 63L90 73Z" fill={surface} />
      <Path d="M90 62l8 -5l2 -6" stroke={surface} strokeWidth={1.2} />
      <Circle cx={89} cy={57} r={29} stroke={danger} strokeWidth={2.5} />
    </>
  );
}

export function ChippedEdge(): ReactNode {
  const { danger, surface } = useColors();
  return (
    <G transform="translate(0 -10)">
      <Blade />
      <Path
        d="M63 73l3 -6l6 -2l5 3l2 5ZM88 73l2 -8l8 -4l7 4l3 8ZM119 70l1 -7l6 -2l6 4Z"
        fill={surface}
      />
      <Path d="M65 85l4 -5l6 1l2 6ZM90 92l1 -8l8 -4l7 7ZM124 81l2 -6l6 -1l3 5Z" fill={danger} />
    </G>
  );
}

/** A cross-section of the edge, apex up. The dashes show its shape before it rolled. */
export function RolledEdge(): ReactNode {
  const { danger, steel, steelHighlight, textSecondary } = useColors();
  return (
    <>
      <Path d="M69 36L76 6L83 36" stroke={textSecondary} strokeWidth={1.2} strokeDasharray="3 4" />
      <Path d="M57 96L62 62H90L95 96Z" fill={steel} />
      <Path d="M62 62L68 39C73 20 98 18 104 40C97 31 84 32 85 43L90 62Z" fill={steelHighlight} />
      <Path d="M92 12C106 13 117 23 118 38M111 33l7 6l5 -8" stroke={danger} strokeWidth={2.5} />
    </>
  );
}

export function FaintPattern(): ReactNode {
  const { surface } = useColors();
  return (
    <>
      <Blade />
      <G stroke={surface} strokeWidth={2.2}>
        <Path d="M58 34q7 8 0 17t1 19M65 34q8 9 0 18t2 18" opacity={0.85} />
        <Path d="M73 34q7 7 0 17t2 19M81 34q8 10 0 19t2 17" opacity={0.5} />
        <Path d="M89 34q7 8 0 17t2 19M97 34q8 9 0 18t2 18" opacity={0.25} />
        <Path d="M106 35q7 8 0 17t2 17M115 36q7 8 0 16t2 15M125 38q6 7 0 14t1 12" opacity={0.1} />
      </G>
    </>
  );
}

/** A full-tang handle seen from the spine. */
export function LiftedScale(): ReactNode {
  const { danger, steel, wood } = useColors();
  return (
    <>
      <Path d="M6 54H108L158 57.5L108 61H6Z" fill={steel} />
      <Path d="M6 61H102Q100 75 88 76H16Q6 76 6 61Z" fill={wood} />
      <Path d="M6 54C40 54 70 50 100 38Q94 25 82 28C60 36 38 39 16 39Q6 40 6 54Z" fill={wood} />
      <Rect x={24} y={39} width={5} height={37} fill={BRASS} />
      <Rect x={76} y={39} width={5} height={37} fill={BRASS} />
      <Path d="M112 47Q114 35 109 24M105 31l4 -8l8 4" stroke={danger} strokeWidth={2.5} />
    </>
  );
}
