import type { ReactNode } from 'react';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { ChartLabel } from '../../../components/chart/chart-label';
import { useFormatter } from '../../../context/use-formatter';
import { formatSection } from '../../../domain/tools/format-sizes';
import type {
  ForgedForm,
  StartingStock,
  StartingStockInput,
} from '../../../domain/tools/starting-stock';
import { SolidBar } from '../drawing/solid-bar';
import { createSolidScale, getOverhang } from '../drawing/solid-geometry';

export const FORGING_DRAWING_HEIGHT = 124;
const MAX_BAR_HEIGHT = 38;
const FORM_SUFFIXES: Record<ForgedForm, string> = {
  bar: '',
  chisel: ', to a chisel',
  point: ', to a point',
};

type ForgingDrawingProps = { input: StartingStockInput; result: StartingStock };

/** The cut stock above the finished piece, at one scale. */
export function ForgingDrawing({ input, result }: ForgingDrawingProps): ReactNode {
  const { formatLength, formatMass, options } = useFormatter();
  const { finishedBar, stockSection, form } = input;
  const stockBar = { ...stockSection, lengthMm: result.cutLengthMm };
  const stockText = `Cut ${formatMass(result.cutMassGrams)} of ${formatSection(stockBar, options)}`;
  const finishedText = `Forge ${formatLength(finishedBar.lengthMm)} of ${formatSection(finishedBar, options)}${FORM_SUFFIXES[form]}`;

  return (
    <ChartFrame height={FORGING_DRAWING_HEIGHT} description={`${stockText}. ${finishedText}.`}>
      {(width) => {
        const scaleBar = createSolidScale([stockBar, finishedBar], width, MAX_BAR_HEIGHT);
        const stockSolid = scaleBar(stockBar);
        const finishedSolid = scaleBar(finishedBar);
        return (
          <>
            <ChartLabel x={0} y={8} color="accent" text={stockText} />
            <SolidBar
              solid={stockSolid}
              left={getOverhang(stockSolid)}
              centreY={38}
              color="accent"
            />
            <ChartLabel x={0} y={73} text={finishedText} />
            <SolidBar
              solid={finishedSolid}
              left={getOverhang(finishedSolid)}
              centreY={103}
              taper={result.taper}
            />
          </>
        );
      }}
    </ChartFrame>
  );
}
