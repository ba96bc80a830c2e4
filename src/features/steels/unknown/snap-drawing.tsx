import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useColors } from '../../../components/theme';
import type { SnapOutcome } from '../../../domain/steels/coupon-test';
import { DrawingStrip } from './drawing-strip';
import { getScatter } from './scatter';

const FACE = { x: -36, y: 6, width: 72, height: 32 };
const GRAIN_SHADES = { fine: ['#9AA0A5', '#858B90'], coarse: ['#4A5056', '#B9C0C6', '#F4F6F8'] };

export function SnapDrawing({ outcome }: { outcome: SnapOutcome | null }): ReactNode {
  return (
    <DrawingStrip
      description="Three coupons in a vice: one snapped with a smooth face, one with a coarse face, and one bent"
      selectedOutcome={outcome}
      panels={[
        {
          outcome: 'fine',
          label: 'Fine grain',
          drawing: <Fracture grainRadius={0.8} shades={GRAIN_SHADES.fine} />,
        },
        {
          outcome: 'coarse',
          label: 'Coarse grain',
          drawing: <Fracture grainRadius={3} shades={GRAIN_SHADES.coarse} />,
        },
        {
          outcome: 'bent',
          label: 'Still soft',
          drawing: <ClampedCoupon path="M0 80V52Q0 34 14 26L32 16" />,
        },
      ]}
    />
  );
}

/** A stub in the vice, under an enlarged view of its broken face. */
function Fracture({ grainRadius, shades }: { grainRadius: number; shades: string[] }): ReactNode {
  const colors = useColors();
  return (
    <>
      <Path d="M-34 38L-4 54M34 38L4 54" stroke={colors.textSecondary} strokeDasharray="2 3" />
      <Rect {...FACE} rx={3} fill="#8F959A" stroke={colors.steel} />
      {shades.map((shade, index) => (
        <Path key={shade} d={buildGrainPath(grainRadius, index)} fill={shade} />
      ))}
      <ClampedCoupon path="M0 80V54" />
    </>
  );
}

function buildGrainPath(radius: number, seed: number): string {
  const grains = Array.from({ length: 120 / radius }, (_, index) => {
    const x = FACE.x + radius + (FACE.width - 2 * radius) * getScatter(index, seed);
    const y = FACE.y + radius + (FACE.height - 2 * radius) * getScatter(index, seed + 10);
    const skew = radius * (2 * getScatter(index, seed + 20) - 1);
    return `M${x - radius} ${y}L${x + skew} ${y - radius}L${x + radius} ${y + skew}L${x} ${y + radius}Z`;
  });
  return grains.join('');
}

function ClampedCoupon({ path }: { path: string }): ReactNode {
  const colors = useColors();
  return (
    <>
      <Path d="M-30 90H35M35 79V99" stroke={colors.steel} strokeWidth={3} strokeLinecap="round" />
      <Path d={path} fill="none" stroke={colors.steelHighlight} strokeWidth={8} />
      <Path
        d="M-5 60H-14Q-27 64-27 80V99H-13V78Q-13 72-5 72ZM5 60H14Q27 64 27 80V99H13V78Q13 72 5 72Z"
        fill={colors.surfaceRaised}
        stroke={colors.steel}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </>
  );
}
