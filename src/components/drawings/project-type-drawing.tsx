import type { ReactNode } from 'react';
import { Circle, G, Path, Svg } from 'react-native-svg';
import type { ProjectType } from '../../domain/projects/project';
import { type Colors, useColors } from '../theme';

const SHAPES: Record<ProjectType, (colors: Colors) => ReactNode> = {
  knife: ({ steel, steelHighlight, wood }) => (
    <G transform="rotate(-38 50 50)">
      <Path d="M42 41H72C83 41 92 44 98 48C91 57 79 60 66 60H46V54H42Z" fill={steel} />
      <Path d="M46 54H66C78 54 90 52 98 48C91 57 79 60 66 60H46Z" fill={steelHighlight} />
      <Path
        d="M42 41V55C36 52 31 54 26 55C19 54 14 57 9 57C1 57 0 45 8 43C18 41 30 41 42 41Z"
        fill={wood}
      />
      <Circle cx={16} cy={48.5} r={1.7} fill="#E8C36A" />
      <Circle cx={32} cy={47.5} r={1.7} fill="#E8C36A" />
    </G>
  ),
  axe: ({ steel, steelHighlight, wood }) => (
    <G transform="rotate(24 50 50)">
      <Path
        d="M38 12H46C46 40 48 56 45 72C44 80 44 86 46 93L36 95C35 85 36 77 38 68C40 52 38 36 38 12Z"
        fill={wood}
      />
      <Path
        d="M33 17H50C58 18 66 16 74 12C80 24 80 40 73 53L62 50C63 40 58 34 50 33H33Z"
        fill={steel}
      />
      <Path d="M74 12C80 24 80 40 73 53L68 51.5C74 40 74 26 69 14.5Z" fill={steelHighlight} />
    </G>
  ),
  tool: ({ steel, steelHighlight, wood }) => (
    <G transform="rotate(35 50 50)">
      <Path d="M46.5 30H53.5L55 94H45Z" fill={wood} />
      <Path d="M33 14H58L77 20V26L58 32H33Z" fill={steel} />
      <Path d="M27 15.5L33 14V32L27 30.5Z" fill={steelHighlight} />
    </G>
  ),
  ornamental: ({ steel }) => (
    <Path
      d="M18 80H50C68 80 80 66 80 49C80 33 69 23 56 23C44 23 36 32 36 42C36 51 43 57 51 57C58 57 62 52 62 47C62 42 58 39 55 39C51 39 49 42 50 45"
      fill="none"
      stroke={steel}
      strokeWidth={4.5}
      strokeLinecap="round"
    />
  ),
  other: ({ steel }) => (
    <G fill="none" stroke={steel} strokeLinecap="round">
      <Circle cx={40} cy={20} r={6} strokeWidth={4.5} />
      <Path d="M40 27V66C40 78 46 85 55 85C64 85 70 78 69 66C68 59 76 57 77 63" strokeWidth={4.5} />
      <Path d="M36 41L44 37M36 48L44 44M36 55L44 51" strokeWidth={3.5} />
    </G>
  ),
};

export function ProjectTypeDrawing({ type, size }: { type: ProjectType; size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {SHAPES[type](useColors())}
    </Svg>
  );
}
