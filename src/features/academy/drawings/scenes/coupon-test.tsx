import type { ReactNode } from 'react';
import { Arrow, Label, Leader } from '../kit/annotations';
import { Tank, Vice } from '../kit/equipment';
import { Group, Repeat } from '../kit/group';
import { Hacksaw, Hammer, HandFile, Tongs } from '../kit/hand-tools';
import { Disc, HotSteel, Shape, Stroke } from '../kit/materials';
import { GrainView, Spark } from '../kit/workpieces';

export const COUPON_TEST_SCENES = [
  SparkTest,
  NotchedCoupon,
  CouponQuench,
  CouponFileTest,
  BreakTest,
];

function SparkTest(): ReactNode {
  return (
    <>
      <Shape material="iron" d="M238 100H274L282 146H296V156H216V146H230Z" />
      <Shape material="iron" d="M256 66L222 24A54 54 0 1 1 240 118Z" />
      <Disc material="lining" x={256} y={66} radius={46} />
      <Disc material="iron" x={256} y={66} radius={14} />
      <Disc material="steel" x={256} y={66} radius={5} />
      <Shape material="steel" d="M50 54H211V66H50Z" />
      <Shape material="iron" d="M184 67H209v5H202L214 116H235v7H208L194 72H184Z" />
      <Spark x={209} y={68} angle={104} length={58} />
      <Spark x={209} y={68} angle={118} length={88} />
      <Spark x={209} y={68} angle={130} length={52} />
      <Spark x={209} y={68} angle={139} length={108} />
      <Spark x={209} y={68} angle={149} length={76} />
      <Spark x={209} y={68} angle={158} length={112} />
      <Arrow from={[12, 60]} to={[40, 60]} />
      <Label x={120} y={40} text="Unknown bar" />
      <Label x={8} y={134} anchor="start" text="Bursts mean carbon" />
    </>
  );
}

function NotchedCoupon(): ReactNode {
  return (
    <>
      <Vice x={104} y={84} gap={8} />
      <Shape material="steel" d="M100 58h8v40h-8Z" />
      <Hacksaw x={108} y={66} />
      <Arrow from={[84, 16]} to={[136, 16]} />
      <Shape material="steel" d="M206 70H254V80H258V70H306V100H206Z" />
      <Label x={256} y={44} text="Notch" />
      <Leader d="M256 53V66" />
      <Label x={256} y={116} text="{3 mm|1/8 in} thick" />
    </>
  );
}

function CouponQuench(): ReactNode {
  return (
    <>
      <Tank x={120} y={62} width={84} height={76} liquid="oil">
        <HotSteel temperaturesC={[840]} d="M-8 18H8V42H2V45H8V68H-8Z" />
        <Tongs x={0} y={26} angle={90} scale={0.7} />
      </Tank>
      <Arrow from={[148, 14]} to={[148, 50]} />
      <Label x={120} y={151} text="Oil first" color="text" />
      <Tank x={246} y={82} width={64} height={56} liquid="water" />
      <Label x={246} y={151} text="Water if it stays soft" />
    </>
  );
}

function CouponFileTest(): ReactNode {
  return (
    <>
      <Shape material="steel" d="M40 88H104L112 96V116H40Z" />
      <HandFile x={106} y={89} angle={30} scale={0.9} />
      <Arrow from={[92, 46]} to={[138, 72]} />
      <Label x={82} y={138} text="Skates: hard" color="success" />
      <Shape material="steel" d="M196 88H226L268 112V116H196Z" />
      <HandFile x={252} y={103} angle={30} scale={0.9} />
      <Repeat count={4} stepX={6} stepY={1}>
        <Stroke material="iron" width={1.5} d="M272 123l1 2m1 4l-1 2" />
      </Repeat>
      <Label x={232} y={138} text="Bites: soft" color="danger" />
    </>
  );
}

function BreakTest(): ReactNode {
  return (
    <>
      <Vice x={112} y={84} gap={8} />
      <Shape material="steel" d="M108 82l3-2l2 2l3-2v32h-8Z" />
      <Group x={118} y={74} angle={32}>
        <Shape material="steel" d="M-4 0l3-2l2 2l3-2v-40h-8Z" />
      </Group>
      <Hammer x={122} y={54} angle={-58} scale={0.52} isMirrored />
      <Arrow from={[58, 20]} to={[88, 34]} />
      <Arrow from={[148, 34]} via={[168, 36]} to={[178, 56]} />
      <GrainView x={256} y={32} grainSize={2} />
      <Label x={256} y={68} text="Fine: good" color="success" />
      <GrainView x={256} y={110} grainSize={7} />
      <Label x={256} y={146} text="Coarse: overheated" color="danger" />
    </>
  );
}
