import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../../components/form/form-screen';
import { RecordLoader } from '../../../components/query-view';
import { useServiceMutation, useServiceQuery } from '../../../context/service-queries';
import { useToday } from '../../../context/today-context';
import {
  type HeatTreatment,
  type HeatTreatmentDefaults,
  heatTreatmentFormSchema,
} from '../../../domain/heat-treatment/heat-treatment';
import {
  addSkippedSections,
  createInitialStepDrafts,
} from '../../../domain/heat-treatment/step-drafts';
import { createLibraryChoice } from '../../../domain/steels/steel-choice';
import {
  createHeatTreatment,
  updateHeatTreatment,
} from '../../../services/database/heat-treatments';
import { getHeatTreatmentDefaults } from '../../../services/heat-treatment-defaults';
import { useHeatTreatment } from '../heat-treatment-queries';
import { HeatTreatmentFields } from './heat-treatment-fields';

export function NewHeatTreatmentScreen(): ReactNode {
  const { projectId = '', steelId } = useLocalSearchParams<{
    projectId?: string;
    steelId?: string;
  }>();
  const defaultsQuery = useServiceQuery(['heatTreatmentDefaults', projectId], (services) =>
    getHeatTreatmentDefaults(services, projectId),
  );
  return (
    <RecordLoader query={defaultsQuery} noun="piece">
      {(defaults) => (
        <NewHeatTreatmentForm
          defaults={steelId ? { ...defaults, steel: createLibraryChoice(steelId) } : defaults}
        />
      )}
    </RecordLoader>
  );
}

function NewHeatTreatmentForm({ defaults }: { defaults: HeatTreatmentDefaults }): ReactNode {
  const form = useForm({
    resolver: zodResolver(heatTreatmentFormSchema),
    defaultValues: {
      ...defaults,
      date: useToday(),
      steps: createInitialStepDrafts(),
      readings: [],
      note: '',
    },
  });
  const saveHeatTreatment = useServiceMutation(createHeatTreatment);
  return (
    <FormScreen
      title="New heat treatment"
      form={form}
      saveLabel="Save heat treatment"
      onSave={saveHeatTreatment}
      onSaved={(heatTreatmentId) => router.replace(`/heat-treatments/${heatTreatmentId}`)}
    >
      <HeatTreatmentFields isNew />
    </FormScreen>
  );
}

export function EditHeatTreatmentScreen(): ReactNode {
  const { heatTreatmentId } = useLocalSearchParams<{ heatTreatmentId: string }>();
  return (
    <RecordLoader query={useHeatTreatment(heatTreatmentId)} noun="heat treatment">
      {({ heatTreatment }) => <EditHeatTreatmentForm heatTreatment={heatTreatment} />}
    </RecordLoader>
  );
}

function EditHeatTreatmentForm({ heatTreatment }: { heatTreatment: HeatTreatment }): ReactNode {
  const form = useForm({
    resolver: zodResolver(heatTreatmentFormSchema),
    defaultValues: { ...heatTreatment, steps: addSkippedSections(heatTreatment.steps) },
  });
  const saveHeatTreatment = useServiceMutation(updateHeatTreatment);
  return (
    <FormScreen
      title="Edit heat treatment"
      form={form}
      saveLabel="Save heat treatment"
      onSave={(input) => saveHeatTreatment(heatTreatment, input)}
    >
      <HeatTreatmentFields isNew={false} />
    </FormScreen>
  );
}
