import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Button } from '../../../components/button';
import { IconButton } from '../../../components/icon-button';
import { Row } from '../../../components/layout';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { VirtualList } from '../../../components/virtual-list';
import { useHeatTreatmentGroups } from '../heat-treatment-queries';
import { HeatTreatmentGroupCard } from './heat-treatment-group-card';
import { NoHeatTreatments } from './no-heat-treatments';

function openHeatTreatmentForm(): void {
  router.navigate('/heat-treatments/new');
}

export function HeatTreatmentListScreen(): ReactNode {
  const groupsQuery = useHeatTreatmentGroups();
  const hasRecords = (groupsQuery.data?.length ?? 0) > 0;
  return (
    <Screen
      variant="tab"
      title="Heat Treat"
      isScrollable={false}
      actions={
        hasRecords && (
          <IconButton
            icon={Plus}
            label="Record a heat treatment"
            variant="primary"
            onPress={openHeatTreatmentForm}
          />
        )
      }
    >
      <Row gap="sm">
        <Button
          icon={Timer}
          label="Timed run"
          variant="secondary"
          isFlexible
          onPress={() => router.navigate('/runs/new')}
        />
        <Button
          icon={NotebookPen}
          label="Recipes"
          variant="secondary"
          isFlexible
          onPress={() => router.navigate('/recipes')}
        />
      </Row>
      <QueryView query={groupsQuery}>
        {(groups) =>
          hasRecords ? (
            <VirtualList
              data={groups}
              keyExtractor={({ project }) => project.id}
              renderItem={({ item }) => <HeatTreatmentGroupCard group={item} />}
              pagedQuery={groupsQuery}
            />
          ) : (
            <NoHeatTreatments
              action={
                <Button
                  icon={Plus}
                  label="Record a heat treatment"
                  onPress={openHeatTreatmentForm}
                />
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
