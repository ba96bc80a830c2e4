import { Mutex } from 'async-mutex';
import { getHoldTimer, WARNING_LEAD_MS } from '../domain/heat-treatment/hold-timer';
import {
  getCurrentStep,
  getRunStepTitle,
  getRunTitle,
  type Run,
} from '../domain/heat-treatment/run';
import { findImminentQuench, getEndInstruction } from '../domain/heat-treatment/run-instructions';
import { listRuns } from './database/runs';
import type { LocalNotification } from './interfaces/notifications';
import type { Services } from './services';

/**
 * Alerts take their ids from a fixed pool, the soonest first, so that those of a deleted run can be
 * cancelled without knowing its id. The pool covers 12 simultaneous holds; iOS keeps 64 pending.
 */
const NOTIFICATION_IDS = Array.from({ length: 24 }, (_, index) => `run-timer-${index}`);

type RunAlert = Pick<LocalNotification, 'title' | 'body' | 'route'> & { time: number };

const syncMutex = new Mutex();

/** Makes the scheduled timer notifications match the database. It never rejects. */
export function syncRunNotifications(services: Services): Promise<void> {
  return syncMutex
    .runExclusive(() => replaceNotifications(services))
    .catch((error: unknown) => console.warn('Timer notifications were not synchronized', error));
}

/** It never rejects: without permission, a run still alerts in the app. */
export async function requestTimerPermission({ notifications }: Services): Promise<void> {
  await notifications
    .requestPermission()
    .catch((error: unknown) => console.warn('Notification permission request failed', error));
}

async function replaceNotifications(services: Services): Promise<void> {
  const { notifications, getCurrentTime } = services;
  const alerts = (await listRuns(services))
    .flatMap(listRunAlerts)
    .filter(({ time }) => time > getCurrentTime())
    .sort((first, second) => first.time - second.time);

  await Promise.all(
    NOTIFICATION_IDS.map((id, index) => {
      const alert = alerts[index];
      if (!alert) return notifications.cancel(id);
      const { time, ...content } = alert;
      return notifications.schedule({
        ...content,
        id,
        channel: 'timers',
        trigger: { type: 'time', time },
      });
    }),
  );
}

function listRunAlerts(run: Run): RunAlert[] {
  const { runStep } = getCurrentStep(run.steps);
  const timer = getHoldTimer(runStep);
  if (timer === null) return [];
  const stepTitle = getRunStepTitle(run.steps, runStep);
  const route = `/runs/${run.id}`;
  const preparation = findImminentQuench(run.steps) ? 'Get ready to quench.' : 'Get ready.';
  return [
    {
      time: timer.endsAt - WARNING_LEAD_MS,
      title: `${stepTitle}: one minute left`,
      body: `${getRunTitle(run)}. ${preparation}`,
      route,
    },
    {
      time: timer.endsAt,
      title: `${stepTitle}: time is up`,
      body: `${getRunTitle(run)}. ${getEndInstruction(run.steps)}`,
      route,
    },
  ];
}
