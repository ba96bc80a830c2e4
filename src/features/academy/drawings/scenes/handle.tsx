import type { ReactNode } from 'react';
import { Arrow, Label, Leader } from '../kit/annotations';
import { Repeat } from '../kit/group';
import { Clamp, Drill, HandFile } from '../kit/hand-tools';
import { Clip, Disc, Shape, Stroke } from '../kit/materials';
import { Blade, BLADE_OUTLINE, HandleScale } from '../kit/workpieces';

export const HANDLE_SCENES = [DrilledTang, FlattenedScale, PinHoles, GlueUp, ShapedHandle];

function DrilledTang(): ReactNode {
  return (
    <>
      <Blade x={134} y={76} scale={1.45}>
        <Repeat count={3} stepX={10}>
          <Disc material="darkIron" x={-52} y={11} radius={2} />
        </Repeat>
      </Blade>
      <Drill x={105} y={68} />
      <Arrow from={[134, 24]} to={[134, 54]} />
      <Leader d="M41 86V58" />
      <Label x={41} y={48} text="Pin hole" />
      <Leader d="M73 97V126" />
      <Label x={73} y={136} text="Glue holes" />
    </>
  );
}

function FlattenedScale(): ReactNode {
  return (
    <>
      <Shape material="iron" d="M10 120L62 44H310V56L258 132H10Z" />
      <Shape material="lining" d="M26 114L69 50H294L251 114Z" />
      <Shape material="wood" d="M84 84L102 56H214V66L196 94H84Z" />
      <Stroke
        material="wood"
        d="M84 84H196L214 56M196 84V94M106 64Q150 60 200 65M100 74Q150 78 192 73"
      />
      <Arrow from={[146, 30]} to={[100, 30]} />
      <Arrow from={[170, 30]} to={[216, 30]} />
      <Label x={140} y={146} text="80 grit on a flat plate" />
    </>
  );
}

function PinHoles(): ReactNode {
  return (
    <>
      <Clamp x={42} y={72} opening={54} isMirrored />
      <Shape material="paleWood" d="M28 110H214v16H28Z" />
      <Shape material="wood" d="M32 78H196v16H32ZM32 94H196v16H32Z" />
      <Shape material="steel" d="M34 72H230L312 75L230 78H34Z" />
      <Shape material="brass" d="M72 58h8v54h-8Z" />
      <Drill x={162} y={90} />
      <Label x={92} y={46} text="Pin" color="text" />
      <Arrow from={[190, 28]} to={[190, 56]} />
      <Leader d="M200 96H226" />
      <Label x={230} y={96} anchor="start" text="Both scales" />
      <Label x={130} y={140} text="Backing board" />
    </>
  );
}

function GlueUp(): ReactNode {
  return (
    <>
      <Clamp x={44} y={62} opening={42} isMirrored />
      <Clamp x={134} y={62} opening={42} isMirrored />
      <Shape material="wood" d="M32 62H186L198 79H32ZM32 87H198L186 104H32Z" />
      <Shape material="steel" d="M32 80H230L312 83L230 86H32Z" />
      <Repeat count={14} stepX={12}>
        <Disc material="lining" x={37} y={79} radius={2} />
        <Disc material="lining" x={41} y={87} radius={2} />
      </Repeat>
      <Shape material="brass" d="M72 54h7v58h-7ZM160 54h7v58h-7Z" />
      <Leader d="M196 76L218 50" />
      <Label x={222} y={44} anchor="start" text="Epoxy beads" color="text" />
      <Leader d="M208 89L220 112" />
      <Label x={222} y={120} anchor="start" text="Wipe clean" />
      <Label x={88} y={138} text="Light pressure" />
    </>
  );
}

function ShapedHandle(): ReactNode {
  return (
    <>
      <Blade x={106} y={82} scale={1.15}>
        <HandleScale />
        <Clip d={BLADE_OUTLINE}>
          <Repeat count={7} stepX={16}>
            <Shape material="water" d="M14-2h16l-6 34h-16Z" />
          </Repeat>
        </Clip>
      </Blade>
      <HandFile x={70} y={78} angle={-32} scale={0.9} isMirrored />
      <Label x={172} y={134} text="Blade taped" />
      <Shape
        material="wood"
        d="M280 62C308 62 304 96 292 112Q280 124 268 112C256 96 252 62 280 62Z"
      />
      <Shape material="steel" d="M277 62h6v56h-6Z" />
      <Label x={280} y={134} text="End view" />
    </>
  );
}
