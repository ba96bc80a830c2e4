import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Badge } from '../../../components/badge';
import { ListCard } from '../../../components/card';
import { IconTile } from '../../../components/icon';
import { ListRow } from '../../../components/list-row';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { useFormatter } from '../../../context/use-formatter';
import { formatStep } from '../../../domain/heat-treatment/format-step';
import {
  getCurrentStep,
  getEffectiveStep,
  getRunStepTitle,
  type Run,
} from '../../../domain/heat-treatment/run';
import type { RunStep } from '../../../domain/heat-treatment/run-step';
import { hasStepInput } from '../../../domain/heat-treatment/step-drafts';
import type { UnitOptions } from '../../../domain/units/units';
import { formatProjectDetails } from '../format-project-details';
import { STEP_ICONS } from '../step-icons';

export function RunStepList({ run }: { run: Run }): ReactNode {
  const { options } = useFormatter();
  const currentIndex = getCurrentStep(run.steps).index;
  return (
    <Section
      title={`Step ${currentIndex + 1} of ${run.steps.length}`}
      accessory={
        <Text variant="caption" color="textSecondary">
          Tap a step to correct it
        </Text>
      }
    >
      <ListCard>
        {run.steps.map((runStep, index) => (
          <ListRow
            key={index}
            leading={<StepIcon runStep={runStep} isCurrent={index === currentIndex} />}
            title={getRunStepTitle(run.steps, runStep)}
            subtitle={describeRunStep(runStep, options)}
            trailing={index === currentIndex ? <Badge label="Now" color="accent" /> : undefined}
            onPress={() => router.navigate(`/runs/${run.id}/steps/${index}/edit`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function StepIcon({ runStep, isCurrent }: { runStep: RunStep; isCurrent: boolean }): ReactNode {
  if (runStep.endedAt !== null && !runStep.isSkipped)
    return <IconTile icon={Check} color="success" />;
  return (
    <IconTile icon={STEP_ICONS[runStep.step.type]} color={isCurrent ? 'accent' : 'textSecondary'} />
  );
}

function describeRunStep(runStep: RunStep, options: UnitOptions): string | undefined {
  if (runStep.isSkipped) return 'Skipped';
  const step = getEffectiveStep(runStep);
  return hasStepInput([step]) ? formatStep(step, options) : undefined;
}

export function RunItemList({ run }: { run: Run }): ReactNode {
  const { formatLength } = useFormatter();
  return (
    <Section title={run.items.length === 1 ? 'Piece' : 'Pieces'}>
      <ListCard>
        {run.items.map(({ projectId, projectName, serialNumber, steel, thicknessMm }) => (
          <ListRow
            key={projectId}
            title={projectName}
            subtitle={formatProjectDetails(serialNumber, steel)}
            trailing={<Text weight="semibold">{formatLength(thicknessMm)}</Text>}
          />
        ))}
      </ListCard>
    </Section>
  );
}
