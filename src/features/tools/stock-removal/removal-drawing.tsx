import type { ReactNode } from 'react';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { ChartLabel } from '../../../components/chart/chart-label';
import { useFormatter } from '../../../context/use-formatter';
import { SolidBar } from '../drawing/solid-bar';

export const REMOVAL_DRAWING_HEIGHT = 84;
const SECTION = { shape: 'flat', depth: 48, height: 16 } as const;
const MARGIN = 14;
const CUT_GAP = 8;
const CENTRE_Y = 32;
const LABEL_Y = 72;

/** A bar cut in two, in the proportion of the steel kept to the steel removed. */
export function RemovalDrawing({ removedPercent }: { removedPercent: number }): ReactNode {
  const { formatNumber } = useFormatter();
  const keptText = `${formatNumber(100 - removedPercent, 1)} % kept`;
  return (
    <ChartFrame height={REMOVAL_DRAWING_HEIGHT} description={`A bar with ${keptText}.`}>
      {(width) => {
        const barLength = width - 2 * MARGIN - CUT_GAP;
        const removedLength = (barLength * removedPercent) / 100;
        return (
          <>
            {removedPercent < 100 && (
              <SolidBar
                solid={{ ...SECTION, length: barLength - removedLength }}
                left={MARGIN}
                centreY={CENTRE_Y}
              />
            )}
            {removedPercent > 0 && (
              <>
                <SolidBar
                  solid={{ ...SECTION, length: removedLength }}
                  left={width - MARGIN - removedLength}
                  centreY={CENTRE_Y}
                  color="accent"
                />
                <ChartLabel x={width} y={LABEL_Y} anchor="end" color="accent" text="Ground away" />
              </>
            )}
            <ChartLabel x={2} y={LABEL_Y} text={keptText} />
          </>
        );
      }}
    </ChartFrame>
  );
}
