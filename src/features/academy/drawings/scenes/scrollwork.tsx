import type { ReactNode } from 'react';
import { Arrow, Label, Leader } from '../kit/annotations';
import { Anvil, AnvilEnd, Vice } from '../kit/equipment';
import { Group, Repeat } from '../kit/group';
import { Hammer } from '../kit/hand-tools';
import { Disc, HotSteel, ROOM_TEMPERATURE_C, Shape, Stroke } from '../kit/materials';
import { createScrollOutline } from '../kit/scroll-outline';

export const SCROLLWORK_SCENES = [
  ScrollTip,
  RolledScroll,
  BendingFork,
  TwistedBar,
  HeadedTenon,
  CollaredScrolls,
];

const SCROLLING_HEAT_C = [ROOM_TEMPERATURE_C, 700, 980, 1060];

function ScrollTip(): ReactNode {
  const outline = createScrollOutline({
    tailLength: 186,
    radius: 18,
    turnCount: 0.36,
    thickness: 9,
  });
  return (
    <>
      <AnvilEnd x={200} y={94} />
      <Group x={198} y={89} angle={180} isMirrored>
        <HotSteel temperaturesC={SCROLLING_HEAT_C} d={outline} />
      </Group>
      <Hammer x={215} y={87} angle={38} scale={0.9} />
      <Arrow from={[266, 70]} via={[264, 100]} to={[236, 112]} />
      <Arrow from={[30, 70]} to={[76, 70]} />
      <Label x={54} y={54} text="Feed forward" />
    </>
  );
}

function RolledScroll(): ReactNode {
  const outline = createScrollOutline({
    tailLength: 170,
    radius: 30,
    turnCount: 1.15,
    thickness: 9,
  });
  return (
    <>
      <Anvil x={170} y={96} />
      <Group x={180} y={91}>
        <HotSteel temperaturesC={SCROLLING_HEAT_C} d={outline} />
      </Group>
      <Hammer x={206} y={56} angle={42} scale={0.56} />
      <Arrow from={[272, 44]} to={[240, 70]} />
      <Label x={76} y={62} text="Roll it towards you" />
    </>
  );
}

function BendingFork(): ReactNode {
  const outline = createScrollOutline({ tailLength: 170, radius: 72, turnCount: 2, thickness: 10 });
  return (
    <>
      <Shape material="darkIron" d="M168 100L180 94L204 134L192 141Z" />
      <Group x={182} y={118}>
        <HotSteel temperaturesC={SCROLLING_HEAT_C} d={outline} />
      </Group>
      <Disc material="steel" x={177} y={104} radius={8} />
      <Disc material="steel" x={195} y={131} radius={8} />
      <Arrow from={[40, 104]} via={[42, 78]} to={[58, 58]} />
      <Label x={62} y={44} text="Small pulls" />
      <Leader d="M206 136L222 142" />
      <Label x={226} y={144} anchor="start" text="Fork, from above" />
    </>
  );
}

function TwistedBar(): ReactNode {
  return (
    <>
      <Vice x={150} y={106} gap={20} scale={0.75} />
      <Group x={150} y={6} angle={90}>
        <HotSteel temperaturesC={[650, 990, 990, 990, 650]} d="M0-7H122V7H0Z" />
      </Group>
      <Repeat count={6} stepY={10}>
        <HotSteel
          temperaturesC={[900, 1060, 980]}
          d="M143 52Q138 47 143 42L157 34Q162 39 157 44Z"
        />
      </Repeat>
      <Stroke material="iron" width={6} d="M70 24H230" />
      <Shape material="iron" d="M134 16h32v16h-32Z" />
      <Arrow from={[70, 38]} via={[84, 56]} to={[116, 54]} />
      <Arrow from={[236, 14]} via={[216, 2]} to={[186, 8]} />
      <Label x={248} y={42} text="Two-handled wrench" />
      <Leader d="M166 76H196" />
      <Label x={200} y={76} anchor="start" text="Even orange" color="text" />
    </>
  );
}

function HeadedTenon(): ReactNode {
  return (
    <>
      <Repeat count={2} stepX={170}>
        <Shape material="steel" d="M20 80H130v18H20Z" />
      </Repeat>
      <Group x={75} y={152} angle={-90}>
        <HotSteel
          temperaturesC={[ROOM_TEMPERATURE_C, 850, 1120]}
          d="M0-18H54V-10L56-8H96V8H56L54 10V18H0Z"
        />
      </Group>
      <Leader d="M88 56h8V78h-8" />
      <Label x={75} y={42} text="1½ diameters" color="text" />
      <Arrow from={[146, 116]} to={[176, 116]} />
      <Group x={245} y={152} angle={-90}>
        <HotSteel
          temperaturesC={[ROOM_TEMPERATURE_C, 760, 980]}
          d="M0-18H54V-10L56-9H72V-17C88-12 88 12 72 17V9H56L54 10V18H0Z"
        />
      </Group>
      <Hammer x={245} y={62} scale={0.9} />
    </>
  );
}

function CollaredScrolls(): ReactNode {
  const outline = createScrollOutline({ tailLength: 92, radius: 52, turnCount: 1.8, thickness: 9 });
  return (
    <>
      <Group x={97} y={60} angle={-90}>
        <Shape material="iron" d={outline} />
      </Group>
      <Group x={107} y={60} angle={90} isMirrored>
        <Shape material="iron" d={outline} />
      </Group>
      <HotSteel temperaturesC={[930, 1040, 930]} d="M87 70h30v16h-30Z" />
      <Repeat count={2} stepY={74}>
        <Shape material="iron" d="M244 28h16v18h-16ZM260 28h16v18h-16Z" />
      </Repeat>
      <HotSteel temperaturesC={[1040]} d="M236 8h6L244 46H276L278 8h6L282 52H238Z" />
      <Label x={260} y={66} text="Open" />
      <HotSteel temperaturesC={[940]} d="M238 96H259V102H244V120H276V102H261V96H282V126H238Z" />
      <Label x={260} y={140} text="Closed" />
    </>
  );
}
