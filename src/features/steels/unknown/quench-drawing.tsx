import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../../../components/theme';
import type { QuenchOutcome } from '../../../domain/steels/coupon-test';
import { getHeatColour } from '../../../domain/tools/heat-colours';
import { DrawingStrip } from './drawing-strip';

const COUPON_COLOR = getHeatColour(830);

export function QuenchDrawing({ outcome }: { outcome: QuenchOutcome | null }): ReactNode {
  return (
    <DrawingStrip
      description="A glowing coupon in tongs: first in air, then in oil, then in water"
      selectedOutcome={outcome}
      panels={[
        { outcome: 'air', label: 'First air', drawing: <AirCooling /> },
        { outcome: 'oil', label: 'Then oil', drawing: <Tank liquidColor="#C4913F" /> },
        { outcome: 'water', label: 'Then water', drawing: <Tank liquidColor="#5585BC" /> },
      ]}
    />
  );
}

function AirCooling(): ReactNode {
  return (
    <>
      <Path
        d="M-18 86q-5-7 0-14t0-14M-29 78q-5-7 0-14t0-14M18 86q5-7 0-14t0-14M29 78q5-7 0-14t0-14"
        fill="none"
        stroke={useColors().textSecondary}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <HeldCoupon />
    </>
  );
}

function Tank({ liquidColor }: { liquidColor: string }): ReactNode {
  return (
    <>
      <Path d="M-28 46q7-4 14 0t14 0t14 0t14 0V97H-28Z" fill={liquidColor} fillOpacity={0.55} />
      <HeldCoupon />
      <Path
        d="M-32 34h3V93q0 5 5 5H24q5 0 5-5V34h3"
        fill="none"
        stroke={useColors().steel}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

function HeldCoupon(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Rect x={-5} y={50} width={10} height={40} rx={1.5} fill={COUPON_COLOR} />
      <Path
        d="M-9 2L-2 30Q11 40 7 50V58M9 2L2 30Q-11 40-7 50V58"
        fill="none"
        stroke={colors.steel}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cy={31} r={3.5} fill={colors.steelHighlight} />
    </>
  );
}
