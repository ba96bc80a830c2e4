import type { ReactNode } from 'react';
import { Card } from '../../../components/card';
import { ContentText } from '../../../components/content-text';
import { Column } from '../../../components/layout';
import { Text } from '../../../components/text';
import type { LessonId } from '../../../domain/academy/curriculum';
import { loadLessonContent } from '../../../domain/academy/lesson-content';
import { StepDrawing } from '../drawings/step-drawing';

export function ProcedurePage({ lessonId }: { lessonId: LessonId }): ReactNode {
  const { title, steps } = loadLessonContent(lessonId).procedure;
  return (
    <>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {steps.map((step, index) => (
        <Card key={step.title}>
          <StepDrawing
            lessonId={lessonId}
            stepIndex={index}
            description={step.drawingDescription}
          />
          <Column gap="xs">
            <Text role="heading" weight="semibold">{`${index + 1}. ${step.title}`}</Text>
            <ContentText text={step.text} variant="small" color="textSecondary" />
          </Column>
        </Card>
      ))}
    </>
  );
}
