import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from './button';
import { EmptyState, IconMedallion } from './empty-state';
import { Column } from './layout';
import { navigateBack } from './navigate-back';
import { Screen } from './screen';
import { useColors } from './theme';

/** Most reads end sooner than this, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 250;

export type Query<Data> = { data: Data | undefined; isError: boolean; refetch: () => unknown };
type QueryViewProps<Data> = { query: Query<Data>; children: (data: Data) => ReactNode };

/** Renders the loading, failed or loaded state of a query inside a screen. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  // Loaded data comes first, so that a failed refetch cannot unmount a form with its input.
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ReadFailure onRetry={query.refetch} />;
  return <LoadingIndicator />;
}

type RecordLoaderProps<Data> = {
  query: Query<Data | null>;
  /** The user's word for the record, such as "piece". */
  noun: string;
  /** Renders the whole screen. */
  children: (record: Data) => ReactNode;
};

/** Stands in for a screen while its record is loading, unreadable or missing. */
export function RecordLoader<Data>({ query, noun, children }: RecordLoaderProps<Data>): ReactNode {
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <Screen isScrollable={false}>
      <QueryView query={query}>{() => <NotFound noun={noun} />}</QueryView>
    </Screen>
  );
}

export function NotFound({ noun }: { noun: string }): ReactNode {
  return (
    <EmptyState
      drawing={<IconMedallion icon={SearchX} color="textSecondary" />}
      title={`This ${noun} is not here`}
      message="It may have been deleted, or the link is out of date."
      action={<Button label="Go back" variant="secondary" onPress={navigateBack} />}
    />
  );
}

function ReadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <EmptyState
      drawing={<IconMedallion icon={CircleAlert} color="danger" />}
      title="Could not read your journal"
      message="Nothing has been changed. Try again, and restart the app if it keeps happening."
      action={<Button label="Retry" onPress={onRetry} />}
    />
  );
}

function LoadingIndicator(): ReactNode {
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    <Column justify="center" isFlexible>
      {isVisible && <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />}
    </Column>
  );
}
