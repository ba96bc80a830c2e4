import type { ReactNode } from 'react';
import { type Tone, TONE_ICONS } from '../../../components/banner';
import { Card } from '../../../components/card';
import { ContentText } from '../../../components/content-text';
import { Icon } from '../../../components/icon';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { isAnsweredCorrectly, type QuizItem } from '../../../domain/academy/quiz';

type AnswerSummaryProps = { item: QuizItem; shouldShowPrompt?: boolean };

/** The submitted answer, and the right one where they differ. */
export function AnswerSummary({ item, shouldShowPrompt }: AnswerSummaryProps): ReactNode {
  const isCorrect = isAnsweredCorrectly(item);
  return (
    <Card>
      {shouldShowPrompt && <ContentText text={item.question.prompt} weight="semibold" />}
      {item.submittedOption !== null && (
        <AnswerRow
          label="Your answer"
          text={item.submittedOption}
          tone={isCorrect ? 'success' : 'danger'}
        />
      )}
      {!isCorrect && <AnswerRow label="Right answer" text={item.question.answer} tone="success" />}
    </Card>
  );
}

function AnswerRow({ label, text, tone }: { label: string; text: string; tone: Tone }): ReactNode {
  return (
    <Row accessible>
      <Icon icon={TONE_ICONS[tone]} color={tone} />
      <Column gap="none" isFlexible>
        <Text variant="caption" color={tone}>
          {label}
        </Text>
        <ContentText text={text} />
      </Column>
    </Row>
  );
}
