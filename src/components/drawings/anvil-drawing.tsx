import { type ReactNode, useId } from 'react';
import {
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Svg,
} from 'react-native-svg';
import { useColors } from '../theme';

const ANVIL_OUTLINE =
  'M8 74H72V68H214V84C186 88 172 100 172 116C172 132 180 142 192 148V162H158C148 151 122 151 112 162H76V148C94 142 104 130 104 116C104 106 92 101 72 100C42 98 20 88 8 74Z';

export function AnvilDrawing(): ReactNode {
  const colors = useColors();
  const glowId = useId();
  const barId = useId();
  return (
    <Svg aria-hidden width={240} height={166} viewBox="0 0 240 166">
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor="#FF8A3D" stopOpacity={0.45} />
          <Stop offset={1} stopColor="#FF8A3D" stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={barId}>
          <Stop offset={0} stopColor="#FFD36E" />
          <Stop offset={0.35} stopColor="#FF8A3D" />
          <Stop offset={0.65} stopColor="#C22B16" />
          <Stop offset={1} stopColor="#57504A" />
        </LinearGradient>
      </Defs>
      <Ellipse cx={116} cy={62} rx={92} ry={62} fill={`url(#${glowId})`} />
      <Path
        d={ANVIL_OUTLINE}
        fill={colors.surfaceRaised}
        stroke={colors.steel}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Rect x={92} y={57} width={142} height={9} rx={3} fill={`url(#${barId})`} />
      <Path
        d="M88 28L98 44M114 18V40M139 30L130 45"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
