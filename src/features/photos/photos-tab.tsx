import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { EmptyState, IconMedallion } from '../../components/empty-state';
import { Row } from '../../components/layout';
import { ActionRow } from '../../components/list-row';
import { QueryView } from '../../components/query-view';
import { SPACING } from '../../components/theme';
import { useServices } from '../../context/services-context';
import type { Project } from '../../domain/projects/project';
import { PhotoGrid } from './photo-grid';
import { useAddPhotos, usePhotos } from './photo-queries';

export function PhotosTab({ project }: { project: Project }): ReactNode {
  const {
    mutate: addPhotos,
    data: result,
    isPending,
    isError,
    variables: source,
  } = useAddPhotos(project.id);
  const failedCount = isError ? 1 : (result?.failedCount ?? 0);

  return (
    <>
      {result?.isCameraDenied && <CameraDeniedBanner />}
      {failedCount > 0 && (
        <Banner
          tone="danger"
          title={failedCount === 1 ? 'Photo not saved' : `${failedCount} photos not saved`}
          message="Your phone may be out of space. Free some and try again."
        />
      )}
      <QueryView query={usePhotos(project.id)}>
        {(photos) =>
          photos.length === 0 ? (
            <EmptyState
              drawing={<IconMedallion icon={Camera} />}
              title="No photos yet"
              message="Photograph each stage. The newest photo becomes the cover until you choose one."
            />
          ) : (
            <PhotoGrid photos={photos} coverFileName={project.coverFileName} />
          )
        }
      </QueryView>
      <Row align="stretch" style={styles.actions}>
        <Button
          icon={Images}
          label="From library"
          variant="secondary"
          isFlexible
          isDisabled={isPending}
          isBusy={isPending && source === 'library'}
          onPress={() => addPhotos('library')}
        />
        <Button
          icon={Camera}
          label="Take photo"
          isFlexible
          isDisabled={isPending}
          isBusy={isPending && source === 'camera'}
          onPress={() => addPhotos('camera')}
        />
      </Row>
    </>
  );
}

function CameraDeniedBanner(): ReactNode {
  const { openSystemSettings } = useServices();
  return (
    <Banner
      tone="warning"
      title="Camera access is off"
      message="Allow the camera in your phone’s settings to take photos here. You can still add them from your library."
    >
      <ActionRow icon={Settings} label="Open Settings" color="text" onPress={openSystemSettings} />
    </Banner>
  );
}

const styles = StyleSheet.create({ actions: { paddingBottom: SPACING.md } });
