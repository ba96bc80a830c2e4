import type { ReactNode } from 'react';
import { Group, type GroupProps, type Placement, Repeat } from './group';
import { Clip, Disc, HotSteel, type Material, Shape, Stroke } from './materials';

export const BLADE_OUTLINE =
  'M-74 1Q-30-2 40 0Q90 1 120 12Q98 30 56 30H4Q2 20-8 20Q-40 24-62 21Q-72 27-79 23Q-84 8-74 1Z';

type BladeProps = GroupProps & { material?: Material; temperaturesC?: number[] };

/** A full-tang blade from x = -80 to 120, edge down. The origin is the spine at the ricasso. */
export function Blade({
  material = 'steel',
  temperaturesC,
  children,
  ...placement
}: BladeProps): ReactNode {
  return (
    <Group {...placement}>
      {temperaturesC ? (
        <HotSteel d={BLADE_OUTLINE} temperaturesC={temperaturesC} />
      ) : (
        <Shape d={BLADE_OUTLINE} material={material} />
      )}
      <Stroke
        material={temperaturesC ? 'scale' : material}
        d="M14 30V15Q14 10 20 10H70Q92 10 104 7"
      />
      <Repeat count={2} stepX={44}>
        <Disc material={temperaturesC ? 'scale' : 'darkIron'} x={-64} y={11} radius={3} />
      </Repeat>
      {children}
    </Group>
  );
}

/** The handle of a `Blade`, drawn as its child. */
export function HandleScale(): ReactNode {
  return (
    <>
      <Shape material="wood" d="M-74 1Q-40-1-6-1Q-1 9-8 20Q-40 24-62 21Q-72 27-79 23Q-84 8-74 1Z" />
      <Stroke
        material="wood"
        width={0.6}
        d="M-74 6Q-44 2-10 5M-56 11Q-42 8-28 11M-74 18Q-44 15-12 16"
      />
      <Repeat count={2} stepX={44}>
        <Disc material="brass" x={-64} y={11} radius={3} />
      </Repeat>
    </>
  );
}

const LENS_RADIUS = 24;
const LENS_OUTLINE = 'M-24 0a24 24 0 1 0 48 0a24 24 0 1 0-48 0Z';

/** Magnified grain. The origin is the centre of the lens. */
export function GrainView({
  grainSize,
  ...placement
}: Placement & { grainSize: number }): ReactNode {
  const cellCount = Math.ceil(LENS_RADIUS / grainSize) + 2;
  const rise = grainSize * 0.6;
  const cell = `l${grainSize} ${-rise}l${grainSize} ${rise}v${2 * grainSize - rise}m0 ${rise - 2 * grainSize}`;
  const boundaries = Array.from({ length: cellCount }, (_, rowIndex) => {
    const left = -LENS_RADIUS - grainSize * (1 + (rowIndex % 2));
    return `M${left} ${2 * grainSize * rowIndex - LENS_RADIUS}${cell.repeat(cellCount)}`;
  });
  return (
    <Group angle={20} {...placement}>
      <Shape material="steel" d={LENS_OUTLINE} />
      <Clip d={LENS_OUTLINE}>
        <Stroke material="steel" width={0.8} d={boundaries.join('')} />
      </Clip>
      <Stroke material="iron" width={2.5} d={LENS_OUTLINE} />
    </Group>
  );
}

/** A streak that ends in a burst. It flies to the right from the origin. */
export function Spark({ length, ...placement }: Placement & { length: number }): ReactNode {
  return (
    <Group {...placement}>
      <Stroke material="flame" d={`M0 0H${length}m-5-5l10 10m0-10l-10 10m5-12v14m0-7h9`} />
      <Disc material="flame" x={length} y={0} radius={1.8} />
    </Group>
  );
}
