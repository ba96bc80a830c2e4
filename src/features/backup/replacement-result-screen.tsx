import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect } from 'react';
import { Notice } from '../../components/banner';
import { Button } from '../../components/button';
import { EmptyState, IconMedallion } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { resetScreenStores } from '../../context/screen-store';
import { useServices } from '../../context/services-context';
import type { ReplacementResult } from '../../services/backup/replace-journal';

type ReplacementResultScreenProps = { title: string; message: string; result: ReplacementResult };

/** Ends an import, an undo or an erase. It clears the filters and searches of the previous journal. */
export function ReplacementResultScreen({
  title,
  message,
  result,
}: ReplacementResultScreenProps): ReactNode {
  const { playHaptic } = useServices();
  useEffect(() => {
    resetScreenStores();
    playHaptic('success');
  }, [playHaptic]);

  return (
    <Screen
      isScrollable={false}
      footer={<Button label="Go to Projects" onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState
        drawing={<IconMedallion icon={CircleCheck} color="success" />}
        title={title}
        message={message}
      />
      {result.hasPendingPreferences && (
        <Notice
          tone="warning"
          message="Your settings could not be written yet. Free some space and restart Pritchel to finish."
        />
      )}
    </Screen>
  );
}
