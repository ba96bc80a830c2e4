import { router } from 'expo-router';
import Hammer from 'lucide-react-native/icons/hammer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/badge';
import { Card } from '../../components/card';
import { EmptyState, IconMedallion } from '../../components/empty-state';
import { Column, Row } from '../../components/layout';
import { Chevron } from '../../components/list-row';
import { QueryView } from '../../components/query-view';
import { Text } from '../../components/text';
import { type ColorName, getTint, RADII, SPACING, useColors } from '../../components/theme';
import { VirtualList } from '../../components/virtual-list';
import { useForgingSessions } from '../../context/project-queries';
import { useToday } from '../../context/today-context';
import { useFormatter } from '../../context/use-formatter';
import { formatShortDate } from '../../domain/local-date';
import {
  type ForgingSession,
  SESSION_KIND_LABELS,
  STEEL_BEHAVIOUR_LABELS,
  type SteelBehaviour,
} from '../../domain/projects/forging-session';
import type { Project } from '../../domain/projects/project';
import { joinDetails } from '../../domain/text';

const BEHAVIOUR_COLORS: Record<SteelBehaviour, ColorName> = {
  moved_well: 'success',
  cold_shut: 'danger',
  cracked: 'danger',
  decarb: 'warning',
  warped: 'warning',
};

export function SessionsTab({ project }: { project: Project }): ReactNode {
  return (
    <QueryView query={useForgingSessions(project.id)}>
      {(sessions) =>
        sessions.length === 0 ? (
          <EmptyState
            drawing={<IconMedallion icon={Hammer} />}
            title="No sessions yet"
            message="After each spell at the anvil, log the heats and the size that you reached."
          />
        ) : (
          <VirtualList
            data={[...sessions].reverse()}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <SessionCard session={item} />}
          />
        )
      }
    </QueryView>
  );
}

function SessionCard({ session }: { session: ForgingSession }): ReactNode {
  const { formatDimensions, formatDuration } = useFormatter();
  const { kind, durationMinutes } = session;
  const forgeTime =
    kind === 'forge' && durationMinutes !== null ? formatDuration(durationMinutes) : null;
  return (
    <Card onPress={() => router.navigate(`/sessions/${session.id}/edit`)}>
      <Row>
        <SessionFigure session={session} />
        <Column gap="none" isFlexible>
          <Text weight="semibold">{formatShortDate(session.date, useToday())}</Text>
          <Text variant="small" color="textSecondary">
            {joinDetails([
              forgeTime ?? SESSION_KIND_LABELS[kind],
              formatDimensions(session.dimensions),
            ])}
          </Text>
        </Column>
        <Chevron />
      </Row>
      {session.behaviours.length > 0 && (
        <Row gap="sm" shouldWrap>
          {session.behaviours.map((behaviour) => (
            <Badge
              key={behaviour}
              label={STEEL_BEHAVIOUR_LABELS[behaviour]}
              color={BEHAVIOUR_COLORS[behaviour]}
            />
          ))}
        </Row>
      )}
      {session.note !== '' && <Text variant="small">{session.note}</Text>}
    </Card>
  );
}

/** The heats of a forge session, or the minutes of a bench session. */
function SessionFigure({
  session: { heatCount, durationMinutes },
}: {
  session: ForgingSession;
}): ReactNode {
  const color = heatCount === null ? 'info' : 'accent';
  const heatUnit = heatCount === 1 ? 'heat' : 'heats';
  return (
    <Column
      gap="none"
      align="center"
      style={[styles.figure, { backgroundColor: getTint(useColors()[color]) }]}
    >
      <Text variant="figure" color={color}>
        {heatCount ?? Math.round(durationMinutes ?? 0)}
      </Text>
      <Text variant="caption" color={color}>
        {heatCount === null ? 'min' : heatUnit}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: {
    minWidth: 60,
    padding: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.field,
  },
});
