import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactNode, useState } from 'react';
import { Column, Row } from '../../components/layout';
import { ProjectThumbnail } from '../../components/project-thumbnail';
import { RecordLoader } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { TabStrip } from '../../components/tab-strip';
import { Text } from '../../components/text';
import { useProject } from '../../context/project-queries';
import { useFormatter } from '../../context/use-formatter';
import type { Project } from '../../domain/projects/project';
import { getSteelName } from '../../domain/steels/steel-choice';
import { joinDetails } from '../../domain/text';
import { DeadlineText, StatusBadge } from './project-labels';
import { ProjectMenu } from './project-menu';

const TABS = ['Stages', 'Sessions', 'Shape', 'Photos', 'Client'] as const;
type Tab = (typeof TABS)[number];
type TabComponents = Record<Tab, ComponentType<{ project: Project }>>;

type ProjectDetailScreenProps = {
  tabComponents: TabComponents;
  SessionActions: ComponentType<{ projectId: string }>;
};

/** Each tab is its own feature, so the route supplies the components. */
export function ProjectDetailScreen({
  tabComponents,
  SessionActions,
}: ProjectDetailScreenProps): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const [tab, setTab] = useState<Tab>('Stages');
  const TabComponent = tabComponents[tab];
  const hasSessionActions = tab === 'Stages' || tab === 'Sessions';

  return (
    <RecordLoader query={useProject(projectId)} noun="piece">
      {(project) => (
        <Screen
          isScrollable={false}
          actions={<ProjectMenu project={project} />}
          footer={hasSessionActions && <SessionActions projectId={project.id} />}
        >
          <ProjectHeader project={project} />
          <TabStrip tabs={TABS} selectedTab={tab} onSelect={setTab} />
          <TabComponent project={project} />
        </Screen>
      )}
    </RecordLoader>
  );
}

function ProjectHeader({ project }: { project: Project }): ReactNode {
  const { formatDimensions } = useFormatter();
  return (
    <Row>
      <ProjectThumbnail project={project} size={78} />
      <Column gap="xs" isFlexible>
        <Column gap="none">
          <Text role="heading" variant="heading" numberOfLines={2}>
            {project.name}
          </Text>
          <Text variant="small" color="textSecondary" numberOfLines={2}>
            {joinDetails([
              `No. ${project.serialNumber}`,
              getSteelName(project.steel),
              formatDimensions(project.target),
            ])}
          </Text>
        </Column>
        <Row gap="sm" shouldWrap>
          <StatusBadge status={project.status} />
          <DeadlineText project={project} />
        </Row>
      </Column>
    </Row>
  );
}
