import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';
import { Button } from '../../components/button';
import { EmptyState, IconMedallion } from '../../components/empty-state';
import { NotFound } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { useServices } from '../../context/services-context';
import { NewerDatabaseError } from '../../services/database/migrate';

export function StartupFailureScreen({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}): ReactNode {
  if (error instanceof NewerDatabaseError) {
    return (
      <FailureScreen
        title="Update Pritchel"
        message="A newer version of the app wrote this journal. It is untouched, and opens again once you update."
        onRetry={onRetry}
      />
    );
  }
  return (
    <FailureScreen
      title="Your journal did not open"
      message="Nothing has been erased. Free some space on your phone and try again. Do not uninstall the app: that deletes the journal."
      onRetry={onRetry}
    />
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { hideSplashScreen } = useServices();
  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);
  return (
    <FailureScreen
      title="Something went wrong"
      message="This screen stopped working. Everything that you saved is still in your journal."
      onRetry={retry}
    />
  );
}

export function UnknownRouteScreen(): ReactNode {
  return (
    <Screen isScrollable={false}>
      <NotFound noun="page" />
    </Screen>
  );
}

function FailureScreen({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry: () => void;
}): ReactNode {
  return (
    <Screen variant="bare" isScrollable={false}>
      <EmptyState
        drawing={<IconMedallion icon={CircleAlert} color="danger" />}
        title={title}
        message={message}
        action={<Button label="Try again" onPress={onRetry} />}
      />
    </Screen>
  );
}
