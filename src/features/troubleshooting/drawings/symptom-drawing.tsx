import type { ComponentType, ReactNode } from 'react';
import { Svg } from 'react-native-svg';
import type { SymptomId } from '../../../domain/troubleshooting/symptoms';
import {
  BitingFile,
  ChippedEdge,
  CrackedBlade,
  FaintPattern,
  LiftedScale,
  RolledEdge,
  WarpedBlade,
} from './blade-faults';
import { BurntBar, OpenWeld, SplitTaper } from './forging-faults';

const VIEW_WIDTH = 160;
const VIEW_HEIGHT = 100;

const SYMPTOM_SHAPES: Record<SymptomId, ComponentType> = {
  'file-bites': BitingFile,
  warped: WarpedBlade,
  cracked: CrackedBlade,
  'weld-opened': OpenWeld,
  'edge-chips': ChippedEdge,
  'edge-rolls': RolledEdge,
  burnt: BurntBar,
  'taper-split': SplitTaper,
  'faint-pattern': FaintPattern,
  'handle-loose': LiftedScale,
};

type SymptomDrawingProps = { symptomId: SymptomId; width: number };

export function SymptomDrawing({ symptomId, width }: SymptomDrawingProps): ReactNode {
  const Shape = SYMPTOM_SHAPES[symptomId];
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Shape />
    </Svg>
  );
}
