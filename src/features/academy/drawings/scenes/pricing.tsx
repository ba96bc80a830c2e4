import type { ReactNode } from 'react';
import { Arrow, Label, Leader } from '../kit/annotations';
import { Group, type GroupProps, type Placement, Repeat } from '../kit/group';
import { Hacksaw } from '../kit/hand-tools';
import { Disc, HotSteel, ROOM_TEMPERATURE_C, Shape, Stroke } from '../kit/materials';

export const PRICING_SCENES = [CutList, TimedStages, WeighedCylinder, PriceBreakdown];

const HOOK_STAGES = [
  { name: 'Taper', minutes: 70 },
  { name: 'Bend', minutes: 40 },
  { name: 'Twist', minutes: 30 },
  { name: 'Finish', minutes: 40 },
];

function CutList(): ReactNode {
  return (
    <>
      <Repeat count={12} stepX={24}>
        <Shape material="steel" d="M8 92h21v12H8Z" />
      </Repeat>
      <Shape material="redPaint" d="M296 92h14v12h-14Z" />
      <Hacksaw x={170} y={70} angle={8} />
      <Leader d="M8 110v6H293v-6M303 88V74" />
      <Label x={150} y={130} text="12 blanks" color="text" />
      <Label x={314} y={64} anchor="end" text="Offcut" />
    </>
  );
}

function TimedStages(): ReactNode {
  return (
    <>
      <Group x={44} y={10} angle={90}>
        <HotSteel temperaturesC={[ROOM_TEMPERATURE_C, 850, 1090]} d="M0-4H56L102 0L56 4H0Z" />
      </Group>
      <Hook x={108} y={18} />
      <Hook x={184} y={18}>
        <HookTwist />
      </Hook>
      <FinishedHook x={260} y={18} />
      {HOOK_STAGES.map(({ name, minutes }, index) => (
        <Group key={name} x={44 + index * 76} y={128}>
          <Label x={0} y={0} text={name} />
          <Label x={0} y={16} text={`${minutes} min`} color="text" />
        </Group>
      ))}
    </>
  );
}

function WeighedCylinder(): ReactNode {
  return (
    <>
      <Repeat count={2} stepX={160}>
        <Stroke material="iron" width={3} d="M64 30V12H96V30" />
        <Shape material="brass" d="M76 18h8v12h-8Z" />
        <Shape
          material="steel"
          d="M48 52Q48 28 80 28T112 52V100Q112 110 100 112v6H60v-6Q48 110 48 100Z"
        />
        <Shape material="iron" d="M34 118h92v16H34Z" />
        <Disc material="lining" x={80} y={126} radius={6} />
        <Stroke material="redPaint" width={1.5} d="M80 127l3-4" />
      </Repeat>
      <Shape material="water" d="M54 56h52v46H54ZM214 68h52v34h-52Z" />
      <Arrow from={[136, 76]} to={[184, 76]} />
      <Label x={160} y={58} text="{2 kg|4 lb} burnt" color="text" />
      <Label x={80} y={148} text="Before: {24 kg|53 lb}" />
      <Label x={240} y={148} text="After: {22 kg|49 lb}" />
    </>
  );
}

function PriceBreakdown(): ReactNode {
  return (
    <>
      <FinishedHook x={36} y={24} scale={1.3} />
      <Stroke material="paleWood" width={1.5} d="M36 24Q66 20 84 50" />
      <Stroke material="paleWood" width={2} d="M84 46L102 60V92H66V60Z" />
      <Label x={84} y={74} text="15" color="text" />
      <Shape material="brass" d="M160 12h44v27h-44Z" />
      <Shape material="steel" d="M160 39h44v18h-44Z" />
      <Shape material="iron" d="M160 57h44v90h-44Z" />
      <Label x={212} y={25} anchor="start" text="Profit 36" color="text" />
      <Label x={212} y={48} anchor="start" text="Supplies 24" />
      <Label x={212} y={102} anchor="start" text="Labour 120" />
    </>
  );
}

/** The origin is the top of the shank. */
function Hook({ children, ...placement }: GroupProps): ReactNode {
  return (
    <Group {...placement}>
      <Shape
        material="iron"
        d="M-4 0H4V68C4 88 30 88 30 68Q30 56 38 57Q44 60 39 65Q40 59 36 61Q34 62 34 68C34 97-4 97-4 68Z"
      />
      {children}
    </Group>
  );
}

function HookTwist(): ReactNode {
  return (
    <Repeat count={5} stepY={7}>
      <Shape material="iron" d="M-4 32Q-7 28-4 25L4 20Q7 24 4 27Z" />
    </Repeat>
  );
}

function FinishedHook(placement: Placement): ReactNode {
  return (
    <Hook {...placement}>
      <HookTwist />
      <Disc material="iron" x={0} y={1} radius={10} />
      <Disc material="brass" x={0} y={1} radius={3} />
    </Hook>
  );
}
