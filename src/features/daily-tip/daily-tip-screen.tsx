import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Badge } from '../../components/badge';
import { Notice } from '../../components/banner';
import { Button } from '../../components/button';
import { Card, ListCard } from '../../components/card';
import { ContentLinkList } from '../../components/content-link-list';
import { ContentText } from '../../components/content-text';
import { IconTile } from '../../components/icon';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { useSettings } from '../../context/settings-context';
import { useToday } from '../../context/today-context';
import { CONTENT_TOPIC_LABELS } from '../../domain/content-topic';
import { getDailyTip } from '../../domain/daily-tip/tips';
import { formatDayAndMonth } from '../../domain/local-date';
import { StreakCard } from './streak-card';
import { useTipState } from './tip-queries';
import { useTipView } from './use-tip-view';

export function DailyTipScreen(): ReactNode {
  const today = useToday();
  const tip = getDailyTip(today);
  return (
    <Screen title="Today’s tip">
      <Card>
        <Row justify="space-between">
          <Badge label={CONTENT_TOPIC_LABELS[tip.topic]} color="accent" />
          <Text variant="caption" color="textSecondary">
            {formatDayAndMonth(today)}
          </Text>
        </Row>
        <Text role="heading" variant="title">
          {tip.title}
        </Text>
        <ContentText text={tip.body} />
      </Card>
      <ContentLinkList links={tip.links} />
      <Section title="A tip a day">
        <Streak />
        <ReminderCard />
      </Section>
    </Screen>
  );
}

function Streak(): ReactNode {
  const { hasFailed, recordView } = useTipView(useToday());
  const { data: tipState } = useTipState();
  if (hasFailed) {
    return (
      <Card>
        <Notice
          tone="danger"
          message="Today was not added to your streak. Check that your phone has free space."
        />
        <Button label="Retry" variant="secondary" onPress={recordView} />
      </Card>
    );
  }
  return tipState && <StreakCard tipState={tipState} />;
}

function ReminderCard(): ReactNode {
  const { shouldNotifyDailyTip } = useSettings();
  return (
    <ListCard>
      <ListRow
        title="Daily reminder"
        subtitle={shouldNotifyDailyTip ? 'On' : 'Off. Turn it on in Settings.'}
        leading={<IconTile icon={Bell} />}
        onPress={() => router.navigate('/settings')}
      />
    </ListCard>
  );
}
