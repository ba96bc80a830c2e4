import type { ReactNode } from 'react';
import { Group, type Placement, Repeat } from './group';
import { Disc, Shape, Stroke } from './materials';

/** The origin is the centre of the face. The handle points left. */
export function Hammer(placement: Placement): ReactNode {
  return (
    <Group {...placement}>
      <Shape material="paleWood" d="M14-31H-40L-98-33Q-103-27-98-21L-40-23H14Z" />
      <Shape
        material="iron"
        d="M-9 0L-12-3V-13L-10-16L-12-19V-36L-3-53Q0-56 3-53L12-36V-19L10-16L12-13V-3L9 0Z"
      />
      <Shape material="steel" d="M-9 0L-12-3V-5H12V-3L9 0Z" />
    </Group>
  );
}

/** The origin is between the tips of the jaws. The reins point left. */
export function Tongs(placement: Placement): ReactNode {
  return (
    <Group {...placement}>
      <Stroke material="darkIron" width={4.5} d="M0 5H-10Q-22 12-32 0Q-38-6-52-6L-120-9" />
      <Stroke material="iron" width={4.5} d="M0-5H-10Q-22-12-32 0Q-38 6-52 6L-120 9" />
      <Disc material="steel" x={-32} y={0} radius={2.5} />
    </Group>
  );
}

/** The origin is the middle of the lower edge. The handle points left. */
export function HandFile(placement: Placement): ReactNode {
  return (
    <Group {...placement}>
      <Shape material="darkIron" d="M-54-8H-48L-42-12H46V0H-42L-48-4H-54Z" />
      <Repeat count={20} stepX={4}>
        <Stroke material="iron" d="M-38-1l5-10" />
      </Repeat>
      <Shape material="wood" d="M-58-10Q-72-14-86-13Q-94-6-86 1Q-72 2-58-2Z" />
      <Shape material="brass" d="M-59-10h6v8h-6Z" />
    </Group>
  );
}

/** The origin is the middle of the teeth. */
export function Hacksaw(placement: Placement): ReactNode {
  return (
    <Group {...placement}>
      <Shape material="steel" d={`M-60-7V-2${'l2 2l2-2'.repeat(30)}V-7Z`} />
      <Stroke material="iron" width={4.5} d="M-62-4V-34H50Q62-34 62-22V-4" />
      <Shape material="redPaint" d="M-60-37H-76L-92-4Q-86 3-76-1L-68-20H-60Z" />
    </Group>
  );
}

/** A horseshoe magnet on a wire. The origin is between its poles. */
export function Magnet(placement: Placement): ReactNode {
  return (
    <Group {...placement}>
      <Stroke material="iron" width={1.5} d="M0-28V-58" />
      <Shape material="redPaint" d="M-12 0V-17A12 12 0 0 1 12-17V0H5V-17A5 5 0 0 0-5-17V0Z" />
      <Shape material="steel" d="M-12 0v-6h7v6ZM5 0v-6h7v6Z" />
    </Group>
  );
}

/** A G-clamp. The origin is the screw's pad, and the fixed jaw lies `opening` below it. */
export function Clamp({ opening, ...placement }: Placement & { opening: number }): ReactNode {
  return (
    <Group {...placement}>
      <Stroke material="water" width={6} d={`M0-15H14q8 0 8 8V${opening + 2}q0 8-8 8H0v-5`} />
      <Stroke material="iron" width={3.5} d="M0-3V-30M-10-30H10" />
      <Shape material="iron" d={`M-7 0v-4h14v4ZM-7 ${opening}v4h14v-4Z`} />
    </Group>
  );
}

/** A twist drill in its chuck. The origin is the point. */
export function Drill(placement: Placement): ReactNode {
  return (
    <Group {...placement}>
      <Shape material="steel" d="M0 0L-4-3V-38H4V-3Z" />
      <Repeat count={4} stepY={-7}>
        <Stroke material="steel" width={2} d="M-3-5l6-5" />
      </Repeat>
      <Shape material="iron" d="M-6-36L-12-45V-60H12V-45L6-36Z" />
      <Stroke material="iron" d="M-12-46H12M-6-48v-10M0-48v-10M6-48v-10" />
    </Group>
  );
}
