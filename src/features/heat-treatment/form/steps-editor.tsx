import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { ListCard } from '../../../components/card';
import { useDialogs } from '../../../components/dialogs/dialog-context';
import { getMoveActions } from '../../../components/dialogs/move-actions';
import { ActionRow } from '../../../components/list-row';
import { useFormatter } from '../../../context/use-formatter';
import { STEP_TYPE_LABELS, STEP_TYPES, type StepType } from '../../../domain/heat-treatment/step';
import {
  createStepDraft,
  getInsertionIndex,
  getStepTitle,
  isAtCycleLimit,
  isPerformed,
  type ScheduleDraft,
} from '../../../domain/heat-treatment/step-drafts';
import { listWarnings } from '../../../domain/heat-treatment/warnings';
import { findSteel } from '../../../domain/steels/steel-library';
import { STEP_ICONS } from '../step-icons';
import { WarningList } from '../warning-list';
import { HoldStepFields } from './hold-step-fields';
import { QuenchStepFields } from './quench-step-fields';
import { ScheduleLoader } from './schedule-loader';
import { StepCard } from './step-card';

/** Edits the ordered `steps` of the enclosing form, and judges them against its `steel`. */
export function StepsEditor(): ReactNode {
  const { options } = useFormatter();
  const { showMenu } = useDialogs();
  const { control, setValue } = useFormContext<ScheduleDraft>();
  const { fields, insert, move, remove, replace } = useFieldArray({ control, name: 'steps' });
  const [steel, steps] = useWatch({ control, name: ['steel', 'steps'] });
  const warnings = listWarnings({ steel: findSteel(steel.id), steps, readings: [] }, options);

  function addStep(type: StepType): void {
    const skippedIndex = steps.findIndex((step) => step.type === type && !isPerformed(step));
    if (skippedIndex >= 0) setValue(`steps.${skippedIndex}.cycleCount`, 1, { shouldDirty: true });
    else insert(getInsertionIndex(steps, type), createStepDraft(type));
  }

  function openAddMenu(): void {
    const availableTypes = STEP_TYPES.filter((type) => !isAtCycleLimit(steps, type));
    showMenu(
      'Add a step',
      availableTypes.map((type) => ({
        label: STEP_TYPE_LABELS[type],
        icon: STEP_ICONS[type],
        onSelect: () => addStep(type),
      })),
    );
  }

  return (
    <>
      <ScheduleLoader onLoad={replace} />
      {fields.map(({ id, type }, index) => {
        const title = getStepTitle(fields, index);
        const stepWarnings = warnings.filter(({ stepIndex }) => stepIndex === index);
        const removeAction = {
          label: 'Remove step',
          icon: Trash,
          isDestructive: true,
          onSelect: () => remove(index),
        };
        return (
          <StepCard
            key={id}
            type={type}
            title={title}
            actions={[...getMoveActions(index, fields.length, move), removeAction]}
          >
            {type === 'quench' ? (
              <QuenchStepFields index={index} title={title} steps={steps} />
            ) : (
              <HoldStepFields
                index={index}
                type={type}
                title={title}
                steps={steps}
                hasWarning={stepWarnings.length > 0}
              />
            )}
            <WarningList warnings={stepWarnings} />
          </StepCard>
        );
      })}
      <ListCard>
        <ActionRow icon={Plus} label="Add step" onPress={openAddMenu} />
      </ListCard>
    </>
  );
}
