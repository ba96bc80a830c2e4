import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from '../../../components/icon';
import { Column, Row } from '../../../components/layout';
import { ProgressBar } from '../../../components/progress-bar';
import { Text } from '../../../components/text';
import { type ColorName, SPACING, useColors } from '../../../components/theme';
import { useCurrentTime } from '../../../context/use-current-time';
import { useFormatter } from '../../../context/use-formatter';
import { getCurrentStep, getRunStepTitle } from '../../../domain/heat-treatment/run';
import { getStepDisplay, type StepDisplay } from '../../../domain/heat-treatment/run-display';
import type { RunStep } from '../../../domain/heat-treatment/run-step';
import { STEP_ICONS } from '../step-icons';

type Palette = { fill: ColorName; text: ColorName; figure: ColorName };

const ALERT_PALETTE: Palette = { fill: 'accent', text: 'onAccent', figure: 'onAccent' };
const PALETTES: Record<StepDisplay['phase'], Palette> = {
  ready: { fill: 'surface', text: 'text', figure: 'textSecondary' },
  untimed: { fill: 'surface', text: 'text', figure: 'accent' },
  holding: { fill: 'surface', text: 'text', figure: 'accent' },
  last_minute: { fill: 'warning', text: 'onAccent', figure: 'onAccent' },
  ended: ALERT_PALETTE,
  overrun: ALERT_PALETTE,
};

const MAX_FIGURE_SIZE = 120;
/** The width of a wide character of the condensed font, as a fraction of its size. */
const CHARACTER_WIDTH_RATIO = 0.47;
/** The screen's gutter and the card's padding, on both sides. */
const CARD_INSET = 4 * SPACING.lg;

/** The current step, sized to be read at arm's length. */
export function CurrentStepCard({ steps }: { steps: RunStep[] }): ReactNode {
  const colors = useColors();
  const { options } = useFormatter();
  const { runStep } = getCurrentStep(steps);
  const { phase, target, figure, progress, instruction, endTimeText } = getStepDisplay(
    steps,
    useCurrentTime(),
    options,
  );
  const palette = PALETTES[phase];
  const figureWidth = useWindowDimensions().width - CARD_INSET;
  const fontSize = Math.min(MAX_FIGURE_SIZE, figureWidth / (figure.length * CHARACTER_WIDTH_RATIO));

  return (
    <Column gap="none" style={[styles.card, { backgroundColor: colors[palette.fill] }]}>
      <Row gap="sm" justify="center">
        <Icon icon={STEP_ICONS[runStep.step.type]} color={palette.text} size={26} />
        <Text role="heading" variant="figure" color={palette.text}>
          {getRunStepTitle(steps, runStep)}
        </Text>
      </Row>
      {target !== null && (
        <Text variant="display" color={palette.text} align="center">
          {target}
        </Text>
      )}
      <Text
        variant="display"
        color={palette.figure}
        align="center"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
      >
        {figure}
      </Text>
      {progress !== null && <ProgressBar fraction={progress} color={palette.figure} />}
      {endTimeText !== undefined && (
        <Text variant="small" color={palette.text} align="center" style={styles.endTime}>
          {endTimeText}
        </Text>
      )}
      <Text
        variant="section"
        color={palette.text}
        align="center"
        aria-live="polite"
        style={styles.instruction}
      >
        {instruction}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 28, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  endTime: { marginTop: SPACING.sm },
  instruction: { marginTop: SPACING.md },
});
