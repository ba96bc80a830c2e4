import type { ReactNode } from 'react';
import { Arrow, Label, Leader } from '../kit/annotations';
import { Anvil, Tank } from '../kit/equipment';
import { Group, type Placement, Repeat } from '../kit/group';
import { Hammer } from '../kit/hand-tools';
import { Clip, HotSteel, ROOM_TEMPERATURE_C, Shape, Stroke } from '../kit/materials';
import { Blade, BLADE_OUTLINE } from '../kit/workpieces';

export const DAMASCUS_SCENES = [
  StackedBillet,
  FluxedBillet,
  FirstWeld,
  Restack,
  LadderGrooves,
  EtchedBlade,
];

const GROOVED_BAR_OUTLINE = `M0 0${'h22a10 11 0 0 0 20 0h18'.repeat(5)}V36h-8${'h-40a10 11 0 0 0-20 0'.repeat(4)}H0Z`;

function StackedBillet(): ReactNode {
  return (
    <>
      <Shape material="iron" d="M8 76H110v10H8Z" />
      <Layers x={110} y={50} width={140} height={60} />
      <Stroke material="iron" width={3} d="M136 48V112M224 48V112M132 40l4 8l4-8M220 40l4 8l4-8" />
      <Leader d="M252 56H266M252 92H266" />
      <Label x={270} y={56} anchor="start" text="1084" color="text" />
      <Label x={270} y={92} anchor="start" text="15N20" color="text" />
      <Label x={52} y={100} text="Handle" />
      <Label x={180} y={130} text="Bright faces, no gaps" />
    </>
  );
}

function FluxedBillet(): ReactNode {
  return (
    <>
      <HotBillet x={150} y={138} scale={1.25} temperatureC={840} />
      <Group x={166} y={34} angle={-14}>
        <Shape material="lining" d="M-16 0Q0-16 18 0Z" />
        <Shape material="steel" d="M-20 0H120v4H20Q0 20-20 0Z" />
      </Group>
      <Repeat count={5} stepX={-1} stepY={9}>
        <Stroke material="lining" width={2.5} d="M141 46h.1M148 49h.1M144 53h.1" />
      </Repeat>
      <Shape material="lining" d="M112 93Q142 80 176 93Z" />
      <Label x={120} y={54} anchor="end" text="Borax" color="text" />
      <Label x={222} y={116} anchor="start" text="Seams look wet" />
    </>
  );
}

function FirstWeld(): ReactNode {
  return (
    <>
      <Anvil x={160} y={98} />
      <HotBillet x={166} y={98} scale={0.9} temperatureC={1210} />
      <Hammer x={166} y={62} />
      <Stroke
        material="flame"
        width={2}
        d="M216 74l18-8m8-4l6-3M218 82h22m8 0h8M216 90l20 3M116 72l-18-8m-8-4l-6-3M114 92l-20 2"
      />
      <Label x={272} y={44} text="Flux sprays out" />
    </>
  );
}

function Restack(): ReactNode {
  return (
    <>
      <Repeat count={3} stepX={102}>
        <Layers x={10} y={26} width={96} height={20} />
      </Repeat>
      <Label x={160} y={12} text="5 layers, cut in three" />
      <Arrow from={[56, 56]} via={[58, 104]} to={[100, 106]} />
      <Arrow from={[160, 52]} to={[160, 70]} />
      <Arrow from={[264, 56]} via={[262, 104]} to={[220, 106]} />
      <Repeat count={3} stepY={21}>
        <Layers x={112} y={76} width={96} height={20} />
      </Repeat>
      <Label x={160} y={150} text="15 layers" color="text" />
    </>
  );
}

function LadderGrooves(): ReactNode {
  const flatOutline = 'M10 108H310v26H10Z';
  return (
    <>
      <Label x={160} y={12} text="Staggered grooves" />
      <Group x={10} y={26}>
        <Clip d={GROOVED_BAR_OUTLINE}>
          <Shape material="steel" d={GROOVED_BAR_OUTLINE} />
          <Repeat count={4} stepY={8}>
            <Shape material="darkIron" d="M0 4H300v4H0Z" />
          </Repeat>
        </Clip>
        <Stroke material="iron" d={GROOVED_BAR_OUTLINE} />
      </Group>
      <Arrow from={[160, 72]} to={[160, 98]} />
      <Shape material="darkIron" d={flatOutline} />
      <Clip d={flatOutline}>
        <Repeat count={5} stepY={8}>
          <Shape
            material="steel"
            d={`M-33 104${'q15-12 30 0t30 0'.repeat(6)}v3.5${'q-15 12-30 0t-30 0'.repeat(6)}Z`}
          />
        </Repeat>
      </Clip>
      <Label x={160} y={148} text="Forged flat, the layers rise in waves" color="text" />
    </>
  );
}

function EtchedBlade(): ReactNode {
  return (
    <>
      <Blade x={104} y={60} scale={1.2} material="darkIron">
        <Clip d={BLADE_OUTLINE}>
          <Repeat count={8} stepX={16}>
            <Shape
              material="steel"
              d="M0-2q5 9 1 17t1 17h2.5q-5-9-1-17t-1-17ZM5-2q5 9 1 17t1 17h2q-4-9 0-17t-1-17Z"
            />
            <Stroke
              material="iron"
              width={0.7}
              d="M12 2q4 5 0 11q-2-5 0-11M12 18q3 5 1 10q-4-5-1-10"
            />
          </Repeat>
        </Clip>
      </Blade>
      <Label x={150} y={120} text="1084 dark, 15N20 bright" color="text" />
      <Tank x={284} y={22} width={34} height={112} liquid="oil" />
      <Label x={284} y={148} text="Etchant" />
      <Arrow from={[272, 12]} via={[226, 2]} to={[208, 48]} />
    </>
  );
}

/** Five layers, dark outside. The origin is the top left corner. */
function Layers({
  width,
  height,
  ...placement
}: Placement & { width: number; height: number }): ReactNode {
  const layerHeight = height / 5;
  return (
    <Group {...placement}>
      <Shape material="darkIron" d={`M0 0H${width}V${height}H0Z`} />
      <Repeat count={2} stepY={2 * layerHeight}>
        <Shape material="steel" d={`M0 ${layerHeight}H${width}v${layerHeight}H0Z`} />
      </Repeat>
    </Group>
  );
}

/** The origin is the middle of the underside. */
function HotBillet({
  temperatureC,
  ...placement
}: Placement & { temperatureC: number }): ReactNode {
  return (
    <Group {...placement}>
      <HotSteel temperaturesC={[ROOM_TEMPERATURE_C, 650, temperatureC]} d="M-114-21H-50v6H-114Z" />
      <Repeat count={5} stepY={-7}>
        <HotSteel temperaturesC={[temperatureC]} d="M-50 0H50v-7H-50Z" />
      </Repeat>
    </Group>
  );
}
