import type { ReactNode } from 'react';
import { AppShell } from '../features/shell/app-shell';
import { RootStack } from '../features/shell/root-stack';

export { CrashScreen as ErrorBoundary } from '../features/shell/failure-screens';

/** Puts the tabs under any screen that a link or a notification opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <RootStack />
    </AppShell>
  );
}
