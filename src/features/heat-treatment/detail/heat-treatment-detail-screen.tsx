import { router, useLocalSearchParams } from 'expo-router';
import Anvil from 'lucide-react-native/icons/anvil';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/card';
import type { MenuAction } from '../../../components/dialogs/dialog-content';
import { MenuButton } from '../../../components/dialogs/menu-button';
import { useDeleteAction } from '../../../components/dialogs/use-delete-action';
import { ValueRow } from '../../../components/list-row';
import { NoteCard } from '../../../components/note-card';
import { RecordLoader } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { useFormatter } from '../../../context/use-formatter';
import type { HeatTreatment } from '../../../domain/heat-treatment/heat-treatment';
import { formatFullDate } from '../../../domain/local-date';
import { getSteelName } from '../../../domain/steels/steel-choice';
import { joinDetails } from '../../../domain/text';
import { deleteHeatTreatment } from '../../../services/database/heat-treatments';
import { useHeatTreatment } from '../heat-treatment-queries';
import { StepsCard } from '../steps-card';
import { CoolingCurveCard } from './cooling-curve-card';
import { NextStepLinks, SteelLink } from './related-links';
import { VerdictBanner } from './verdict-banner';

export function HeatTreatmentDetailScreen(): ReactNode {
  const { heatTreatmentId } = useLocalSearchParams<{ heatTreatmentId: string }>();
  const { formatLength } = useFormatter();
  return (
    <RecordLoader query={useHeatTreatment(heatTreatmentId)} noun="heat treatment">
      {({ heatTreatment, project }) => (
        <Screen
          title={joinDetails([project.name, getSteelName(heatTreatment.steel)])}
          actions={<HeatTreatmentMenu heatTreatment={heatTreatment} />}
        >
          <VerdictBanner heatTreatment={heatTreatment} />
          <NextStepLinks heatTreatment={heatTreatment} />
          <CoolingCurveCard heatTreatment={heatTreatment} />
          <StepsCard
            steel={heatTreatment.steel}
            steps={heatTreatment.steps}
            readings={heatTreatment.readings}
          />
          <NoteCard title="Note" text={heatTreatment.note} />
          <ListCard>
            <ValueRow label="Piece" value={`No. ${project.serialNumber}`} />
            <ValueRow label="Date" value={formatFullDate(heatTreatment.date)} />
            <ValueRow label="Steel" value={getSteelName(heatTreatment.steel) || 'Not recorded'} />
            <ValueRow label="Thickness" value={formatLength(heatTreatment.thicknessMm)} />
          </ListCard>
          <SteelLink steel={heatTreatment.steel} />
        </Screen>
      )}
    </RecordLoader>
  );
}

function HeatTreatmentMenu({ heatTreatment }: { heatTreatment: HeatTreatment }): ReactNode {
  const actions: MenuAction[] = [
    {
      label: 'Edit heat treatment',
      icon: Pencil,
      onSelect: () => router.navigate(`/heat-treatments/${heatTreatment.id}/edit`),
    },
    {
      label: 'Save as recipe',
      icon: NotebookPen,
      onSelect: () => router.navigate(`/recipes/new?heatTreatmentId=${heatTreatment.id}`),
    },
    {
      label: 'Open the piece',
      icon: Anvil,
      onSelect: () => router.navigate(`/projects/${heatTreatment.projectId}`),
    },
    useDeleteAction({
      noun: 'heat treatment',
      deleteRecord: (services) => deleteHeatTreatment(services, heatTreatment),
    }),
  ];
  return <MenuButton title="Heat treatment" actions={actions} />;
}
