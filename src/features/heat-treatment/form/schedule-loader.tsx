import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Notice } from '../../../components/banner';
import { ListCard } from '../../../components/card';
import { useDialogs } from '../../../components/dialogs/dialog-context';
import { ActionRow } from '../../../components/list-row';
import { useSettings } from '../../../context/settings-context';
import {
  getLibrarySchedule,
  listEstimatedScheduleFigures,
} from '../../../domain/heat-treatment/library-schedule';
import {
  addSkippedSections,
  hasStepInput,
  type ScheduleDraft,
  type StepDraft,
} from '../../../domain/heat-treatment/step-drafts';
import type { Steel } from '../../../domain/steels/steel';
import { findSteel } from '../../../domain/steels/steel-library';

export function ScheduleLoader({ onLoad }: { onLoad: (steps: StepDraft[]) => void }): ReactNode {
  const { getValues } = useFormContext<ScheduleDraft>();
  const { unitSystem } = useSettings();
  const { confirmAction, showMessage } = useDialogs();
  const [loadedSteel, setLoadedSteel] = useState<Steel | null>(null);

  async function loadSchedule(): Promise<void> {
    const steel = findSteel(getValues('steel').id);
    if (!steel)
      return showMessage(
        'No schedule to load',
        'Choose a steel from the library first, or enter your own steps.',
      );
    if (!steel.hardening)
      return showMessage('No schedule to load', `${steel.grade} has too little carbon to harden.`);

    const shouldLoad =
      !hasStepInput(getValues('steps')) ||
      (await confirmAction({
        title: 'Replace your steps?',
        message: `The schedule for ${steel.grade} replaces the steps in this form.`,
        confirmLabel: 'Replace',
      }));
    if (!shouldLoad) return;
    onLoad(addSkippedSections(getLibrarySchedule(steel, unitSystem)));
    setLoadedSteel(steel);
  }

  return (
    <>
      <ListCard>
        <ActionRow icon={BookOpen} label="Load schedule" onPress={loadSchedule} />
      </ListCard>
      {loadedSteel && <Notice tone="textSecondary" message={describeLoadedSchedule(loadedSteel)} />}
    </>
  );
}

function describeLoadedSchedule(steel: Steel): string {
  const estimatedFigures = listEstimatedScheduleFigures(steel);
  const estimateNote =
    estimatedFigures.length > 0 ? ` Estimated, not sourced: ${estimatedFigures.join(', ')}.` : '';
  return `Loaded the schedule for ${steel.grade}. Change whatever you did differently.${estimateNote}`;
}
