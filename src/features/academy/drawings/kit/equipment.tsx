import type { ReactNode } from 'react';
import { Group, type GroupProps, type Placement, Repeat } from './group';
import { Disc, HotSteel, type Material, Shape, Stroke } from './materials';

/** Side view. The origin is the middle of the face. */
export function Anvil(placement: Placement): ReactNode {
  return (
    <Group {...placement}>
      <Shape
        material="iron"
        d="M-128 6H-62V0H84V12C52 15 36 24 36 36Q36 48 58 53V62H26Q4 50-18 62H-50V53Q-28 48-28 36Q-30 28-62 27Q-106 24-128 6Z"
      />
      <Shape material="steel" d="M-62 0H84V4H-62Z" />
    </Group>
  );
}

/**
 * Seen from the horn and a little to one side, for work that lies across the face. The smith stands
 * on the left, and the origin is the far edge.
 */
export function AnvilEnd(placement: Placement): ReactNode {
  return (
    <Group {...placement}>
      <Shape
        material="darkIron"
        d="M-80 4H0V22Q-16 28-16 38Q-14 48 10 53V62H-20Q-40 52-60 62H-90V53Q-66 48-64 38Q-64 28-80 22Z"
      />
      <Shape material="steel" d="M-80 5V3Q-80 0-76 0H-4Q0 0 0 3V5Z" />
      <Shape material="iron" d="M-66 9H-16C-12 38-62 44-122 36Q-90 26-66 9Z" />
    </Group>
  );
}

/** The round horn, end on, in front of the anvil's body. The origin is the top of the horn. */
export function Horn(placement: Placement): ReactNode {
  return (
    <Group {...placement}>
      <Shape
        material="darkIron"
        d="M-36-4H36V24Q22 32 22 42Q24 52 48 57V66H20Q0 56-20 66H-48V57Q-24 52-22 42Q-22 32-36 24Z"
      />
      <Disc material="iron" x={0} y={22} radius={22} />
      <Disc material="iron" x={0} y={18} radius={12} />
      <Disc material="steel" x={0} y={14} radius={2.5} />
    </Group>
  );
}

/** The origin is the top of the gap between its jaws. */
export function Vice({ gap, ...placement }: Placement & { gap: number }): ReactNode {
  const jaw = <Shape material="iron" d="M0 0H14Q28 4 26 22L20 40V64H7V38Q12 20 0 14Z" />;
  return (
    <Group {...placement}>
      <Shape material="steel" d="M-44 38H48v9H-44Z" />
      <Repeat count={9} stepX={4}>
        <Stroke material="steel" d="M-17 47l2-9" />
      </Repeat>
      <Group x={gap / 2} y={0}>
        {jaw}
      </Group>
      <Group x={-gap / 2} y={0} isMirrored>
        {jaw}
      </Group>
      <Shape material="darkIron" d="M-32 54H32V64H40V72H-40V64H-32Z" />
      <Stroke material="iron" width={4} d="M48 20V66" />
      <Disc material="iron" x={48} y={42} radius={7} />
    </Group>
  );
}

/** A gas forge, cut open. The origin is the middle of its mouth, which faces left. */
export function Forge(placement: Placement): ReactNode {
  return (
    <Group {...placement}>
      <Stroke material="iron" width={5} d="M24 40L16 56M116 40L124 56" />
      <Stroke material="redPaint" width={3} d="M70-66Q72-76 92-73T146-62" />
      <Shape material="iron" d="M65-40V-56L61-66H79L75-56V-40Z" />
      <Shape material="iron" d="M0-42H128Q140-42 140-30V30Q140 42 128 42H0Z" />
      <Shape material="lining" d="M0-37H126Q135-37 135-28V28Q135 37 126 37H0Z" />
      <HotSteel
        temperaturesC={[960, 1120, 1160, 1060]}
        d="M0-26H114Q124-26 124-16V16Q124 26 114 26H0Z"
      />
      <Shape material="water" d="M66-38H74Q78-26 70-14Q62-26 66-38Z" />
    </Group>
  );
}

type TankProps = GroupProps & { width: number; height: number; liquid: Material };

/** An open tank, cut open, with `children` in its liquid. The origin is the middle of the rim. */
export function Tank({ width, height, liquid, children, ...placement }: TankProps): ReactNode {
  const left = -width / 2;
  return (
    <Group {...placement}>
      <Shape material={liquid} opacity={0.5} d={`M${left} 12h${width}V${height}H${left}Z`} />
      {children}
      <Stroke material={liquid} width={2} d={`M${left} 12h${width}`} />
      <Stroke material="iron" width={3.5} d={`M${left - 3} 0h3V${height}h${width}V0h3`} />
    </Group>
  );
}
