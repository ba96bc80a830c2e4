import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Icon } from '../../../components/icon';
import { ListRow } from '../../../components/list-row';
import { ProjectThumbnail } from '../../../components/project-thumbnail';
import { Touchable } from '../../../components/touchable';
import type { ProjectSummary } from '../../../domain/projects/project';
import { formatProjectDetails } from '../format-project-details';

type ProjectOptionProps = {
  project: ProjectSummary;
  /** Undefined makes the row a button instead of a checkbox. */
  isChecked: boolean | undefined;
  onPress: () => void;
};

export function ProjectOption({ project, isChecked, onPress }: ProjectOptionProps): ReactNode {
  const content = {
    leading: <ProjectThumbnail project={project} size={44} />,
    title: project.name,
    subtitle: formatProjectDetails(project.serialNumber, project.steel),
  };
  if (isChecked === undefined) return <ListRow {...content} onPress={onPress} />;
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onPress()}>
      <ListRow
        {...content}
        trailing={
          <Icon
            icon={isChecked ? CircleCheck : Circle}
            color={isChecked ? 'accent' : 'textSecondary'}
            size={28}
          />
        }
      />
    </Touchable>
  );
}
