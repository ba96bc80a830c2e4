import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { PickerRow } from '../../../components/form/picker-row';
import { Sheet } from '../../../components/sheet';
import { useProject } from '../../../context/project-queries';
import { useServices } from '../../../context/services-context';
import type { HeatTreatmentDraft } from '../../../domain/heat-treatment/heat-treatment';
import { getSteelName } from '../../../domain/steels/steel-choice';
import { getHeatTreatmentDefaults } from '../../../services/heat-treatment-defaults';
import { ProjectPicker } from './project-picker';

export function ProjectField({ shouldApplyDefaults }: { shouldApplyDefaults: boolean }): ReactNode {
  const services = useServices();
  const { control, getValues, setValue } = useFormContext<HeatTreatmentDraft>();
  const { field, fieldState } = useController({ control, name: 'projectId' });
  const { data: project } = useProject(field.value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  /** Takes the project's steel and thickness, except where the user has chosen their own. */
  async function applyDefaults(projectId: string): Promise<void> {
    const previous = await getHeatTreatmentDefaults(services, field.value);
    const next = await getHeatTreatmentDefaults(services, projectId);
    if (getSteelName(getValues('steel')) === getSteelName(previous.steel))
      setValue('steel', next.steel);
    if (getValues('thicknessMm') === previous.thicknessMm)
      setValue('thicknessMm', next.thicknessMm);
  }

  async function selectProject(projectId: string): Promise<void> {
    if (shouldApplyDefaults) await applyDefaults(projectId);
    field.onChange(projectId);
    setIsPickerOpen(false);
  }

  return (
    <>
      <PickerRow
        label="Piece"
        valueText={project?.name ?? ''}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <Sheet
        title="Choose a piece"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        isFullHeight
      >
        <ProjectPicker onSelect={selectProject} />
      </Sheet>
    </>
  );
}
