import type { ReactNode } from 'react';
import { G } from 'react-native-svg';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { ChartLabel } from '../../../components/chart/chart-label';

const HEIGHT = 122;

/** `drawing` spans x from -40 to 40 and y from 0 to 100. */
type Panel = { outcome: string; label: string; drawing: ReactNode };
type DrawingStripProps = { panels: Panel[]; selectedOutcome: string | null; description: string };

/** Labelled drawings side by side. Selecting an outcome dims the panels of the others. */
export function DrawingStrip({
  panels,
  selectedOutcome,
  description,
}: DrawingStripProps): ReactNode {
  return (
    <ChartFrame height={HEIGHT} description={description}>
      {(width) =>
        panels.map(({ outcome, label, drawing }, index) => (
          <G key={outcome} transform={`translate(${(width * (index + 0.5)) / panels.length} 0)`}>
            <G opacity={selectedOutcome === null || selectedOutcome === outcome ? 1 : 0.3}>
              {drawing}
            </G>
            <ChartLabel x={0} y={HEIGHT - 9} anchor="middle" text={label} />
          </G>
        ))
      }
    </ChartFrame>
  );
}
