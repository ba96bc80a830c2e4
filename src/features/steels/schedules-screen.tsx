import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Card } from '../../components/card';
import { Chip, ChipScroller } from '../../components/chip';
import { Row } from '../../components/layout';
import { Chevron } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { ScrollPane } from '../../components/scroll-pane';
import { Text } from '../../components/text';
import { useFormatter } from '../../context/use-formatter';
import {
  formatEstimatedScheduleFigures,
  getLibrarySchedule,
} from '../../domain/heat-treatment/library-schedule';
import { FAMILY_GUIDANCE } from '../../domain/steels/family-guidance';
import {
  isHardenable,
  type Steel,
  STEEL_FAMILIES,
  STEEL_FAMILY_LABELS,
  type SteelFamily,
} from '../../domain/steels/steel';
import { listFamilySteels } from '../../domain/steels/steel-library';
import { evaluateLibraryTemper } from '../../domain/steels/tempering';
import { StepLines } from './step-lines';

export function SchedulesScreen(): ReactNode {
  const [selectedFamily, setSelectedFamily] = useState<SteelFamily>('carbon');
  return (
    <Screen title="Schedules" isScrollable={false}>
      <ChipScroller>
        {STEEL_FAMILIES.map((family) => (
          <Chip
            key={family}
            label={STEEL_FAMILY_LABELS[family]}
            isSelected={family === selectedFamily}
            onPress={() => setSelectedFamily(family)}
          />
        ))}
      </ChipScroller>
      <ScrollPane key={selectedFamily}>
        <Text variant="small" color="textSecondary">
          {FAMILY_GUIDANCE[selectedFamily]}
        </Text>
        {listFamilySteels(selectedFamily)
          .filter(isHardenable)
          .map((steel) => (
            <ScheduleCard key={steel.id} steel={steel} />
          ))}
      </ScrollPane>
    </Screen>
  );
}

function ScheduleCard({ steel }: { steel: Steel }): ReactNode {
  const { options, formatContentText } = useFormatter();
  const temper = evaluateLibraryTemper(steel, options.unitSystem);
  const { schedule, tempering } = steel.notes;
  // A stainless hardness is never shown without its cold-treatment condition.
  const caveats = [schedule, steel.family === 'stainless' && tempering].filter(Boolean);
  const estimates = formatEstimatedScheduleFigures(steel);
  return (
    <Card onPress={() => router.navigate(`/steels/${steel.id}`)}>
      <Row gap="sm">
        <Text variant="heading" isFlexible>
          {steel.grade}
        </Text>
        {temper && (
          <Text
            variant="section"
            color="accent"
          >{`about ${Math.round(temper.hardnessHrc)} HRC`}</Text>
        )}
        <Chevron />
      </Row>
      <StepLines steps={getLibrarySchedule(steel, options.unitSystem)} />
      {caveats.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {formatContentText(caveats.join(' '))}
        </Text>
      )}
      {estimates !== '' && (
        <Text variant="caption" color="warning">{`Estimated: ${estimates}`}</Text>
      )}
    </Card>
  );
}
