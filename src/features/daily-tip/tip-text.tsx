import type { ReactNode } from 'react';
import { Badge } from '../../components/badge';
import { Card } from '../../components/card';
import { ContentText } from '../../components/content-text';
import { Row } from '../../components/layout';
import { Text } from '../../components/text';
import { CONTENT_TOPIC_LABELS } from '../../domain/content-topic';
import { getDailyTip } from '../../domain/daily-tip/tips';
import { formatDayAndMonth, type LocalDate } from '../../domain/local-date';

type TipTextProps = { date: LocalDate; titleVariant: 'title' | 'section' };

export function TipText({ date, titleVariant }: TipTextProps): ReactNode {
  const tip = getDailyTip(date);
  return (
    <Card>
      <Row justify="space-between">
        <Badge label={CONTENT_TOPIC_LABELS[tip.topic]} color="accent" />
        <Text variant="caption" color="textSecondary">
          {formatDayAndMonth(date)}
        </Text>
      </Row>
      <Text role="heading" variant={titleVariant}>
        {tip.title}
      </Text>
      <ContentText text={tip.body} />
    </Card>
  );
}
