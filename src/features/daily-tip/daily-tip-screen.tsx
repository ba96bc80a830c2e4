import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Notice } from '../../components/banner';
import { Button } from '../../components/button';
import { Card, ListCard } from '../../components/card';
import { ContentLinkList } from '../../components/content-link-list';
import { IconTile } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { useSettings } from '../../context/settings-context';
import { useToday } from '../../context/today-context';
import { getDailyTip, listRecentTipDates } from '../../domain/daily-tip/tips';
import { StreakCard } from './streak-card';
import { useTipState } from './tip-queries';
import { TipText } from './tip-text';
import { useTipView } from './use-tip-view';

export function DailyTipScreen(): ReactNode {
  const today = useToday();
  return (
    <Screen title="Today’s tip">
      <TipText date={today} titleVariant="title" />
      <ContentLinkList links={getDailyTip(today).links} />
      <Section title="A tip a day">
        <Streak />
        <ReminderCard />
      </Section>
      <Section title="In case you missed them">
        {listRecentTipDates(today).map((date) => (
          <TipText key={date} date={date} titleVariant="section" />
        ))}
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
