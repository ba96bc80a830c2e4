import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { Column, Row } from '../../components/layout';
import { Stat } from '../../components/stat';
import { Text } from '../../components/text';
import { RADII, useColors } from '../../components/theme';
import type { TipState } from '../../domain/daily-tip/tip-state';
import { getLocalNoon } from '../../domain/local-date';
import { formatCount } from '../../domain/text';

const DAYS_PER_WEEK = 7;

export function StreakCard({ tipState }: { tipState: TipState }): ReactNode {
  return (
    <Card>
      <Row>
        <Stat label="Streak" value={formatCount(tipState.streakDays, 'day')} />
        <Stat label="Best streak" value={formatCount(tipState.bestStreakDays, 'day')} />
      </Row>
      <StreakWeek tipState={tipState} />
    </Card>
  );
}

/** Draws the latest days of the streak, then the coming days that would complete a week. */
function StreakWeek({ tipState }: { tipState: TipState }): ReactNode {
  const viewedDayCount = Math.min(tipState.streakDays, DAYS_PER_WEEK);
  const firstDay = addDays(getLocalNoon(tipState.lastViewedDate), 1 - viewedDayCount);
  return (
    <Row
      gap="none"
      justify="space-between"
      role="img"
      accessible
      aria-label={`${formatCount(tipState.streakDays, 'day')} in a row`}
    >
      {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
        <DayMarker key={index} day={addDays(firstDay, index)} isViewed={index < viewedDayCount} />
      ))}
    </Row>
  );
}

function DayMarker({ day, isViewed }: { day: Date; isViewed: boolean }): ReactNode {
  const { accent, surfaceRaised } = useColors();
  return (
    <Column gap="xs" align="center">
      <View style={[styles.marker, { backgroundColor: isViewed ? accent : surfaceRaised }]}>
        {isViewed && <Icon icon={Flame} color="onAccent" size={18} />}
      </View>
      <Text variant="caption" color={isViewed ? 'text' : 'textSecondary'}>
        {format(day, 'EEEEEE')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 32,
    height: 32,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
