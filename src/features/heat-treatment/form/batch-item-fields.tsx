import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/card';
import { NumberField } from '../../../components/form/number-field';
import { TextField } from '../../../components/form/text-field';
import { ListRow } from '../../../components/list-row';
import { ProjectThumbnail } from '../../../components/project-thumbnail';
import { SPACING } from '../../../components/theme';
import { useProject } from '../../../context/project-queries';
import { LENGTH_RULE } from '../../../domain/dimensions';
import {
  type BatchDraft,
  type BatchItemDraft,
  getItemSteel,
} from '../../../domain/heat-treatment/batch';
import { formatProjectDetails } from '../format-project-details';
import { type ItemFieldProps, ReadingsEditor } from './readings-editor';

type BatchItemCardProps = { item: BatchItemDraft; itemIndex: number; hasReadings: boolean };

/** The values that one project of a batch does not share with the others. */
export function BatchItemCard({ item, itemIndex, hasReadings }: BatchItemCardProps): ReactNode {
  const batchSteel = useWatch<BatchDraft, 'steel'>({ name: 'steel' });
  const { data: project } = useProject(item.projectId);
  if (!project) return null;
  const fieldProps = { itemIndex, labelSuffix: `, No. ${project.serialNumber}` };
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<ProjectThumbnail project={project} size={44} />}
        title={project.name}
        subtitle={formatProjectDetails(project.serialNumber, getItemSteel(item.steel, batchSteel))}
      />
      <ThicknessField {...fieldProps} />
      {hasReadings && <ReadingsEditor {...fieldProps} />}
      <NoteField {...fieldProps} />
    </Card>
  );
}

export function ThicknessField({ itemIndex, labelSuffix = '' }: ItemFieldProps): ReactNode {
  const { control } = useFormContext<BatchDraft>();
  return (
    <NumberField
      control={control}
      name={`items.${itemIndex}.thicknessMm`}
      label="Thickness at the quench"
      accessibleLabel={`Thickness at the quench${labelSuffix}`}
      rule={LENGTH_RULE}
    />
  );
}

export function NoteField({ itemIndex, labelSuffix = '' }: ItemFieldProps): ReactNode {
  const { control } = useFormContext<BatchDraft>();
  return (
    <TextField
      control={control}
      name={`items.${itemIndex}.note`}
      label="Note"
      aria-label={`Note${labelSuffix}`}
      placeholder="Warp, oil temperature, anything to remember"
      multiline
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
