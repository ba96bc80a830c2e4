import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { type ColorName, useColors } from '../../../components/theme';
import { NO_TAPER, type Taper } from '../../../domain/tools/starting-stock';
import { getSolidFaces, type Solid } from './solid-geometry';

type SolidBarProps = {
  solid: Solid;
  left: number;
  centreY: number;
  taper?: Taper;
  color?: ColorName;
};

/** A shaded bar, seen from above and to the right. */
export function SolidBar({
  solid,
  left,
  centreY,
  taper = NO_TAPER,
  color = 'steel',
}: SolidBarProps): ReactNode {
  const faces = getSolidFaces(solid, taper);
  return (
    <G transform={`translate(${left} ${centreY})`} fill={useColors()[color]}>
      <Path d={faces.side} />
      <Path d={faces.top} />
      <Path d={faces.top} fill="white" fillOpacity={0.4} />
      <Path d={faces.end} />
      <Path d={faces.end} fill="black" fillOpacity={0.3} />
    </G>
  );
}
