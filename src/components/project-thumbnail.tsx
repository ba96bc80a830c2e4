import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProjectSummary } from '../domain/projects/project';
import { ProjectTypeDrawing } from './drawings/project-type-drawing';
import { StoredPhoto } from './stored-photo';
import { RADII, useColors } from './theme';

type ProjectThumbnailProps = {
  project: Pick<ProjectSummary, 'type' | 'coverFileName'>;
  size: number;
};

/** The project's cover photo, or a drawing of its type. */
export function ProjectThumbnail({ project, size }: ProjectThumbnailProps): ReactNode {
  const drawing = <ProjectTypeDrawing type={project.type} size={size} />;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: useColors().surfaceRaised },
      ]}
    >
      {project.coverFileName === null ? (
        drawing
      ) : (
        <StoredPhoto
          fileName={project.coverFileName}
          description="Cover photo"
          fallback={drawing}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADII.field, overflow: 'hidden' } });
