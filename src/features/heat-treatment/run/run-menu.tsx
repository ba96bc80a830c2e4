import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { MenuAction } from '../../../components/dialogs/dialog-content';
import { useDialogs } from '../../../components/dialogs/dialog-context';
import { MenuButton } from '../../../components/dialogs/menu-button';
import { useReportedMutation } from '../../../components/dialogs/use-reported-mutation';
import { navigateBack } from '../../../components/navigate-back';
import { useCurrentTime } from '../../../context/use-current-time';
import { getStepPhase } from '../../../domain/heat-treatment/hold-timer';
import { getCurrentStep, listPerformedSteps, type Run } from '../../../domain/heat-treatment/run';
import { cancelRun, finishRunEarly } from '../../../services/runs';
import { getBatchRoute } from '../batch/batch-route';
import { leaveFinishedRun, useRunDispatch } from './run-queries';

export function RunMenu({ run }: { run: Run }): ReactNode {
  const actions = [...useStepActions(run), ...useEarlyFinishActions(run), useCancelAction(run.id)];
  return <MenuButton title="Timed run" actions={actions} />;
}

function useStepActions(run: Run): MenuAction[] {
  const dispatchAction = useRunDispatch(run.id);
  const { runStep, index: stepIndex } = getCurrentStep(run.steps);
  return [
    {
      label: 'Correct this step',
      icon: Pencil,
      onSelect: () => router.navigate(`/runs/${run.id}/steps/${stepIndex}/edit`),
    },
    runStep.startedAt === null
      ? {
          label: 'Skip this step',
          icon: SkipForward,
          onSelect: () => dispatchAction({ type: 'skip', stepIndex }),
        }
      : {
          label: 'Reset the timer',
          icon: Undo2,
          onSelect: () => dispatchAction({ type: 'reset_timer', stepIndex }),
        },
  ];
}

function useEarlyFinishActions(run: Run): MenuAction[] {
  const { confirmAction, showMenu } = useDialogs();
  const currentTime = useCurrentTime();
  const saveItems = useReportedMutation(async (services, projectIds: string[]) => {
    const recordIds = await finishRunEarly(services, run.id, projectIds);
    if (projectIds.length === run.items.length) leaveFinishedRun(recordIds);
    else router.navigate(getBatchRoute(recordIds));
  });

  async function confirmAndSave(title: string, projectIds: string[]): Promise<void> {
    const message = 'The steps done so far are saved as the record. The rest are left out of it.';
    if (await confirmAction({ title, message, confirmLabel: 'Save what is done' }))
      await saveItems(projectIds);
  }

  const removalActions = run.items.map(({ projectId, projectName, serialNumber }): MenuAction => ({
    label: `No. ${serialNumber} · ${projectName}`,
    icon: LogOut,
    onSelect: () => confirmAndSave(`Take out No. ${serialNumber}?`, [projectId]),
  }));
  const finishAction: MenuAction = {
    label: 'Finish here',
    icon: Flag,
    onSelect: () =>
      confirmAndSave(
        'Finish this run here?',
        run.items.map(({ projectId }) => projectId),
      ),
  };
  const removeAction: MenuAction = {
    label: 'Take a piece out',
    icon: LogOut,
    onSelect: () => showMenu('Take a piece out', removalActions),
  };

  // An overrun hold has no known duration until the user says when the steel came out.
  const isOverrun = getStepPhase(getCurrentStep(run.steps).runStep, currentTime) === 'overrun';
  if (isOverrun || listPerformedSteps(run.steps, currentTime).length === 0) return [];
  return run.items.length > 1 ? [removeAction, finishAction] : [finishAction];
}

function useCancelAction(runId: string): MenuAction {
  const { confirmAction } = useDialogs();
  const deleteRun = useReportedMutation(cancelRun);

  async function confirmAndCancel(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Cancel this run?',
      message: 'Its timer stops, and none of its steps are recorded.',
      confirmLabel: 'Discard the run',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    if (isConfirmed && (await deleteRun(runId))) navigateBack();
  }

  return { label: 'Cancel run', icon: X, isDestructive: true, onSelect: confirmAndCancel };
}
