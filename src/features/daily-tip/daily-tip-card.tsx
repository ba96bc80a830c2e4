import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { Column, Row } from '../../components/layout';
import { Chevron } from '../../components/list-row';
import { Text } from '../../components/text';
import { getTint, useColors } from '../../components/theme';
import { useToday } from '../../context/today-context';
import { getCurrentStreakDays } from '../../domain/daily-tip/tip-state';
import { getDailyTip } from '../../domain/daily-tip/tips';
import { useTipState } from './tip-queries';

/** Shows the title of today's tip. Only opening the tip counts towards the streak. */
export function DailyTipCard(): ReactNode {
  const tip = getDailyTip(useToday());
  const backgroundColor = getTint(useColors().accent);
  return (
    <Card onPress={() => router.navigate('/daily-tip')} style={{ backgroundColor }}>
      <Row>
        <Column gap="none" align="center" style={styles.streak}>
          <StreakCount />
        </Column>
        <Column gap="xs" isFlexible>
          <Text variant="caption" color="textSecondary">
            Today’s tip
          </Text>
          <Text weight="semibold">{tip.title}</Text>
        </Column>
        <Chevron />
      </Row>
    </Card>
  );
}

function StreakCount(): ReactNode {
  const { data: tipState = null, isPending } = useTipState();
  const streakDays = getCurrentStreakDays(tipState, useToday());
  if (isPending) return null;
  if (streakDays === 0) return <Icon icon={Lightbulb} color="accent" size={32} />;
  return (
    <>
      <Text variant="figure" color="accent">
        {streakDays}
      </Text>
      <Text variant="caption" color="accent">
        day streak
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ streak: { minWidth: 60 } });
