import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner, Notice } from '../../../components/banner';
import { RecordLoader } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { ScrollPane } from '../../../components/scroll-pane';
import { useFormatter } from '../../../context/use-formatter';
import { useWakeLock } from '../../../context/use-wake-lock';
import { getCurrentStep, getRunTitle, type Run } from '../../../domain/heat-treatment/run';
import {
  findImminentQuench,
  getTemperReminder,
} from '../../../domain/heat-treatment/run-instructions';
import { listRunWarnings } from '../../../domain/heat-treatment/run-warnings';
import { ActiveRunBars } from './active-run-bars';
import { AlertSettingsCard } from './alert-settings-card';
import { CurrentStepCard } from './current-step-card';
import { QuenchCheckCard } from './quench-check-card';
import { RunControls } from './run-controls';
import { RunItemList, RunStepList } from './run-lists';
import { RunMenu } from './run-menu';
import { useRun } from './run-queries';

export function RunScreen(): ReactNode {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return (
    <RecordLoader query={useRun(runId)} noun="run">
      {(run) => <RunView run={run} />}
    </RecordLoader>
  );
}

function RunView({ run }: { run: Run }): ReactNode {
  useWakeLock();
  const { options } = useFormatter();
  const quench = findImminentQuench(run.steps);
  const reminder = getTemperReminder(run.steps);
  return (
    <Screen
      title={getRunTitle(run)}
      isScrollable={false}
      actions={<RunMenu run={run} />}
      footer={<RunControls run={run} />}
    >
      <ActiveRunBars openRunId={run.id} />
      {/* The key scrolls back to the top for each new step. */}
      <ScrollPane key={getCurrentStep(run.steps).index}>
        {reminder && <Banner tone="warning" {...reminder} />}
        <CurrentStepCard steps={run.steps} />
        {listRunWarnings(run, options).map((message) => (
          <Notice key={message} tone="warning" message={message} />
        ))}
        {quench && <QuenchCheckCard medium={quench.medium} />}
        <AlertSettingsCard />
        <RunStepList run={run} />
        <RunItemList run={run} />
      </ScrollPane>
    </Screen>
  );
}
