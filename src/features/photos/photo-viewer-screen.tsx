import { useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/button';
import { DeleteButton } from '../../components/dialogs/delete-button';
import { useReportedMutation } from '../../components/dialogs/use-reported-mutation';
import { TextPromptSheet } from '../../components/form/text-prompt-sheet';
import { IconButton } from '../../components/icon-button';
import { Column, Row } from '../../components/layout';
import { RecordLoader } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useServiceMutation } from '../../context/service-queries';
import { formatFullDate } from '../../domain/local-date';
import { captionSchema, type Photo } from '../../domain/projects/photo';
import { setCoverPhoto, setPhotoCaption } from '../../services/database/photos';
import { deletePhoto } from '../../services/photos';
import { usePhotos } from './photo-queries';
import { ZoomablePhoto } from './zoomable-photo';

export function PhotoViewerScreen(): ReactNode {
  const params = useLocalSearchParams<{ projectId: string; photoId: string }>();
  const [photoId, setPhotoId] = useState(params.photoId);
  const { data: photos, isError, refetch } = usePhotos(params.projectId);
  const photoCount = photos?.length ?? 0;
  const index = photos?.findIndex(({ id }) => id === photoId) ?? -1;

  function showAdjacentPhoto(offset: number): void {
    setPhotoId(photos?.[index + offset]?.id ?? photoId);
  }

  return (
    <RecordLoader
      query={{ data: photos && (photos[index] ?? null), isError, refetch }}
      noun="photo"
    >
      {(photo) => (
        <Screen
          title={`Photo ${index + 1} of ${photoCount}`}
          isScrollable={false}
          actions={
            <DeleteButton
              noun="photo"
              deleteRecord={(services) => deletePhoto(services, photo.id)}
            />
          }
          footer={<PhotoActions photo={photo} />}
        >
          <ZoomablePhoto key={photo.id} photo={photo} onSwipe={showAdjacentPhoto} />
          <Row>
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              isDisabled={index === 0}
              onPress={() => showAdjacentPhoto(-1)}
            />
            <Column gap="xs" isFlexible>
              {photo.caption !== '' && (
                <Text align="center" numberOfLines={5}>
                  {photo.caption}
                </Text>
              )}
              <Text variant="caption" color="textSecondary" align="center">
                {formatFullDate(photo.date)}
              </Text>
            </Column>
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              isDisabled={index === photoCount - 1}
              onPress={() => showAdjacentPhoto(1)}
            />
          </Row>
        </Screen>
      )}
    </RecordLoader>
  );
}

function PhotoActions({ photo }: { photo: Photo }): ReactNode {
  const [isEditingCaption, setIsEditingCaption] = useState(false);
  const saveCaption = useServiceMutation(setPhotoCaption);
  const saveCover = useReportedMutation(setCoverPhoto);
  return (
    <>
      <Row align="stretch">
        <Button
          icon={Pencil}
          label={photo.caption ? 'Edit caption' : 'Add caption'}
          variant="secondary"
          isFlexible
          onPress={() => setIsEditingCaption(true)}
        />
        <Button
          icon={Star}
          label={photo.isCover ? 'Is the cover' : 'Use as cover'}
          variant="secondary"
          isFlexible
          isDisabled={photo.isCover}
          onPress={() => saveCover(photo)}
        />
      </Row>
      {isEditingCaption && (
        <TextPromptSheet
          title="Photo caption"
          label="Caption"
          initialText={photo.caption}
          schema={captionSchema}
          onSave={(caption) => saveCaption(photo.id, caption)}
          onClose={() => setIsEditingCaption(false)}
        />
      )}
    </>
  );
}
