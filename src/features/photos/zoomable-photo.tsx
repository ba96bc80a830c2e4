import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { ResumableZoom, type SwipeDirection } from 'react-native-zoom-toolkit';
import { StoredPhoto } from '../../components/stored-photo';
import { SPACING } from '../../components/theme';
import type { Photo } from '../../domain/projects/photo';

const MAX_ZOOM_SCALE = 5;
const SWIPE_OFFSETS: Record<SwipeDirection, number> = { left: 1, right: -1, up: 0, down: 0 };

type ZoomablePhotoProps = { photo: Photo; onSwipe: (indexOffset: number) => void };

/** Fills the free space from edge to edge. Pinch or double-tap zooms. */
export function ZoomablePhoto({ photo, onSwipe }: ZoomablePhotoProps): ReactNode {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View style={styles.viewport} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      <ResumableZoom
        maxScale={MAX_ZOOM_SCALE}
        onSwipe={(direction) => onSwipe(SWIPE_OFFSETS[direction])}
      >
        <View style={{ width: layout?.width, height: layout?.height }}>
          <StoredPhoto
            fileName={photo.fileName}
            description={photo.caption || 'Photo'}
            fit="contain"
          />
        </View>
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, marginHorizontal: -SPACING.lg, overflow: 'hidden' },
});
