import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { Card } from '../../components/card';
import { TextPromptSheet } from '../../components/form/text-prompt-sheet';
import { Column } from '../../components/layout';
import { ActionRow } from '../../components/list-row';
import { NoteCard } from '../../components/note-card';
import { QueryView } from '../../components/query-view';
import { SPACING } from '../../components/theme';
import { useServiceMutation } from '../../context/service-queries';
import type { Project } from '../../domain/projects/project';
import { type Stage, stageTitleSchema } from '../../domain/projects/stage';
import { addStage } from '../../services/database/stages';
import { HeatTreatmentLink } from './heat-treatment-link';
import { useReorderStages, useStages } from './stage-queries';
import { StageRow } from './stage-row';
import { WorkSummary } from './work-summary';

export function StagesTab({ project }: { project: Project }): ReactNode {
  return (
    <QueryView query={useStages(project.id)}>
      {(stages) => <StageList project={project} stages={stages} />}
    </QueryView>
  );
}

function StageList({ project, stages }: { project: Project; stages: Stage[] }): ReactNode {
  const saveOrder = useReorderStages(project.id);
  const isInProgress = project.status !== 'done' && project.status !== 'abandoned';
  const nextStage = isInProgress ? stages.find((stage) => stage.completedDate === null) : undefined;

  function moveStage(fromIndex: number, toIndex: number): void {
    void saveOrder(reorderItems(stages, fromIndex, toIndex));
  }

  return (
    <ReorderableList
      data={stages}
      keyExtractor={({ id }) => id}
      onReorder={({ from, to }) => moveStage(from, to)}
      renderItem={({ item, index }) => (
        <StageRow
          projectId={project.id}
          stage={item}
          index={index}
          stageCount={stages.length}
          isNext={item === nextStage}
          onMove={moveStage}
        />
      )}
      ListHeaderComponent={
        <Column>
          <WorkSummary projectId={project.id} />
          <HeatTreatmentLink project={project} />
        </Column>
      }
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={<StageListFooter project={project} />}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    />
  );
}

function StageListFooter({ project }: { project: Project }): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const saveStage = useServiceMutation(addStage);
  return (
    <Column>
      <Card style={styles.lastRow}>
        <ActionRow icon={Plus} label="Add stage" onPress={() => setIsAdding(true)} />
      </Card>
      <NoteCard title="Technique" text={project.technique} />
      <NoteCard title="Notes" text={project.notes} />
      {isAdding && (
        <TextPromptSheet
          title="New stage"
          label="Stage name"
          initialText=""
          schema={stageTitleSchema}
          onSave={(title) => saveStage(project.id, title)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
  lastRow: { paddingVertical: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});
