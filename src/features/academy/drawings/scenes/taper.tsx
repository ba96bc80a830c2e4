import type { ReactNode } from 'react';
import { Arrow, Label, Leader } from '../kit/annotations';
import { Anvil, AnvilEnd, Horn } from '../kit/equipment';
import { Group } from '../kit/group';
import { Hammer } from '../kit/hand-tools';
import { HotSteel, ROOM_TEMPERATURE_C, Stroke } from '../kit/materials';

export const TAPER_SCENES = [BluntPoint, HornDrawing, SquareTaper, OctagonalTaper, RoundTaper];

const FORGING_HEAT_C = [ROOM_TEMPERATURE_C, 800, 1020, 1130];
const TAPER_OUTLINE = 'M8 60H90L232 77V83L90 100H8Z';

function BluntPoint(): ReactNode {
  return (
    <>
      <AnvilEnd x={226} y={96} />
      <Group x={226} y={94} angle={13}>
        <HotSteel temperaturesC={FORGING_HEAT_C} d="M-210-9H-34L0-1V1L-34 9H-210Z" />
      </Group>
      <Hammer x={215} y={85} angle={26} />
      <Arrow from={[268, 40]} to={[253, 70]} />
      <Leader d="M230 100L252 112" />
      <Label x={256} y={116} anchor="start" text="Far edge" />
      <Arrow from={[44, 98]} to={[44, 72]} />
      <Label x={44} y={112} text="Raise the bar" />
    </>
  );
}

function HornDrawing(): ReactNode {
  return (
    <>
      <Horn x={180} y={92} />
      <HotSteel
        temperaturesC={FORGING_HEAT_C}
        d="M10 74H150L168 78H258L290 86L258 95q-11-6-22 0q-11-6-22 0q-11-6-22 0q-12-6-24 0H10Z"
      />
      <Hammer x={180} y={74} />
      <Arrow from={[240, 58]} to={[296, 58]} />
      <Label x={266} y={42} text="Grows longer" />
      <Leader d="M118 122H162" />
      <Label x={114} y={122} anchor="end" text="Horn, end on" />
    </>
  );
}

function SquareTaper(): ReactNode {
  return (
    <>
      <Anvil x={150} y={100} scale={0.9} />
      <Group x={90} y={100} angle={6.8}>
        <Group x={-90} y={-100}>
          <HotSteel temperaturesC={FORGING_HEAT_C} d={TAPER_OUTLINE} />
        </Group>
      </Group>
      <Hammer x={180} y={77} angle={13} />
      <EndView temperatureC={1060} d="M-19-19h38v38h-38Z" />
    </>
  );
}

function OctagonalTaper(): ReactNode {
  return (
    <>
      <HotSteel temperaturesC={FORGING_HEAT_C} d={TAPER_OUTLINE} />
      <Stroke material="scale" d="M84 60L108 72L232 79M84 100L108 88L232 81" />
      <Hammer x={160} y={64} angle={7} />
      <EndView temperatureC={1020} d="M-8-19H8L19-8V8L8 19H-8L-19 8V-8Z" />
      <Arrow from={[310, 50]} to={[298, 62]} />
      <Arrow from={[250, 50]} to={[262, 62]} />
      <Leader d="M150 90V116" />
      <Label x={150} y={126} text="Eight equal flats" />
    </>
  );
}

function RoundTaper(): ReactNode {
  return (
    <>
      <HotSteel temperaturesC={[ROOM_TEMPERATURE_C, 720, 850, 900]} d={TAPER_OUTLINE} />
      <Stroke material="flame" width={3} d="M100 70L208 78" />
      <Hammer x={176} y={58} angle={7} scale={0.8} />
      <Arrow from={[52, 112]} via={[84, 80]} to={[52, 48]} />
      <Label x={60} y={126} text="Keep it rolling" />
      <EndView temperatureC={880} d="M-19 0a19 19 0 1 0 38 0a19 19 0 1 0-38 0Z" />
    </>
  );
}

function EndView({ d, temperatureC }: { d: string; temperatureC: number }): ReactNode {
  return (
    <Group x={280} y={80}>
      <HotSteel d={d} temperaturesC={[temperatureC]} />
      <Label x={0} y={36} text="End view" />
    </Group>
  );
}
