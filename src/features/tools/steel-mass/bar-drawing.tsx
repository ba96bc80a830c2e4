import type { ReactNode } from 'react';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { ChartLabel } from '../../../components/chart/chart-label';
import { useFormatter } from '../../../context/use-formatter';
import { formatSection } from '../../../domain/tools/format-sizes';
import type { Bar } from '../../../domain/tools/steel-mass';
import { HorizontalDimension } from '../drawing/dimension-lines';
import { SolidBar } from '../drawing/solid-bar';
import { createSolidScale, getOverhang, getProjectedHeight } from '../drawing/solid-geometry';

export const BAR_DRAWING_HEIGHT = 112;
const MAX_BAR_HEIGHT = 56;
const CENTRE_Y = 50;

export function BarDrawing({ bar }: { bar: Bar }): ReactNode {
  const { formatLength, options } = useFormatter();
  const sectionText = formatSection(bar, options);
  const lengthText = formatLength(bar.lengthMm);
  return (
    <ChartFrame height={BAR_DRAWING_HEIGHT} description={`${lengthText} of ${sectionText}.`}>
      {(width) => {
        const solid = createSolidScale([bar], width, MAX_BAR_HEIGHT)(bar);
        const left = (width - solid.length) / 2;
        const frontLeft = bar.shape === 'round' ? left : left - getOverhang(solid);
        const halfHeight = getProjectedHeight(solid) / 2;
        return (
          <>
            <ChartLabel
              x={width / 2}
              y={CENTRE_Y - halfHeight - 13}
              anchor="middle"
              text={sectionText}
            />
            <SolidBar solid={solid} left={left} centreY={CENTRE_Y} />
            <HorizontalDimension
              left={frontLeft}
              right={frontLeft + solid.length}
              y={CENTRE_Y + halfHeight + 11}
              text={lengthText}
              labelSide="below"
            />
          </>
        );
      }}
    </ChartFrame>
  );
}
