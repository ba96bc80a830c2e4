import type { ReactNode } from 'react';
import { G, Line, Path, Rect } from 'react-native-svg';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { ChartLabel } from '../../../components/chart/chart-label';
import { useColors } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import type { BarCut } from '../../../domain/shop/bar-cut';

const HEIGHT = 66;
const FACE_TOP = 18;
const FACE_HEIGHT = 22;
/** The offset of the top and end faces, in both directions. */
const DEPTH = 10;
const GAP_WIDTH = 18;
const MIN_PART_WIDTH = 6;
const LABEL_Y = 58;

/** Draws the piece and the remainder, to scale along the bar. A null `cut` draws the uncut bar. */
export function BarCutDrawing({ cut }: { cut: BarCut | null }): ReactNode {
  const { formatLength } = useFormatter();
  const { steel, accent } = useColors();
  if (cut === null) {
    return (
      <ChartFrame height={HEIGHT} description="The bar, not yet cut">
        {(width) => (
          <>
            <BarPart x={0} width={width - DEPTH} color={steel} />
            <ChartLabel x={0} y={LABEL_Y} text="Type a length to mark the cut" />
          </>
        )}
      </ChartFrame>
    );
  }
  const { piece, remainder } = cut;
  const pieceText = `${formatLength(piece.lengthMm)} piece`;
  const remainderText =
    remainder === null ? 'Whole bar' : `${formatLength(remainder.lengthMm)} left`;
  return (
    <ChartFrame height={HEIGHT} description={`${pieceText}. ${remainderText}.`}>
      {(width) => (
        <>
          {remainder === null ? (
            <BarPart x={0} width={width - DEPTH} color={accent} />
          ) : (
            <SplitBar
              width={width}
              pieceFraction={piece.lengthMm / (piece.lengthMm + remainder.lengthMm)}
            />
          )}
          <ChartLabel x={0} y={LABEL_Y} text={pieceText} color="accent" />
          <ChartLabel x={width} y={LABEL_Y} text={remainderText} anchor="end" />
        </>
      )}
    </ChartFrame>
  );
}

function SplitBar({ width, pieceFraction }: { width: number; pieceFraction: number }): ReactNode {
  const { steel, accent, text } = useColors();
  const partsWidth = width - DEPTH - GAP_WIDTH;
  const pieceWidth = MIN_PART_WIDTH + (partsWidth - 2 * MIN_PART_WIDTH) * pieceFraction;
  const cutX = pieceWidth + (GAP_WIDTH + DEPTH) / 2;
  return (
    <>
      <BarPart x={0} width={pieceWidth} color={accent} />
      <BarPart x={pieceWidth + GAP_WIDTH} width={partsWidth - pieceWidth} color={steel} />
      <Line x1={cutX} x2={cutX} y1={0} y2={LABEL_Y - 10} stroke={text} strokeDasharray="4 3" />
    </>
  );
}

function BarPart({ x, width, color }: { x: number; width: number; color: string }): ReactNode {
  const topFace = `M0 0l${DEPTH} ${-DEPTH}h${width}l${-DEPTH} ${DEPTH}Z`;
  const endFace = `M${width} 0l${DEPTH} ${-DEPTH}v${FACE_HEIGHT}l${-DEPTH} ${DEPTH}Z`;
  return (
    <G transform={`translate(${x} ${FACE_TOP})`} fill={color}>
      <Rect width={width} height={FACE_HEIGHT} />
      <Path d={topFace} opacity={0.7} />
      <Path d={endFace} opacity={0.45} />
    </G>
  );
}
