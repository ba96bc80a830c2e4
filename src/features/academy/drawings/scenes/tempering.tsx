import type { ReactNode } from 'react';
import { Arrow, Label, Leader } from '../kit/annotations';
import { Group, Repeat } from '../kit/group';
import { Clamp, Magnet } from '../kit/hand-tools';
import { Disc, Shape, Stroke } from '../kit/materials';
import { Blade, GrainView } from '../kit/workpieces';

export const TEMPERING_SCENES = [
  NormalizingCycles,
  AirCooling,
  TemperSchedule,
  ClampedTemper,
  BrassRodTest,
];

const CYCLES = [
  { temperatureC: 870, grainSize: 6 },
  { temperatureC: 815, grainSize: 3.5 },
  { temperatureC: 790, grainSize: 2 },
];

const EDGE_RESULTS = [
  { name: 'Springs back', color: 'success', outline: 'M0 0H44V18H0Z' },
  { name: 'Stays bent', color: 'danger', outline: 'M0 0H44V18H36Q30 18 26 13T18 16T8 18H0Z' },
  { name: 'Chips', color: 'danger', outline: 'M0 0H44V18H30L27 11L22 13L18 9L14 18H0Z' },
] as const;

function NormalizingCycles(): ReactNode {
  return CYCLES.map(({ temperatureC, grainSize }, index) => (
    <Group key={temperatureC} x={54 + index * 106} y={0}>
      <Label x={0} y={22} text={`{${temperatureC}C}`} color="text" />
      <Blade x={-9} y={42} scale={0.47} temperaturesC={[temperatureC]} />
      <GrainView x={0} y={108} scale={1.25} grainSize={grainSize} />
      {index > 0 && <Arrow from={[-65, 108]} to={[-41, 108]} />}
    </Group>
  ));
}

function AirCooling(): ReactNode {
  return (
    <>
      <Stroke material="iron" width={5} d="M20 10H230" />
      <Blade x={56} y={72} angle={90} scale={0.62} temperaturesC={[850]} />
      <Blade x={126} y={72} angle={90} scale={0.62} temperaturesC={[680, 730, 620]} />
      <Blade x={196} y={72} angle={90} scale={0.62} material="darkIron" />
      <Repeat count={3} stepX={70}>
        <Stroke material="iron" width={1.5} d="M49 10V32" />
      </Repeat>
      <Arrow from={[70, 84]} to={[96, 84]} />
      <Arrow from={[140, 84]} to={[166, 84]} />
      <Magnet x={197} y={88} angle={90} />
      <Label x={254} y={118} text="Black and magnetic" color="text" />
    </>
  );
}

function TemperSchedule(): ReactNode {
  return (
    <>
      <Leader d="M10 8V132H312" />
      <Stroke
        material="flame"
        width={3}
        d="M12 128L38 28H62L68 128H92L102 98H176L186 128H208L218 98H292L302 128"
      />
      <Label x={50} y={16} text="{815C}" color="text" />
      <Label x={72} y={48} anchor="start" text="Quench" />
      <Repeat count={2} stepX={116}>
        <Blade x={131} y={62} scale={0.38} material="paleWood" />
        <Label x={139} y={86} text="{205C}, 2 h" color="text" />
      </Repeat>
      <Leader d="M80 134v12h8M197 134v12h-8" />
      <Label x={139} y={146} text="Room temperature" />
    </>
  );
}

function ClampedTemper(): ReactNode {
  return (
    <>
      <Clamp x={50} y={81} opening={33} isMirrored />
      <Clamp x={270} y={81} opening={33} />
      <Shape material="iron" d="M36 90H284v24H36Z" />
      <Shape material="brass" d="M148 80h24v10h-24Z" />
      <Shape material="steel" d="M40 82Q160 60 280 83V90Q160 69 40 90Z" />
      <Leader d="M160 68V44" />
      <Label x={160} y={34} text="Bent just past straight" color="text" />
      <Leader d="M160 92V128" />
      <Label x={160} y={138} text="Shim under the warp" />
    </>
  );
}

function BrassRodTest(): ReactNode {
  return (
    <>
      <Shape material="wood" d="M84 120H190v16H84Z" />
      <Disc material="brass" x={140} y={106} radius={14} />
      <Shape material="steel" d="M18 38L26 20L122 82Q136 91 152 88Q136 96 118 87Z" />
      <Arrow from={[96, 26]} to={[96, 54]} />
      <Label x={162} y={70} text="Edge flexes" color="text" />
      <Label x={138} y={148} text="Brass rod, end on" />
      {EDGE_RESULTS.map(({ name, color, outline }, index) => (
        <Group key={name} x={246} y={10 + index * 50}>
          <Shape material="steel" d={outline} />
          <Stroke material="steel" d="M0 7H44" />
          <Label x={22} y={29} text={name} color={color} />
        </Group>
      ))}
    </>
  );
}
