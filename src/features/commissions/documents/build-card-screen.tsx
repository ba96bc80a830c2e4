import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, ListCard } from '../../../components/card';
import { ProjectTypeDrawing } from '../../../components/drawings/project-type-drawing';
import { Column } from '../../../components/layout';
import { RecordLoader } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { Section } from '../../../components/section';
import { StoredPhoto } from '../../../components/stored-photo';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import { useServiceQuery } from '../../../context/service-queries';
import { useFormatter } from '../../../context/use-formatter';
import { type BuildRecord, createBuildCard } from '../../../domain/commissions/build-card';
import type { Project } from '../../../domain/projects/project';
import { findBuildRecord } from '../../../services/commissions';
import { shareBuildCard } from '../../../services/documents';
import { ShareButton } from '../share-button';
import { WorkshopRow } from '../workshop/workshop-row';
import { FactsCard } from './facts-card';

export function BuildCardScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const query = useServiceQuery(['buildRecord', projectId], (services) =>
    findBuildRecord(services, projectId),
  );
  return (
    <RecordLoader query={query} noun="piece">
      {(record) => <BuildCardPreview record={record} />}
    </RecordLoader>
  );
}

function BuildCardPreview({ record }: { record: BuildRecord }): ReactNode {
  const { project, workshop } = record;
  const { options } = useFormatter();
  const { facts, steps, careNotes } = createBuildCard(record, options);
  return (
    <Screen
      title="Build card"
      footer={
        <ShareButton
          label="Share PDF"
          shareFile={(services) => shareBuildCard(services, record, options)}
        />
      }
    >
      <CoverPhoto project={project} />
      <Column gap="none">
        <Text role="heading" variant="heading" align="center">
          {project.name}
        </Text>
        <Text color="textSecondary" align="center">{`No. ${project.serialNumber}`}</Text>
      </Column>
      <ListCard>
        <WorkshopRow workshop={workshop} />
      </ListCard>
      {facts.length > 0 && <FactsCard facts={facts} />}
      {steps.length > 0 && (
        <Section title="Heat treatment">
          <FactsCard facts={steps} />
        </Section>
      )}
      <Section title="Care">
        <Card>
          {careNotes.map((note) => (
            <Text key={note}>{note}</Text>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

function CoverPhoto({ project }: { project: Project }): ReactNode {
  const placeholder = (
    <Column gap="sm" align="center" justify="center" style={styles.placeholder}>
      <ProjectTypeDrawing type={project.type} size={112} />
      <Text variant="small" color="textSecondary" align="center">
        The card prints without a picture until you add one on the Photos tab.
      </Text>
    </Column>
  );
  return (
    <Card style={styles.cover}>
      {project.coverFileName === null ? (
        placeholder
      ) : (
        <StoredPhoto
          fileName={project.coverFileName}
          description="Cover photo"
          fit="contain"
          fallback={placeholder}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 4 / 3, padding: 0, overflow: 'hidden' },
  placeholder: { flexGrow: 1, padding: SPACING.lg },
});
