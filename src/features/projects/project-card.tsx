import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { Column, Row } from '../../components/layout';
import { ProjectThumbnail } from '../../components/project-thumbnail';
import { Text } from '../../components/text';
import { RADII, SPACING, useColors } from '../../components/theme';
import { PROJECT_TYPE_LABELS, type ProjectSummary } from '../../domain/projects/project';
import { getSteelName } from '../../domain/steels/steel-choice';
import { joinDetails } from '../../domain/text';
import { DeadlineText, STATUS_COLORS, StatusBadge } from './project-labels';

export function ProjectCard({ project }: { project: ProjectSummary }): ReactNode {
  return (
    <Card onPress={() => router.navigate(`/projects/${project.id}`)} style={styles.card}>
      <ProjectThumbnail project={project} size={84} />
      <Column gap="none" isFlexible>
        <Row gap="sm" align="baseline">
          <Text weight="semibold" numberOfLines={2} isFlexible>
            {project.name}
          </Text>
          <Text variant="caption" color="textSecondary">{`No. ${project.serialNumber}`}</Text>
        </Row>
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {joinDetails([
            PROJECT_TYPE_LABELS[project.type],
            getSteelName(project.steel),
            project.clientName,
          ])}
        </Text>
        <StageProgress project={project} />
        <Row gap="xs" justify="space-between" shouldWrap>
          <StatusBadge status={project.status} />
          <DeadlineText project={project} />
        </Row>
      </Column>
    </Card>
  );
}

function StageProgress({ project }: { project: ProjectSummary }): ReactNode {
  const colors = useColors();
  const { stageCount, completedStageCount, status } = project;
  return (
    <View
      role="img"
      aria-label={`${completedStageCount} of ${stageCount} stages done`}
      style={styles.progress}
    >
      {Array.from({ length: stageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              backgroundColor:
                index < completedStageCount ? colors[STATUS_COLORS[status]] : colors.border,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  progress: { flexDirection: 'row', gap: 3, marginTop: 5, marginBottom: 7 },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill },
});
