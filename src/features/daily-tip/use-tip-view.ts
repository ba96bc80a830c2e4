import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useServiceMutation } from '../../context/service-queries';
import type { LocalDate } from '../../domain/local-date';
import { recordTipView } from '../../services/tip-state';

/** Records a view when the screen comes to the front, and when `today` changes while it is there. */
export function useTipView(today: LocalDate): { hasFailed: boolean; recordView: () => void } {
  const saveView = useServiceMutation(recordTipView);
  const [hasFailed, setHasFailed] = useState(false);
  const recordView = useCallback(() => {
    saveView(today).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }, [saveView, today]);
  useFocusEffect(recordView);
  return { hasFailed, recordView };
}
