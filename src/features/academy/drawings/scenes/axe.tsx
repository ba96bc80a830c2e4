import type { ReactNode } from 'react';
import { Arrow, Label, Leader } from '../kit/annotations';
import { Anvil, Tank } from '../kit/equipment';
import { Group } from '../kit/group';
import { Hammer, Tongs } from '../kit/hand-tools';
import { HotSteel, ROOM_TEMPERATURE_C, Shape, Stroke } from '../kit/materials';

export const AXE_SCENES = [SlitEye, DriftedEye, SpreadBit, BitQuench, WedgedHaft];

/** Side view with the bit to the right. The origin is the centre of the eye. */
const HEAD_OUTLINE = 'M-44-22H24Q64-22 98-34Q114 8 92 52Q62 22 26 22Q0 34-22 22H-44Z';

function SlitEye(): ReactNode {
  return (
    <>
      <Anvil x={160} y={112} scale={0.75} />
      <HotSteel temperaturesC={[1060, 1130, 1060]} d="M118 74H214v38H118Z" />
      <Shape material="scale" d="M138 112L141 98H163L166 112Z" />
      <Shape material="steel" d="M144 38H160L165 68V86Q152 94 139 86V68Z" />
      <Hammer x={152} y={35} scale={0.6} />
      <Leader d="M168 58H222" />
      <Label x={226} y={58} anchor="start" text="Slitting chisel" />
      <Leader d="M138 104L104 92" />
      <Label x={100} y={88} anchor="end" text="First slit" color="text" />
    </>
  );
}

function DriftedEye(): ReactNode {
  return (
    <>
      <Shape material="iron" d="M18 108H62v40H18ZM102 108H166v40H102Z" />
      <Shape material="steel" d="M68 26H96L99 46L90 142H74L65 46Z" />
      <HotSteel
        temperaturesC={[1020, 1110, 1000]}
        d="M36 68H60Q82 62 104 68H160V108H104Q82 114 60 108H36Z"
      />
      <Stroke material="scale" opacity={0.5} d="M67 68L71 108M97 68L93 108" />
      <Arrow from={[82, 4]} to={[82, 21]} />
      <Label x={106} y={40} anchor="start" text="Drift" />
      <HotSteel
        temperaturesC={[1020, 1110, 1000]}
        d="M192 74H208Q236 60 266 74H312V102H266Q236 116 208 102H192Z"
      />
      <Shape material="scale" d="M216 88C216 74 244 78 260 88C244 98 216 102 216 88Z" />
      <Label x={250} y={48} text="From above" />
      <Label x={250} y={128} text="Equal cheeks" color="text" />
    </>
  );
}

function SpreadBit(): ReactNode {
  return (
    <>
      <Group x={130} y={78} scale={1.1}>
        <HotSteel temperaturesC={[650, 860, 1060, 1120]} d={HEAD_OUTLINE} />
        <Stroke
          material="scale"
          width={4}
          opacity={0.35}
          d="M56-14L90-21M50-5L95-7M48 3L96 7M50 10L94 21M58 19L88 35"
        />
      </Group>
      <Tongs x={102} y={78} scale={0.8} />
      <Arrow from={[262, 70]} to={[262, 38]} />
      <Arrow from={[262, 98]} to={[258, 130]} />
      <Label x={258} y={84} anchor="start" text="Spreads" color="text" />
      <Leader d="M196 58L180 32" />
      <Label x={150} y={22} text="Peen marks in line with the head" />
    </>
  );
}

function BitQuench(): ReactNode {
  return (
    <>
      <Tank x={150} y={78} width={130} height={78} liquid="oil">
        <Group x={4} y={-32} angle={90} scale={0.42}>
          <HotSteel
            temperaturesC={[ROOM_TEMPERATURE_C, ROOM_TEMPERATURE_C, ROOM_TEMPERATURE_C, 830, 830]}
            d={HEAD_OUTLINE}
          />
        </Group>
      </Tank>
      <Tongs x={156} y={36} angle={10} scale={0.9} />
      <Arrow from={[152, 102]} to={[152, 140]} />
      <Leader d="M168 44H222M170 78L222 66" />
      <Label x={226} y={44} anchor="start" text="Eye stays dark" />
      <Label x={226} y={64} anchor="start" text="Bit at {830C}" color="text" />
      <Label x={226} y={124} anchor="start" text="Right under" />
    </>
  );
}

function WedgedHaft(): ReactNode {
  return (
    <>
      <Shape
        material="paleWood"
        d="M48 10H68V52Q70 80 62 108Q58 132 66 150L44 156Q40 130 46 104Q52 78 48 52Z"
      />
      <Stroke material="paleWood" d="M57 50Q61 80 54 106T53 148" />
      <Group x={58} y={28} scale={0.58}>
        <Shape material="iron" d={HEAD_OUTLINE} />
        <Shape material="steel" d="M98-34Q114 8 92 52L80 41Q96 8 85-30Z" />
      </Group>
      <Shape material="iron" d="M176 38H252V114H176Z" />
      <Shape
        material="paleWood"
        d="M190 30H238L230 82L234 114L238 126V154H190V126L194 114L198 82Z"
      />
      <Shape material="wood" d="M206 24H222L214 88Z" />
      <Arrow from={[214, 3]} to={[214, 19]} />
      <Leader d="M224 26L260 22M234 82H260" />
      <Label x={264} y={22} anchor="start" text="Wedge" color="text" />
      <Label x={264} y={82} anchor="start" text="Waist" />
      <Label x={182} y={140} anchor="end" text="Eye, cut open" />
    </>
  );
}
