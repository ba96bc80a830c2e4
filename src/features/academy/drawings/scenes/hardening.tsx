import type { ReactNode } from 'react';
import { Arrow, Label, Leader } from '../kit/annotations';
import { Forge, Tank } from '../kit/equipment';
import { Group, Repeat } from '../kit/group';
import { HandFile, Tongs } from '../kit/hand-tools';
import { Disc, ROOM_TEMPERATURE_C, Shape, Stroke } from '../kit/materials';
import { Blade } from '../kit/workpieces';

export const HARDENING_SCENES = [
  PreparedBlade,
  QuenchLayout,
  MuffleHeat,
  BladeQuench,
  EdgeFileTest,
  OvenTemper,
];

function PreparedBlade(): ReactNode {
  return (
    <>
      <Blade x={102} y={60} scale={1.15} />
      <Leader d="M30 66L50 40L77 66" />
      <Label x={54} y={30} text="Holes drilled" />
      <Leader d="M100 90L86 116" />
      <Label x={80} y={126} text="Corners rounded" />
      <Shape material="steel" d="M268 44H286V66L280 108H274L268 66Z" />
      <Label x={277} y={30} text="End view" />
      <Leader d="M274 111v6M280 111v6" />
      <Label x={277} y={126} text="{1 mm|0.04 in} edge" color="text" />
    </>
  );
}

function QuenchLayout(): ReactNode {
  return (
    <>
      <Forge x={92} y={62} scale={0.58} isMirrored />
      <Stroke material="iron" width={4} d="M8 97H98M16 97V136M90 97V136" />
      <Arrow from={[102, 58]} via={[156, 22]} to={[166, 58]} />
      <Label x={146} y={24} text="One step" color="text" />
      <Tank x={168} y={68} width={40} height={68} liquid="oil" />
      <Group x={214} y={113} angle={72}>
        <Shape material="iron" d="M-25 0h50v5h-50Z" />
        <Stroke material="iron" width={2.5} d="M-8 0v-7h16v7" />
      </Group>
      <Shape material="redPaint" d="M264 137V90Q264 78 277 78T290 90V137Z" />
      <Shape material="lining" d="M264 100h26v18h-26Z" />
      <Stroke material="iron" width={3.5} d="M277 77V68L292 62M277 70H292M275 72Q254 72 256 108" />
      <Label x={52} y={150} text="Forge" />
      <Label x={168} y={150} text="Oil" />
      <Label x={216} y={150} text="Lid" />
      <Label x={277} y={150} text="Extinguisher" />
    </>
  );
}

function MuffleHeat(): ReactNode {
  return (
    <>
      <Forge x={150} y={90} scale={1.12} />
      <Shape material="scale" d="M136 72H278V116H136Z" />
      <Stroke material="iron" width={4} d="M136 72H278V116H136" />
      <Blade x={172} y={84} scale={0.78} temperaturesC={[600, 800, 840, 840, 840]} />
      <Tongs x={124} y={93} scale={0.95} />
      <Leader d="M112 46L138 69" />
      <Label x={108} y={42} anchor="end" text="Pipe, open here" />
      <Label x={72} y={128} text="Even cherry, {815C}" color="text" />
    </>
  );
}

function BladeQuench(): ReactNode {
  return (
    <>
      <Tank x={160} y={50} width={72} height={106} liquid="oil">
        <Blade
          x={6}
          y={49}
          angle={90}
          scale={0.42}
          temperaturesC={[ROOM_TEMPERATURE_C, 780, 830, 830, 830]}
        />
        <Tongs x={0} y={22} angle={90} scale={0.57} />
      </Tank>
      <Arrow from={[216, 88]} to={[216, 62]} />
      <Arrow from={[216, 98]} to={[216, 124]} />
      <Label x={228} y={85} anchor="start" text="Up and down," color="text" />
      <Label x={228} y={101} anchor="start" text="never sideways" color="text" />
      <Label x={108} y={85} anchor="end" text="All the glow" />
      <Label x={108} y={101} anchor="end" text="under the oil" />
    </>
  );
}

function EdgeFileTest(): ReactNode {
  return (
    <>
      <Blade x={190} y={118} angle={180} scale={1.35} material="iron" />
      <HandFile x={126} y={77} angle={-14} isMirrored />
      <Arrow from={[150, 36]} to={[96, 49]} />
      <Label x={60} y={40} text="Skates" color="success" />
      <Leader d="M50 96V132M112 86V132M172 86V132" />
      <Label x={50} y={142} text="Tip" />
      <Label x={112} y={142} text="Middle" />
      <Label x={172} y={142} text="Heel" />
    </>
  );
}

function OvenTemper(): ReactNode {
  return (
    <>
      <Shape material="steel" d="M12 8H212V152H12Z" />
      <Repeat count={4} stepX={48}>
        <Disc material="iron" x={40} y={22} radius={6} />
      </Repeat>
      <Stroke material="darkIron" width={4} d="M40 40H184" />
      <Shape material="darkIron" d="M24 50H200V142H24Z" />
      <Stroke material="iron" width={2.5} d="M24 102H200M44 116v4H180v-4" />
      <Stroke material="flame" width={2.5} d={`M42 134${'q5-6 10 0t10 0'.repeat(7)}`} />
      <Blade x={80} y={83} scale={0.58} material="paleWood" />
      <Shape material="steel" d="M166 101l8-12l8 12Z" />
      <Disc material="lining" x={174} y={80} radius={14} />
      <Stroke material="redPaint" width={2} d="M174 80l7-8" />
      <Leader d="M190 80H222" />
      <Label x={226} y={80} anchor="start" text="Reads {205C}" color="text" />
      <Label x={226} y={24} anchor="start" text="2 hours, twice" color="text" />
      <Leader d="M184 120H222" />
      <Label x={226} y={120} anchor="start" text="Tray as a shield" />
    </>
  );
}
