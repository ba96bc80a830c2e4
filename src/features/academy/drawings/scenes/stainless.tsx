import type { ReactNode } from 'react';
import { Arrow, Label, Leader } from '../kit/annotations';
import { Tank } from '../kit/equipment';
import { Group, Repeat } from '../kit/group';
import { Disc, HotSteel, Shape, Stroke } from '../kit/materials';
import { Blade } from '../kit/workpieces';

export const STAINLESS_SCENES = [FoilPacket, KilnSoak, PlateQuench, ColdTreatment, HardnessTest];

function FoilPacket(): ReactNode {
  return (
    <>
      <Blade x={136} y={62} scale={1.15} material="iron" />
      <Shape material="steel" opacity={0.55} d="M20 40H300V112H20Z" />
      <Shape material="steel" d="M20 40H300v10H20ZM20 40h11v72H20ZM289 40h11v72h-11Z" />
      <Stroke
        material="steel"
        d="M31 45H289M25 40v72M295 40v72M50 104l14-8l10 9M236 104l16-7l14 8"
      />
      <Leader d="M160 38V28" />
      <Label x={160} y={18} text="Three seams, each folded twice" color="text" />
      <Label x={160} y={130} text="Air pressed out" />
    </>
  );
}

function KilnSoak(): ReactNode {
  return (
    <>
      <Shape material="iron" d="M40 14H216V142H204v8H190v-8H66v8H52v-8H40Z" />
      <Shape material="lining" d="M48 22H208V134H48ZM40 18L10 6V152L40 138Z" />
      <Stroke material="lining" d="M48 60H208M48 98H208M100 22V134M156 22V134" />
      <HotSteel temperaturesC={[1040, 1110, 1040]} d="M62 36H194V120H62Z" />
      <Stroke material="redPaint" width={1.5} d={`M68 48${'l4-5l4 5'.repeat(15)}`} />
      <HotSteel temperaturesC={[1000]} d="M74 76H182v32H74Z" />
      <Blade x={119} y={86} scale={0.47} temperaturesC={[1070]} />
      <Shape material="lining" d="M94 96h8v24h-8ZM154 96h8v24h-8Z" />
      <Stroke material="iron" width={3} d="M216 78H236M236 50H310V106H236Z" />
      <Label x={273} y={69} text="{1079C}" color="accent" />
      <Label x={273} y={88} text="10 min" color="text" />
    </>
  );
}

function PlateQuench(): ReactNode {
  const plate = (
    <>
      <Shape material="steel" d="M0 0L30-22H210V0L180 22H0Z" />
      <Stroke material="steel" d="M0 0H180L210-22M180 0V22" />
    </>
  );
  return (
    <>
      <Group x={16} y={122}>
        {plate}
      </Group>
      <HotSteel temperaturesC={[980, 1040, 980]} d="M28 119L50 102H214L192 119Z" />
      <Blade x={112} y={104} scale={0.45} temperaturesC={[1100]} />
      <Group x={16} y={66}>
        {plate}
      </Group>
      <Repeat count={3} stepX={56}>
        <Arrow from={[70, 10]} to={[70, 36]} />
      </Repeat>
      <Label x={236} y={56} anchor="start" text="Aluminium" />
      <Leader d="M208 106L232 96" />
      <Label x={236} y={94} anchor="start" text="Foil packet" color="text" />
    </>
  );
}

function ColdTreatment(): ReactNode {
  return (
    <>
      <Shape material="steel" d="M96 32Q70 40 70 62V156H170V62Q170 40 144 32Z" />
      <Tank x={120} y={26} width={46} height={120} liquid="water">
        <Blade x={6} y={56} angle={90} scale={0.48} material="darkIron" />
        <Stroke material="darkIron" width={1.5} d="M1 25V-16q0-6 6-6t6 6" />
      </Tank>
      <Stroke
        material="water"
        width={2}
        opacity={0.7}
        d="M102 14Q88 0 74 14T50 26M138 14Q152 0 166 14T190 26"
      />
      <Label x={200} y={26} anchor="start" text="Never sealed" color="danger" />
      <Leader d="M136 96H194" />
      <Label x={200} y={88} anchor="start" text="Liquid nitrogen" />
      <Label x={200} y={104} anchor="start" text="{-196C}" color="text" />
    </>
  );
}

function HardnessTest(): ReactNode {
  return (
    <>
      <Shape
        material="iron"
        d="M30 154V30Q30 10 52 10H150V58H78Q68 58 68 70V124Q68 134 78 134H160V154Z"
      />
      <Disc material="lining" x={126} y={34} radius={20} />
      <Stroke
        material="darkIron"
        d="M126 16v4M108 34h4M144 34h-4M113 21l3 3M139 21l-3 3M126 52v-4"
      />
      <Stroke material="redPaint" width={2} d="M126 34l13-7" />
      <Shape material="steel" d="M120 58h12V76L126 88L120 76ZM119 106h14v28h-14Z" />
      <Shape material="darkIron" d="M106 96h40v10h-40ZM100 120h52v6h-52Z" />
      <Shape material="steel" d="M78 89H200L286 92L200 96H78Z" />
      <Leader d="M150 34H186" />
      <Label x={192} y={34} anchor="start" text="63 HRC" color="text" />
      <Leader d="M150 98L186 118" />
      <Label x={192} y={120} anchor="start" text="Clean, parallel faces" />
    </>
  );
}
