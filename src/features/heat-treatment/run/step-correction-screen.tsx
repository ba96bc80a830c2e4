import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Notice } from '../../../components/banner';
import { Card } from '../../../components/card';
import { FormScreen } from '../../../components/form/form-screen';
import { NumberField } from '../../../components/form/number-field';
import { NotFound, RecordLoader } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { useServiceMutation } from '../../../context/service-queries';
import { isTimedStep } from '../../../domain/heat-treatment/hold-timer';
import {
  getCurrentStep,
  getEffectiveStep,
  getRunStepTitle,
  type Run,
} from '../../../domain/heat-treatment/run';
import { stepCorrectionSchema } from '../../../domain/heat-treatment/run-actions';
import type { RunStep } from '../../../domain/heat-treatment/run-step';
import { HOLD_RULE, STEP_TYPE_LABELS } from '../../../domain/heat-treatment/step';
import { updateRun } from '../../../services/runs';
import { HoldStepFields } from '../form/hold-step-fields';
import { QuenchStepFields } from '../form/quench-step-fields';
import { useRun } from './run-queries';

export function StepCorrectionScreen(): ReactNode {
  const { runId, stepIndex } = useLocalSearchParams<{ runId: string; stepIndex: string }>();
  return (
    <RecordLoader query={useRun(runId)} noun="run">
      {(run) => {
        const runStep = run.steps[Number(stepIndex)];
        if (runStep) return <StepCorrectionForm run={run} runStep={runStep} />;
        return (
          <Screen isScrollable={false}>
            <NotFound noun="step" />
          </Screen>
        );
      }}
    </RecordLoader>
  );
}

function StepCorrectionForm({ run, runStep }: { run: Run; runStep: RunStep }): ReactNode {
  const form = useForm({
    resolver: zodResolver(stepCorrectionSchema),
    defaultValues: { steps: [getEffectiveStep(runStep)], elapsedMinutes: null },
  });
  const saveRun = useServiceMutation(updateRun);
  const stepIndex = run.steps.indexOf(runStep);
  const isCurrent = stepIndex === getCurrentStep(run.steps).index;
  const { type } = runStep.step;
  const fieldProps = {
    index: 0,
    title: STEP_TYPE_LABELS[type],
    steps: useWatch({ control: form.control, name: 'steps' }),
  };

  return (
    <FormScreen
      title={getRunStepTitle(run.steps, runStep)}
      form={form}
      saveLabel={runStep.isSkipped ? 'Save as done' : 'Save step'}
      onSave={({ steps: [step], elapsedMinutes }) =>
        saveRun(run.id, { type: 'correct', stepIndex, step, elapsedMinutes })
      }
    >
      <Card>
        {type === 'quench' ? (
          <QuenchStepFields {...fieldProps} />
        ) : (
          <HoldStepFields {...fieldProps} type={type} isSingleCycle />
        )}
      </Card>
      {isCurrent && isTimedStep(runStep) && (
        <Card>
          <NumberField
            control={form.control}
            name="elapsedMinutes"
            label="Time held so far"
            placeholder="Only if the timer is wrong"
            rule={HOLD_RULE}
          />
        </Card>
      )}
      <Notice tone="textSecondary" message="This changes the run and its record, never a recipe." />
    </FormScreen>
  );
}
