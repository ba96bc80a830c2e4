import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useDialogs } from '../../../components/dialogs/dialog-context';
import { IconButton } from '../../../components/icon-button';
import { useServiceMutation } from '../../../context/service-queries';
import { useServices } from '../../../context/services-context';
import { addPhotos } from '../../../services/photos';

const FAILED_RESULT = { isCameraDenied: false, failedCount: 1 };

export function CameraButton({ projectId }: { projectId: string }): ReactNode {
  const { openSystemSettings } = useServices();
  const { confirmAction, showMessage } = useDialogs();
  const savePhotos = useServiceMutation(addPhotos);

  async function takePhoto(): Promise<void> {
    const { isCameraDenied, failedCount } = await savePhotos(projectId, 'camera').catch(
      () => FAILED_RESULT,
    );
    if (failedCount > 0) await showMessage('Photo not saved', 'Your phone may be out of space.');
    if (!isCameraDenied) return;
    const shouldOpenSettings = await confirmAction({
      title: 'Camera access is off',
      message: 'Allow the camera in your phone’s settings to take photos here.',
      confirmLabel: 'Open Settings',
    });
    if (shouldOpenSettings) await openSystemSettings();
  }

  return <IconButton icon={Camera} label="Take photo" onPress={takePhoto} />;
}
