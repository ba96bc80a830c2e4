import { type ReactNode, useId } from 'react';
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { ChartLabel } from '../../../components/chart/chart-label';
import { useColors } from '../../../components/theme';
import { BLADE_BOX, BLADE_OUTLINE } from '../drawing/blade-outline';

export const BILLET_DRAWING_HEIGHT = 88;
/** Etched steel looks the same in both themes. */
const ETCH_COLOURS = { dark: '#3A4046', bright: '#D9DEE2' };
const STACK = { x: 1, y: 4, width: 44, height: 56 };
const BLADE_LEFT = 72;
const MAX_BLADE_SCALE = 1.1;
const MAX_CONTOUR_COUNT = 44;
const LABEL_Y = 78;

type BilletDrawingProps = { startingLayerCount: number; layerCount: number };

/** The starting stack, and a blade whose pattern grows finer with `layerCount`. */
export function BilletDrawing({ startingLayerCount, layerCount }: BilletDrawingProps): ReactNode {
  const colors = useColors();
  const centreY = STACK.y + STACK.height / 2;
  return (
    <ChartFrame
      height={BILLET_DRAWING_HEIGHT}
      description={`A stack of ${startingLayerCount} layers becomes a blade of ${layerCount}.`}
    >
      {(width) => {
        const scale = Math.min(MAX_BLADE_SCALE, (width - BLADE_LEFT) / BLADE_BOX.width);
        return (
          <>
            <StartingStack layerCount={startingLayerCount} />
            <Path
              d={`M52 ${centreY}h13m-4 -4l4 4l-4 4`}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
            />
            <G
              transform={`translate(${BLADE_LEFT} ${centreY - (BLADE_BOX.height * scale) / 2}) scale(${scale})`}
            >
              <PatternedBlade layerCount={layerCount} />
            </G>
            <ChartLabel x={0} y={LABEL_Y} text={`${startingLayerCount} layers`} />
            <ChartLabel
              x={BLADE_LEFT + BLADE_BOX.width * scale}
              y={LABEL_Y}
              anchor="end"
              text="An impression of the etch"
            />
          </>
        );
      }}
    </ChartFrame>
  );
}

function StartingStack({ layerCount }: { layerCount: number }): ReactNode {
  const layerHeight = STACK.height / layerCount;
  const brightLayers = Array.from(
    { length: Math.floor(layerCount / 2) },
    (_, index) => `M${STACK.x} ${STACK.y + (2 * index + 1.5) * layerHeight}h${STACK.width}`,
  );
  return (
    <>
      <Rect {...STACK} fill={ETCH_COLOURS.dark} />
      <Path d={brightLayers.join('')} stroke={ETCH_COLOURS.bright} strokeWidth={layerHeight} />
      <Rect {...STACK} fill="none" stroke={useColors().steel} />
    </>
  );
}

function PatternedBlade({ layerCount }: { layerCount: number }): ReactNode {
  const clipId = useId();
  const contourCount = Math.min(MAX_CONTOUR_COUNT, Math.ceil(Math.sqrt(layerCount)));
  const spacing = (BLADE_BOX.height + 12) / contourCount;
  const contours = Array.from({ length: contourCount }, (_, index) =>
    buildContour((index + 0.5) * spacing - 6),
  );
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={BLADE_OUTLINE} />
        </ClipPath>
      </Defs>
      <Path d={BLADE_OUTLINE} fill={ETCH_COLOURS.dark} />
      <Path
        d={contours.join('')}
        clipPath={`url(#${clipId})`}
        fill="none"
        stroke={ETCH_COLOURS.bright}
        strokeWidth={spacing * 0.4}
      />
      <Path d={BLADE_OUTLINE} fill="none" stroke={useColors().steel} />
    </>
  );
}

/** Two sine waves whose phases drift with `baseY`, like hammer marks through the layers. */
function buildContour(baseY: number): string {
  const points = Array.from({ length: BLADE_BOX.width / 4 + 1 }, (_, index) => {
    const x = index * 4;
    const y = baseY + 4.5 * Math.sin(x / 15 + baseY / 14) + 2 * Math.sin(x / 6.5 - baseY / 9);
    return `${x} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}
