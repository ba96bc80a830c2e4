import type { ReactNode } from 'react';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedProps,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import { ChartFrame } from '../../../components/chart/chart-frame';
import { ChartLabel } from '../../../components/chart/chart-label';
import { useColors } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import { type BevelInput, getBevelChord, GRIND_LABELS } from '../../../domain/tools/bevel';
import { HorizontalDimension, VerticalDimension } from '../drawing/dimension-lines';
import {
  type BladeSection,
  buildBevelPath,
  buildFlatPath,
  getBladeSection,
} from './section-geometry';

export const SECTION_DRAWING_HEIGHT = 228;
const SPINE_Y = 30;
/** Leaves room on the left for the bevel's dimension. */
const CENTRE_OFFSET = 26;
const EASING_DURATION_MS = 140;

const AnimatedPath = Animated.createAnimatedComponent(Path);

type SectionDrawingProps = { input: BevelInput; liveInput: SharedValue<BevelInput | null> };

/** The outline follows `liveInput` on the UI thread; the dimensions show `input`. */
export function SectionDrawing({ input, liveInput }: SectionDrawingProps): ReactNode {
  const { formatLength } = useFormatter();
  const { halfSpine, shoulderY, edgeY } = getBladeSection(input);
  const spineText = formatLength(input.spineThicknessMm);
  const bevelText = formatLength(getBevelChord(input).widthMm);
  const edgeText = formatLength(input.edgeThicknessMm);
  return (
    <ChartFrame
      height={SECTION_DRAWING_HEIGHT}
      description={`${GRIND_LABELS[input.grind]} grind in cross section, from ${spineText} to ${edgeText} over ${bevelText}.`}
    >
      {(width) => (
        <G transform={`translate(${width / 2 + CENTRE_OFFSET} ${SPINE_Y})`}>
          <SectionOutline liveInput={liveInput} />
          <HorizontalDimension
            left={-halfSpine}
            right={halfSpine}
            y={-10}
            text={spineText}
            labelSide="above"
          />
          <VerticalDimension top={shoulderY} bottom={edgeY} x={-halfSpine - 10} text={bevelText} />
          <ChartLabel x={0} y={edgeY + 13} anchor="middle" text={edgeText} />
        </G>
      )}
    </ChartFrame>
  );
}

function SectionOutline({ liveInput }: Pick<SectionDrawingProps, 'liveInput'>): ReactNode {
  const colors = useColors();
  const halfSpine = useEasedSize(liveInput, 'halfSpine');
  const halfEdge = useEasedSize(liveInput, 'halfEdge');
  const shoulderY = useEasedSize(liveInput, 'shoulderY');
  const edgeY = useEasedSize(liveInput, 'edgeY');
  const sagitta = useEasedSize(liveInput, 'sagitta');
  const section = useDerivedValue(() => ({
    halfSpine: halfSpine.get(),
    halfEdge: halfEdge.get(),
    shoulderY: shoulderY.get(),
    edgeY: edgeY.get(),
    sagitta: sagitta.get(),
  }));
  const flatProps = useAnimatedProps(() => ({ d: buildFlatPath(section.get()) }));
  const bevelProps = useAnimatedProps(() => ({ d: buildBevelPath(section.get()) }));
  return (
    <>
      <AnimatedPath animatedProps={flatProps} fill={colors.steel} />
      <AnimatedPath animatedProps={bevelProps} fill={colors.accent} />
    </>
  );
}

/** `withTiming` jumps to its target under Reduce Motion. */
function useEasedSize(
  liveInput: SharedValue<BevelInput | null>,
  key: keyof BladeSection,
): DerivedValue<number> {
  return useDerivedValue(() =>
    withTiming(getBladeSection(liveInput.get())[key], { duration: EASING_DURATION_MS }),
  );
}
