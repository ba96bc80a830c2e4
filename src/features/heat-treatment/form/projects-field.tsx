import { type ReactNode, useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { PickerRow } from '../../../components/form/picker-row';
import { Sheet } from '../../../components/sheet';
import { useProject } from '../../../context/project-queries';
import { useServices } from '../../../context/services-context';
import {
  applyProjectSelection,
  type BatchDraft,
  type BatchItemDraft,
} from '../../../domain/heat-treatment/batch';
import type { HeatTreatmentDefaults } from '../../../domain/heat-treatment/heat-treatment';
import { formatCount } from '../../../domain/text';
import { getHeatTreatmentDefaults } from '../../../services/heat-treatment-defaults';
import { ProjectPicker } from './project-picker';

type ProjectsFieldProps = {
  projectIds: string[];
  /** A saved record only moves to another project: it keeps its own steel and thickness. */
  isSavedRecord: boolean;
  onChange: (items: BatchItemDraft[]) => void;
};

export function ProjectsField({
  projectIds,
  isSavedRecord,
  onChange,
}: ProjectsFieldProps): ReactNode {
  const services = useServices();
  const { control, getValues, setValue, clearErrors } = useFormContext<BatchDraft>();
  const { errors } = useFormState({ control });
  const { data: firstProject } = useProject(projectIds[0] ?? '');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isBatch = projectIds.length > 1;

  function listDefaults(ids: string[]): Promise<HeatTreatmentDefaults[]> {
    return Promise.all(ids.map((projectId) => getHeatTreatmentDefaults(services, projectId)));
  }

  async function changeProjects(selectedIds: string[]): Promise<void> {
    const previous = await listDefaults(projectIds);
    const { items, steel } = applyProjectSelection(
      getValues(),
      previous,
      await listDefaults(selectedIds),
    );
    setValue('steel', steel);
    onChange(items);
  }

  function moveRecord([projectId = '']: string[]): void {
    onChange(getValues('items').map((item) => ({ ...item, projectId })));
  }

  async function selectProjects(selectedIds: string[]): Promise<void> {
    if (isSavedRecord) moveRecord(selectedIds);
    else await changeProjects(selectedIds);
    clearErrors('items');
    setIsPickerOpen(false);
  }

  return (
    <>
      <PickerRow
        label={isBatch ? 'Pieces' : 'Piece'}
        valueText={isBatch ? formatCount(projectIds.length, 'piece') : (firstProject?.name ?? '')}
        error={errors.items?.[0]?.projectId?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <Sheet
        title={isSavedRecord ? 'Choose a piece' : 'Choose pieces'}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        isFullHeight
      >
        <ProjectPicker
          initialIds={projectIds.filter((projectId) => projectId !== '')}
          isBatchAllowed={!isSavedRecord}
          onSelect={selectProjects}
        />
      </Sheet>
    </>
  );
}
