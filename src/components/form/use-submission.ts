import { useRef, useState } from 'react';
import { useServices } from '../../context/services-context';

export const WRITE_FAILURE_MESSAGE =
  'Not saved. Your input is still here. Check that your phone has free space, then try again.';

type Submission = {
  status: 'idle' | 'saving' | 'saved' | 'failed';
  /** Ignores every call while a write is running and after one has succeeded. */
  submitOnce: (write: () => Promise<void>) => Promise<void>;
};

export function useSubmission(): Submission {
  const { playHaptic } = useServices();
  const [status, setStatus] = useState<Submission['status']>('idle');
  // Two taps can arrive before the next render, so state alone cannot block the second.
  const isLockedRef = useRef(false);

  async function submitOnce(write: () => Promise<void>): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setStatus('saving');
    try {
      await write();
      playHaptic('success');
      setStatus('saved');
    } catch {
      isLockedRef.current = false;
      setStatus('failed');
    }
  }

  return { status, submitOnce };
}
