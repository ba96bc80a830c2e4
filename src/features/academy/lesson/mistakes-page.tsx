import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { Card, Divider } from '../../../components/card';
import { ContentText } from '../../../components/content-text';
import { Icon } from '../../../components/icon';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import type { ColorName } from '../../../components/theme';
import type { LessonId } from '../../../domain/academy/curriculum';
import { loadLessonContent, type Mistake } from '../../../domain/academy/lesson-content';

export function MistakesPage({ lessonId }: { lessonId: LessonId }): ReactNode {
  return (
    <>
      <Text role="heading" variant="heading">
        What ruins the work
      </Text>
      {loadLessonContent(lessonId).mistakes.map((mistake) => (
        <MistakeCard key={mistake.title} mistake={mistake} />
      ))}
    </>
  );
}

function MistakeCard({ mistake }: { mistake: Mistake }): ReactNode {
  return (
    <Card>
      <Row gap="sm">
        <Icon icon={CircleX} color="danger" />
        <Text role="heading" variant="section" isFlexible>
          {mistake.title}
        </Text>
      </Row>
      <MistakeDetail label="How it looks" text={mistake.appearance} />
      <MistakeDetail label="Cause" text={mistake.cause} />
      <Divider />
      <MistakeDetail label="Cure" text={mistake.cure} labelColor="success" />
    </Card>
  );
}

type MistakeDetailProps = { label: string; text: string; labelColor?: ColorName };

function MistakeDetail({
  label,
  text,
  labelColor = 'textSecondary',
}: MistakeDetailProps): ReactNode {
  return (
    <Column gap="none">
      <Text variant="caption" color={labelColor}>
        {label}
      </Text>
      <ContentText text={text} />
    </Column>
  );
}
