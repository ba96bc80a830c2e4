import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoredPhoto } from '../../components/stored-photo';
import { Text } from '../../components/text';
import { RADII, SPACING, useColors } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import { VirtualList } from '../../components/virtual-list';
import { useToday } from '../../context/today-context';
import { formatShortDate } from '../../domain/local-date';
import type { Photo } from '../../domain/projects/photo';
import { joinDetails } from '../../domain/text';

export function PhotoGrid({
  photos,
  coverFileName,
}: {
  photos: Photo[];
  coverFileName: string | null;
}): ReactNode {
  return (
    <View style={styles.grid}>
      <VirtualList
        data={photos}
        numColumns={2}
        ItemSeparatorComponent={null}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PhotoTile photo={item} isCover={item.fileName === coverFileName} />
        )}
      />
    </View>
  );
}

function PhotoTile({ photo, isCover }: { photo: Photo; isCover: boolean }): ReactNode {
  const { surface: backgroundColor } = useColors();
  const label = joinDetails([formatShortDate(photo.date, useToday()), photo.caption]);
  return (
    <Touchable
      aria-label={`Open photo: ${label}`}
      onPress={() => router.navigate(`/projects/${photo.projectId}/photos/${photo.id}`)}
      style={styles.tile}
    >
      <View style={[styles.frame, { backgroundColor }]}>
        <StoredPhoto fileName={photo.fileName} description={photo.caption || 'Photo'} />
        {isCover && (
          <View style={[styles.coverLabel, { backgroundColor }]}>
            <Text variant="caption" weight="semibold">
              Cover
            </Text>
          </View>
        )}
      </View>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -SPACING.xs },
  tile: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
  frame: { aspectRatio: 1, borderRadius: RADII.field, overflow: 'hidden' },
  coverLabel: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    borderRadius: RADII.badge,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
