import { type ReactNode, useId } from 'react';
import { Circle, ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { getHeatColour, HEAT_RANGE_C } from '../../../../domain/tools/heat-colours';

/** Materials look the same in both themes; each outline keeps its fill visible on either card. */
const MATERIALS = {
  iron: { fill: '#59616A', stroke: '#858E97' },
  darkIron: { fill: '#3B4046', stroke: '#737C85' },
  steel: { fill: '#C6CDD3', stroke: '#69727B' },
  wood: { fill: '#9C6234', stroke: '#68401F' },
  paleWood: { fill: '#D8B078', stroke: '#96703C' },
  brass: { fill: '#E0B84C', stroke: '#94741C' },
  lining: { fill: '#DDD3C2', stroke: '#9A8F7D' },
  redPaint: { fill: '#CF3A2E', stroke: '#8C2119' },
  oil: { fill: '#B8892B', stroke: '#B8892B' },
  water: { fill: '#5B9BDD', stroke: '#3E7CBC' },
  flame: { fill: '#FFC247', stroke: '#F07A16' },
  scale: { fill: '#5E1C08', stroke: '#7A2A08' },
};
export type Material = keyof typeof MATERIALS;

export const ROOM_TEMPERATURE_C = 20;

type ShapeProps = { d: string; material: Material; opacity?: number };

export function Shape({ d, material, opacity }: ShapeProps): ReactNode {
  return <Path d={d} {...MATERIALS[material]} opacity={opacity} strokeLinejoin="round" />;
}

type DiscProps = { x: number; y: number; radius: number; material: Material };

export function Disc({ x, y, radius, material }: DiscProps): ReactNode {
  return <Circle cx={x} cy={y} r={radius} {...MATERIALS[material]} />;
}

/** An open path in a material's outline colour: a wire, a seam or a surface mark. */
export function Stroke({
  d,
  material,
  opacity,
  width = 1,
}: ShapeProps & { width?: number }): ReactNode {
  return (
    <Path
      d={d}
      fill="none"
      stroke={MATERIALS[material].stroke}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
    />
  );
}

type HotSteelProps = {
  d: string;
  /** Evenly spaced from left to right. A single value is an even heat. */
  temperaturesC: number[];
};

export function HotSteel({ d, temperaturesC }: HotSteelProps): ReactNode {
  const gradientId = useId();
  const stopsC = temperaturesC.length === 1 ? [...temperaturesC, ...temperaturesC] : temperaturesC;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId}>
          {stopsC.map((temperatureC, index) => (
            <Stop
              key={index}
              offset={index / (stopsC.length - 1)}
              stopColor={getSteelColour(temperatureC)}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Path
        d={d}
        fill={`url(#${gradientId})`}
        stroke={MATERIALS.scale.stroke}
        strokeOpacity={0.6}
        strokeLinejoin="round"
      />
    </>
  );
}

function getSteelColour(temperatureC: number): string {
  return temperatureC < HEAT_RANGE_C.min ? MATERIALS.iron.fill : getHeatColour(temperatureC);
}

/** Shows only the part of `children` inside the path `d`. */
export function Clip({ d, children }: { d: string; children: ReactNode }): ReactNode {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={d} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </>
  );
}
