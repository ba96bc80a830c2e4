import { useServiceMutation, type ServiceFunction } from '../../context/service-queries';
import { useDialogs } from './dialog-context';

/** For a write outside a form. Shows a failure to the user, and resolves to whether the write succeeded. */
export function useReportedMutation<Arguments extends unknown[]>(
  write: ServiceFunction<Arguments, unknown>,
): (...writeArguments: Arguments) => Promise<boolean> {
  const runMutation = useServiceMutation(write);
  const { showMessage } = useDialogs();
  return async (...writeArguments) => {
    try {
      await runMutation(...writeArguments);
      return true;
    } catch {
      await showMessage(
        'Not saved',
        'Nothing was changed. Check that your phone has free space, then try again.',
      );
      return false;
    }
  };
}
