import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Notice } from '../../../components/banner';
import { ListCard } from '../../../components/card';
import { useDialogs } from '../../../components/dialogs/dialog-context';
import { ActionRow } from '../../../components/list-row';
import { QueryView } from '../../../components/query-view';
import { Sheet } from '../../../components/sheet';
import { useServiceQuery } from '../../../context/service-queries';
import { useFormatter } from '../../../context/use-formatter';
import {
  listScheduleOptions,
  type ScheduleOption,
} from '../../../domain/heat-treatment/schedule-options';
import { hasSteel, isOtherSteel } from '../../../domain/heat-treatment/steel-match';
import {
  addSkippedSections,
  hasStepInput,
  type ScheduleDraft,
  type StepDraft,
} from '../../../domain/heat-treatment/step-drafts';
import { getSteelName } from '../../../domain/steels/steel-choice';
import { getOwnSchedules } from '../../../services/own-schedules';
import { ScheduleOptionList } from './schedule-option-list';

const REPLACE_CONFIRMATION = {
  title: 'Replace your steps?',
  message: 'The schedule that you load replaces the steps in this form.',
  confirmLabel: 'Replace',
};

export function ScheduleLoader({ onLoad }: { onLoad: (steps: StepDraft[]) => void }): ReactNode {
  const { options } = useFormatter();
  const { confirmAction } = useDialogs();
  const { control, getValues, setValue } = useFormContext<ScheduleDraft>();
  const [steel, scheduleSteel] = useWatch({ control, name: ['steel', 'scheduleSteel'] });
  const optionsQuery = useServiceQuery(['scheduleOptions', steel, options], async (services) =>
    listScheduleOptions(steel, await getOwnSchedules(services, steel), options),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [confirmation, setConfirmation] = useState<string | null>(null);

  async function offerSchedules(): Promise<void> {
    Keyboard.dismiss();
    const { data } = await optionsQuery.refetch();
    const offered = data ? [...data.matching, ...data.otherSteels] : [];
    const isReplacing = data === undefined || offered.length > 0;
    if (
      isReplacing &&
      hasStepInput(getValues('steps')) &&
      !(await confirmAction(REPLACE_CONFIRMATION))
    )
      return;
    if (offered.length === 1 && offered[0]?.source === 'library') loadSchedule(offered[0]);
    else setIsSheetOpen(true);
  }

  function loadSchedule(option: ScheduleOption): void {
    if (!hasSteel(steel)) setValue('steel', option.steel);
    setValue('scheduleSteel', option.steel);
    onLoad(addSkippedSections(option.steps));
    setConfirmation(option.confirmation);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListCard>
        <ActionRow icon={BookOpen} label="Load schedule" onPress={offerSchedules} />
      </ListCard>
      {confirmation !== null && <Notice tone="textSecondary" message={confirmation} />}
      {scheduleSteel && isOtherSteel(scheduleSteel, steel) && (
        <Notice
          tone="warning"
          message={`These steps were written for ${getSteelName(scheduleSteel)}, not ${getSteelName(steel)}.`}
        />
      )}
      <Sheet title="Load schedule" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <QueryView query={optionsQuery}>
          {(scheduleOptions) => (
            <ScheduleOptionList {...scheduleOptions} steel={steel} onSelect={loadSchedule} />
          )}
        </QueryView>
      </Sheet>
    </>
  );
}
