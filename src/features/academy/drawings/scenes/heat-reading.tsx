import type { ReactNode } from 'react';
import { Arrow, Label, Leader } from '../kit/annotations';
import { Forge } from '../kit/equipment';
import { Group } from '../kit/group';
import { Hammer, Magnet } from '../kit/hand-tools';
import { Clip, Disc, HotSteel, ROOM_TEMPERATURE_C, Shape, Stroke } from '../kit/materials';
import { Blade, BLADE_OUTLINE } from '../kit/workpieces';

export const HEAT_READING_SCENES = [
  ShadedForge,
  ColourBar,
  MagnetCheck,
  Decalescence,
  DentComparison,
];

const NAMED_HEATS = [
  { x: 112, name: 'Dark red', temperatureC: 705 },
  { x: 168, name: 'Cherry', temperatureC: 815 },
  { x: 224, name: 'Orange', temperatureC: 980 },
  { x: 280, name: 'Yellow', temperatureC: 1095 },
];

function ShadedForge(): ReactNode {
  return (
    <>
      <Disc material="flame" x={26} y={26} radius={10} />
      <Stroke
        material="flame"
        width={2}
        d="M26 6v5m0 30v5M6 26h5m30 0h5M12 12l3 3m22 22l3 3M12 40l3-3m22-22l3-3"
      />
      <Shape material="wood" d="M44 62L124 4H314V11H126L48 68Z" />
      <Forge x={172} y={102} scale={0.92} />
      <HotSteel
        temperaturesC={[ROOM_TEMPERATURE_C, ROOM_TEMPERATURE_C, 650, 880, 1040]}
        d="M36 115H256v10H36Z"
      />
      <Label x={118} y={76} text="Steady shade" />
    </>
  );
}

function ColourBar(): ReactNode {
  return (
    <>
      <HotSteel
        temperaturesC={[
          ROOM_TEMPERATURE_C,
          ROOM_TEMPERATURE_C,
          ...NAMED_HEATS.map((heat) => heat.temperatureC),
        ]}
        d="M8 66H290v28H8Z"
      />
      {NAMED_HEATS.map(({ x, name, temperatureC }) => (
        <Group key={name} x={x} y={80}>
          <Label x={0} y={-36} text={name} color="text" />
          <Leader d="M0-27v9M0 18v9" />
          <Label x={0} y={37} text={`{${temperatureC}C}`} />
        </Group>
      ))}
      <Label x={42} y={44} text="Black" color="text" />
      <Leader d="M42 53v9M42 98v9" />
      <Label x={42} y={117} text="Still burns" color="danger" />
    </>
  );
}

function MagnetCheck(): ReactNode {
  return (
    <>
      <HotSteel temperaturesC={[ROOM_TEMPERATURE_C, 640, 770, 850, 980]} d="M10 88H310v20H10Z" />
      <Magnet x={88} y={88} />
      <Label x={46} y={66} text="Pulls" color="text" />
      <Magnet x={222} y={72} angle={-14} />
      <Label x={268} y={56} text="Lets go" color="text" />
      <Leader d="M160 78V124" />
      <Label x={160} y={135} text="About {770C}: still too cold to quench" />
    </>
  );
}

function Decalescence(): ReactNode {
  return (
    <>
      <Blade x={90} y={14} temperaturesC={[850]}>
        <Clip d={BLADE_OUTLINE}>
          <Shape material="scale" opacity={0.6} d="M-84-4H102Q96 20 62 19T20 24T-84 30Z" />
        </Clip>
      </Blade>
      <Blade x={90} y={64} temperaturesC={[850]}>
        <Clip d={BLADE_OUTLINE}>
          <Shape material="scale" opacity={0.6} d="M-50-4H56Q48 9 24 8T-6 14T-50-4Z" />
        </Clip>
      </Blade>
      <Blade x={90} y={114} temperaturesC={[850]} />
      <Label x={224} y={28} anchor="start" text="Changing" />
      <Label x={224} y={78} anchor="start" text="Nearly there" />
      <Label x={224} y={128} anchor="start" text="Shadows gone" color="success" />
    </>
  );
}

function DentComparison(): ReactNode {
  return (
    <>
      <Shape material="iron" d="M6 118H314v14H6Z" />
      <HotSteel
        temperaturesC={[1130]}
        d="M18 88H38Q42 84 45 90L49 102H71L75 90Q78 84 82 88H102V118H18Z"
      />
      <HotSteel temperaturesC={[990]} d="M118 88H145L149 95H171L175 88H202V118H118Z" />
      <HotSteel temperaturesC={[710]} d="M218 88H247L249 90H271L273 88H302V118H218Z" />
      <Hammer x={60} y={68} isMirrored />
      <Arrow from={[160, 58]} to={[160, 82]} />
      <Arrow from={[260, 58]} to={[260, 82]} />
      <Label x={60} y={146} text="Yellow" />
      <Label x={160} y={146} text="Orange" />
      <Label x={260} y={146} text="Dark red" />
    </>
  );
}
