import type { ReactNode } from 'react';
import { ClientTab } from '../../../features/commissions/client-tab';
import { SessionActions } from '../../../features/forging-sessions/session-actions';
import { SessionsTab } from '../../../features/forging-sessions/sessions-tab';
import { PhotosTab } from '../../../features/photos/photos-tab';
import { ProjectDetailScreen } from '../../../features/projects/project-detail-screen';
import { ShapeTab } from '../../../features/shape/shape-tab';
import { StagesTab } from '../../../features/stages/stages-tab';

const TAB_COMPONENTS = {
  Stages: StagesTab,
  Sessions: SessionsTab,
  Shape: ShapeTab,
  Photos: PhotosTab,
  Client: ClientTab,
};

export default function ProjectRoute(): ReactNode {
  return <ProjectDetailScreen tabComponents={TAB_COMPONENTS} SessionActions={SessionActions} />;
}
