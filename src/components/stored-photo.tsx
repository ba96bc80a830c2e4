import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePhotoUri } from '../context/use-photo-uri';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';

type StoredPhotoProps = {
  fileName: string;
  description: string;
  fit?: 'cover' | 'contain';
  fallback?: ReactNode;
};

/** Fills its parent with a photo from app storage, or with `fallback` when the file is missing. */
export function StoredPhoto({
  fileName,
  description,
  fit = 'cover',
  fallback = <MissingPhoto />,
}: StoredPhotoProps): ReactNode {
  const uri = usePhotoUri(fileName);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (failedUri === uri) return fallback;
  return (
    <Image
      source={{ uri }}
      recyclingKey={fileName}
      accessibilityLabel={description}
      contentFit={fit}
      allowDownscaling={fit === 'cover'}
      cachePolicy="memory"
      onError={() => setFailedUri(uri)}
      style={styles.photo}
    />
  );
}

function MissingPhoto(): ReactNode {
  return (
    <Column gap="xs" align="center" justify="center" isFlexible>
      <Icon icon={ImageOff} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        Photo missing
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1 } });
