import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/button';
import { useDialogs } from '../../../components/dialogs/dialog-context';
import { IconButton } from '../../../components/icon-button';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { useDebouncedValue } from '../../../components/use-debounced-value';
import { useCurrentTime } from '../../../context/use-current-time';
import { useFormatter } from '../../../context/use-formatter';
import {
  getElapsedMinutes,
  getPlannedDurationMs,
  getStepPhase,
  MS_PER_MINUTE,
} from '../../../domain/heat-treatment/hold-timer';
import { getCurrentStep, type Run } from '../../../domain/heat-treatment/run';
import type { RunStep } from '../../../domain/heat-treatment/run-step';
import { useRunDispatch } from './run-queries';

const EARLY_END_CONFIRMATION = {
  title: 'End this hold early?',
  message: 'The record gets the time that it really had.',
  confirmLabel: 'End it now',
  cancelLabel: 'Keep holding',
};

export function RunControls({ run }: { run: Run }): ReactNode {
  const { formatDuration } = useFormatter();
  const { confirmAction } = useDialogs();
  const dispatchAction = useRunDispatch(run.id);
  const currentTime = useCurrentTime();
  const { runStep, index: stepIndex } = getCurrentStep(run.steps);
  const { startedAt } = runStep;
  const phase = getStepPhase(runStep, currentTime);
  const stateKey = `${stepIndex}:${startedAt}`;
  // The next button appears under the finger, so it must ignore the second half of a double tap.
  const isDisabled = useDebouncedValue(stateKey) !== stateKey;
  const buttonProps = { isDisabled, isFlexible: true };

  const completeAsPlanned = (): unknown =>
    dispatchAction({ type: 'complete', stepIndex, duration: 'planned' });
  const completeNow = (): unknown =>
    dispatchAction({ type: 'complete', stepIndex, duration: 'elapsed' });

  async function confirmEarlyEnd(): Promise<void> {
    if (await confirmAction(EARLY_END_CONFIRMATION)) completeNow();
  }

  return (
    <>
      {phase === 'overrun' && (
        <Text weight="semibold" align="center">
          When did it come out?
        </Text>
      )}
      <Row gap="sm" align="stretch" style={styles.buttons}>
        {stepIndex > 0 && startedAt === null && (
          <Column justify="center">
            <IconButton
              icon={Undo2}
              label="Back one step"
              isDisabled={isDisabled}
              onPress={() => dispatchAction({ type: 'reopen', stepIndex: stepIndex - 1 })}
            />
          </Column>
        )}
        {phase === 'ready' && (
          <Button
            {...buttonProps}
            icon={Play}
            label="Start timer"
            onPress={() => dispatchAction({ type: 'start_timer', stepIndex })}
          />
        )}
        {phase === 'holding' && (
          <Button
            {...buttonProps}
            label="End early"
            variant="secondary"
            onPress={confirmEarlyEnd}
          />
        )}
        {phase === 'last_minute' && (
          <Button {...buttonProps} label="End now" variant="secondary" onPress={completeNow} />
        )}
        {(phase === 'untimed' || phase === 'ended') && (
          <Button
            {...buttonProps}
            icon={Check}
            label={getCompletionLabel(run.steps)}
            variant={phase === 'ended' ? 'contrast' : 'primary'}
            onPress={completeAsPlanned}
          />
        )}
        {phase === 'overrun' && startedAt !== null && (
          <>
            <Button
              {...buttonProps}
              label={`On time\n${formatDuration(getPlannedDurationMs(runStep) / MS_PER_MINUTE)}`}
              variant="contrast"
              onPress={completeAsPlanned}
            />
            <Button
              {...buttonProps}
              label={`Just now\n${formatDuration(getElapsedMinutes(startedAt, currentTime))}`}
              variant="contrast"
              onPress={completeNow}
            />
          </>
        )}
      </Row>
    </>
  );
}

function getCompletionLabel(steps: RunStep[]): string {
  const { runStep, index } = getCurrentStep(steps);
  const nextStep = steps[index + 1]?.step;
  if (!nextStep) return 'Finish and save';
  if (runStep.step.type === 'quench') return 'Quenched';
  return nextStep.type === 'quench' ? 'On to the quench' : 'Next step';
}

const styles = StyleSheet.create({ buttons: { minHeight: 76 } });
