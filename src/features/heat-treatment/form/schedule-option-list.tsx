import BookOpen from 'lucide-react-native/icons/book-open';
import Flame from 'lucide-react-native/icons/flame';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { IconTile } from '../../../components/icon';
import { Column } from '../../../components/layout';
import { ListRow } from '../../../components/list-row';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { useFormatter } from '../../../context/use-formatter';
import { summarizeSteps } from '../../../domain/heat-treatment/format-step';
import type {
  ScheduleOption,
  ScheduleOptions,
} from '../../../domain/heat-treatment/schedule-options';
import type { SteelChoice } from '../../../domain/steels/steel-choice';
import { findSteel } from '../../../domain/steels/steel-library';

const SOURCE_ICONS = { recipe: NotebookPen, record: Flame, library: BookOpen };

type ScheduleOptionListProps = ScheduleOptions & {
  steel: SteelChoice;
  onSelect: (option: ScheduleOption) => void;
};

export function ScheduleOptionList({
  matching,
  otherSteels,
  steel,
  onSelect,
}: ScheduleOptionListProps): ReactNode {
  const { options } = useFormatter();

  const renderOption = (option: ScheduleOption): ReactNode => (
    <ListRow
      key={option.id}
      leading={<IconTile icon={SOURCE_ICONS[option.source]} />}
      title={option.title}
      subtitle={`${option.detail}\n${summarizeSteps(option.steps, options)}`.trim()}
      onPress={() => onSelect(option)}
    />
  );

  return (
    <Column gap="none">
      {matching.length === 0 && <Text color="textSecondary">{explainNoSchedule(steel)}</Text>}
      {matching.map(renderOption)}
      {otherSteels.length > 0 && <Section title="For other steels" />}
      {otherSteels.map(renderOption)}
    </Column>
  );
}

function explainNoSchedule(choice: SteelChoice): string {
  const steel = findSteel(choice.id);
  return steel
    ? `${steel.grade} has too little carbon to harden, so it has no schedule.`
    : 'There is no schedule to load. Choose a steel from the library first, or enter your own steps.';
}
