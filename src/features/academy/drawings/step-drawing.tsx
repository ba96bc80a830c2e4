import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { SPACING } from '../../../components/theme';
import type { LessonId } from '../../../domain/academy/curriculum';
import { PROCEDURE_SCENES } from './procedure-scenes';

const CANVAS_WIDTH = 320;
const CANVAS_HEIGHT = 160;

type StepDrawingProps = { lessonId: LessonId; stepIndex: number; description: string };

export function StepDrawing({ lessonId, stepIndex, description }: StepDrawingProps): ReactNode {
  const Scene = PROCEDURE_SCENES[lessonId][stepIndex];
  if (Scene === undefined)
    throw new Error(`No scene for lessonId=${lessonId}, stepIndex=${stepIndex}`);
  return (
    <View role="img" accessible aria-label={description} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}>
        <Scene />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The drawing extends into the card's padding, so that its labels stay legible on a narrow phone.
  frame: { aspectRatio: CANVAS_WIDTH / CANVAS_HEIGHT, marginHorizontal: -SPACING.sm },
});
