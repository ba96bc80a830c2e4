import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useRef, useState } from 'react';
import { Notice } from '../../components/banner';
import { Button } from '../../components/button';
import type { ServiceFunction } from '../../context/service-queries';
import { useServices } from '../../context/services-context';

const FAILURE_MESSAGE =
  'Not shared, and nothing was changed. Check that your phone has free space, then try again.';

type ShareButtonProps = {
  label: string;
  variant?: 'primary' | 'secondary';
  shareFile: ServiceFunction<[], void>;
};

/** Reports only failure: the share sheet resolves alike whether the user sends or cancels. */
export function ShareButton({ label, variant, shareFile }: ShareButtonProps): ReactNode {
  const services = useServices();
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');
  // Two taps can arrive before the button renders as busy.
  const isSharingRef = useRef(false);

  async function startSharing(): Promise<void> {
    if (isSharingRef.current) return;
    isSharingRef.current = true;
    setStatus('sharing');
    try {
      await shareFile(services);
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
    isSharingRef.current = false;
  }

  return (
    <>
      {status === 'failed' && <Notice tone="danger" message={FAILURE_MESSAGE} />}
      <Button
        icon={Share}
        label={label}
        variant={variant}
        isBusy={status === 'sharing'}
        onPress={startSharing}
      />
    </>
  );
}
