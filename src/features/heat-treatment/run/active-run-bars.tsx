import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactNode, useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityBar } from '../../../components/activity-bar';
import { RADII } from '../../../components/theme';
import { useServiceQuery } from '../../../context/service-queries';
import { useServices } from '../../../context/services-context';
import { useCurrentTime } from '../../../context/use-current-time';
import { useForegroundEffect } from '../../../context/use-foreground-effect';
import { getHoldTimer } from '../../../domain/heat-treatment/hold-timer';
import {
  getCurrentStep,
  getRunStepTitle,
  getRunTitle,
  type Run,
} from '../../../domain/heat-treatment/run';
import { formatCountdown } from '../../../domain/heat-treatment/run-display';
import { getTemperReminder } from '../../../domain/heat-treatment/run-instructions';
import { joinDetails } from '../../../domain/text';
import { listRuns } from '../../../services/database/runs';
import { syncRunNotifications } from '../../../services/run-notifications';
import { STEP_ICONS } from '../step-icons';
import { useHoldAlert } from './use-hold-alert';

type ActiveRunBarsProps = {
  /** The run whose screen shows the bars. It alerts like the others, but has no bar. */
  openRunId?: string;
};

/** One bar for each run in progress. Each alerts in the app as its hold ends. */
export function ActiveRunBars({ openRunId }: ActiveRunBarsProps): ReactNode {
  const { data: runs = [] } = useServiceQuery(['runs'], listRuns);
  useNotificationSync(runs.length > 0);
  return runs.map((run) => <RunBar key={run.id} run={run} openRunId={openRunId} />);
}

/** A force stop clears Android's alarms, and a changed permission applies only to new ones. */
function useNotificationSync(hasRuns: boolean): void {
  const services = useServices();
  const syncNotifications = useCallback(() => {
    if (hasRuns) void syncRunNotifications(services);
  }, [hasRuns, services]);
  useEffect(syncNotifications, [syncNotifications]);
  useForegroundEffect(syncNotifications);
}

function RunBar({ run, openRunId }: ActiveRunBarsProps & { run: Run }): ReactNode {
  const currentTime = useCurrentTime();
  const { runStep } = getCurrentStep(run.steps);
  useHoldAlert(run.id, runStep, currentTime);
  if (run.id === openRunId) return null;

  const { detail, isDue } = getBarStatus(run, currentTime);
  const isOnRunScreen = openRunId !== undefined;
  const route = `/runs/${run.id}`;
  return (
    <View style={isOnRunScreen ? styles.insetBar : styles.stackedBar}>
      <ActivityBar
        icon={isDue ? BellRing : STEP_ICONS[runStep.step.type]}
        title={joinDetails([getRunStepTitle(run.steps, runStep), getRunTitle(run)])}
        detail={detail}
        color={isDue ? 'accent' : 'warning'}
        onPress={() => (isOnRunScreen ? router.replace(route) : router.navigate(route))}
      />
    </View>
  );
}

function getBarStatus({ steps }: Run, currentTime: number): { detail: string; isDue: boolean } {
  if (getTemperReminder(steps)) return { detail: 'Now', isDue: true };
  const timer = getHoldTimer(getCurrentStep(steps).runStep);
  if (timer === null) return { detail: 'Ready', isDue: false };
  if (currentTime >= timer.endsAt) return { detail: 'Time is up', isDue: true };
  return { detail: formatCountdown(timer, currentTime), isDue: false };
}

const styles = StyleSheet.create({
  stackedBar: { marginTop: 1 },
  insetBar: { borderRadius: RADII.button, overflow: 'hidden' },
});
