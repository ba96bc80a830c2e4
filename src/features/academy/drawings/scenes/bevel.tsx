import type { ReactNode } from 'react';
import { Arrow, Label, Leader } from '../kit/annotations';
import { AnvilEnd, Horn } from '../kit/equipment';
import { Group, Repeat } from '../kit/group';
import { Hammer, Tongs } from '../kit/hand-tools';
import { Disc, HotSteel, ROOM_TEMPERATURE_C, Shape, Stroke } from '../kit/materials';

export const BEVEL_SCENES = [
  BladePoint,
  DistalTaper,
  CounterBend,
  BevelForging,
  ScribedEdge,
  GrindSections,
];

const GRINDS = [
  { name: 'Flat', outline: 'M-14 0H14V56L0 108L-14 56Z' },
  { name: 'Full flat', outline: 'M-14 0H14L0 108Z' },
  { name: 'Hollow', outline: 'M-14 0H14V36Q1 64 0 108Q-1 64-14 36Z' },
  { name: 'Convex', outline: 'M-14 0H14V36Q14 84 0 108Q-14 84-14 36Z' },
];

function BladePoint(): ReactNode {
  return (
    <>
      <AnvilEnd x={226} y={96} />
      <Group x={226} y={95} angle={8}>
        <HotSteel
          temperaturesC={[ROOM_TEMPERATURE_C, 780, 1000, 1090]}
          d="M-212-24H-44Q-26-22 0-2V0L-40 6H-212Z"
        />
      </Group>
      <Hammer x={216} y={80} angle={40} scale={0.85} />
      <Arrow from={[274, 50]} to={[252, 76]} />
      <Label x={56} y={98} text="Bar on edge" />
    </>
  );
}

function DistalTaper(): ReactNode {
  return (
    <>
      <HotSteel
        temperaturesC={[ROOM_TEMPERATURE_C, 820, 1000, 1040]}
        d="M12 88L100 82H124L308 92V95L124 104H100L12 98Z"
      />
      <Stroke material="scale" d="M100 82v22M124 82v22" />
      <Hammer x={220} y={82} angle={3} />
      <Arrow from={[246, 62]} to={[296, 66]} />
      <Leader d="M112 108v14M304 100v22" />
      <Label x={36} y={116} text="Tang" />
      <Label x={112} y={132} text="Thickest at the ricasso" color="text" />
      <Label x={312} y={132} anchor="end" text="Thinnest at the point" color="text" />
    </>
  );
}

function CounterBend(): ReactNode {
  return (
    <>
      <Horn x={170} y={92} />
      <HotSteel
        temperaturesC={[ROOM_TEMPERATURE_C, 860, 1010, 1010]}
        d="M44 86L102 74Q210 48 288 116Q216 80 108 98L102 90L46 100Z"
      />
      <Tongs x={62} y={90} angle={-11} scale={0.5} />
      <Hammer x={236} y={78} angle={20} scale={0.9} />
      <Leader d="M104 52L116 68" />
      <Label x={92} y={44} text="Spine" />
      <Leader d="M246 106L256 130" />
      <Label x={268} y={140} text="Future edge" color="text" />
    </>
  );
}

function BevelForging(): ReactNode {
  return (
    <>
      <AnvilEnd x={206} y={96} />
      <Group x={205} y={94} angle={9}>
        <HotSteel temperaturesC={[940, 1060]} d="M0-2V2L-56 10H-84V-10H-56Z" />
      </Group>
      <Hammer x={192} y={85} angle={18} scale={1.15} />
      <Arrow from={[106, 100]} to={[106, 76]} />
      <Label x={96} y={88} anchor="end" text="Lift the spine" />
      <Leader d="M210 94H228" />
      <Label x={232} y={86} anchor="start" text="Edge at the" color="text" />
      <Label x={232} y={102} anchor="start" text="anvil’s side" color="text" />
    </>
  );
}

function ScribedEdge(): ReactNode {
  const edgeLine = 'M98 0H180Q232-2 262-32v1.5Q232 0 180 2H98Z';
  return (
    <>
      <Shape material="iron" opacity={0.4} d="M4 132L24 40H316L296 132Z" />
      <Shape material="steel" d="M26 74H92V92H26Z" />
      <Shape material="steel" d="M32 52H196Q236 52 262 60Q232 90 180 92H98L92 74H26Z" />
      <Shape material="water" d="M98 92H180Q232 90 262 60V80Q232 110 180 112H98Z" />
      <Shape material="steel" d="M92 74L98 92V112L92 92Z" />
      <Group x={0} y={98}>
        <Repeat count={2} stepY={6}>
          <Shape material="lining" d={edgeLine} />
        </Repeat>
      </Group>
      <Shape material="darkIron" d="M252 126V116H270V62H278V116H294V126Z" />
      <Shape material="steel" d="M216 99L234 96H294V102H234Z" />
      <Disc material="brass" x={274} y={99} radius={6} />
      <Leader d="M274 58V30M150 108V138" />
      <Label x={274} y={22} text="Scriber" />
      <Label x={130} y={22} text="Blade on a flat plate" />
      <Label x={150} y={147} text="Two lines in the ink, {1 mm|0.04 in} apart" color="text" />
    </>
  );
}

function GrindSections(): ReactNode {
  return GRINDS.map(({ name, outline }, index) => (
    <Group key={name} x={46 + index * 76} y={16}>
      <Shape material="steel" d={outline} />
      <Label x={0} y={126} text={name} color="text" />
    </Group>
  ));
}
