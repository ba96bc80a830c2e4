import { type ReactNode, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, RadialGradient, Stop, Svg } from 'react-native-svg';
import { EmptyState } from '../../../components/empty-state';
import { useColors } from '../../../components/theme';

export function NoHeatTreatments({ action }: { action?: ReactNode }): ReactNode {
  return (
    <EmptyState
      drawing={<QuenchDrawing />}
      title="No heat treatments yet"
      message="Record the heat, the quench and the temper, and see whether the steel should have hardened."
      action={action}
    />
  );
}

function QuenchDrawing(): ReactNode {
  const colors = useColors();
  const glowId = useId();
  const bladeId = useId();
  return (
    <Svg aria-hidden width={200} height={196} viewBox="0 0 200 196">
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor="#FF8A3D" stopOpacity={0.4} />
          <Stop offset={1} stopColor="#FF8A3D" stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={bladeId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor="#57504A" />
          <Stop offset={0.25} stopColor="#C22B16" />
          <Stop offset={0.6} stopColor="#FF8A3D" />
          <Stop offset={1} stopColor="#8E2A16" />
        </LinearGradient>
      </Defs>
      <Circle cx={100} cy={82} r={76} fill={`url(#${glowId})`} />
      <Path d="M54 104V182Q54 194 66 194H134Q146 194 146 182V104" fill={colors.surfaceRaised} />
      <Path d="M91 2H100V38H113V132C113 152 104 168 91 178Z" fill={`url(#${bladeId})`} />
      <Path
        d="M55 122Q66 116 77 122T100 122T123 122T145 122V182Q145 193 134 193H66Q55 193 55 182Z"
        fill="#C9962E"
        fillOpacity={0.35}
      />
      <Path
        d="M46 104H54V182Q54 194 66 194H134Q146 194 146 182V104H154"
        fill="none"
        stroke={colors.steel}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Path
        d="M72 94C62 82 80 74 70 60M132 94C142 80 124 72 134 54"
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
