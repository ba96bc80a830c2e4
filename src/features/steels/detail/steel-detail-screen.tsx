import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';
import { Button } from '../../../components/button';
import { IconButton } from '../../../components/icon-button';
import { Row } from '../../../components/layout';
import { Screen } from '../../../components/screen';
import { useSettings } from '../../../context/settings-context';
import { isHardenable, type Steel } from '../../../domain/steels/steel';
import { createLibraryChoice } from '../../../domain/steels/steel-choice';
import { evaluateLibraryTemper } from '../../../domain/steels/tempering';
import { TemperingCard } from '../chart/tempering-card';
import { CompositionCard } from '../composition-card';
import { LatestResults } from '../results/latest-results';
import { RouteSteelLoader } from '../route-steel-loader';
import { useSteelResultSummary } from '../steel-queries';
import { EquivalentsSection } from './equivalents-section';
import { HeatsCard } from './heats-card';
import { ScheduleSection } from './schedule-section';
import { SourcesSection } from './sources-section';
import { KeyFigures, SteelHeading } from './steel-heading';
import { ToolLinks } from './tool-links';

export function SteelDetailScreen(): ReactNode {
  return <RouteSteelLoader>{(steel) => <SteelDetail steel={steel} />}</RouteSteelLoader>;
}

function SteelDetail({ steel }: { steel: Steel }): ReactNode {
  const { unitSystem } = useSettings();
  const summaryQuery = useSteelResultSummary(createLibraryChoice(steel.id));
  const openComparison = (): void =>
    router.navigate({ pathname: '/steels/compare', params: { firstId: steel.id } });

  return (
    <Screen
      actions={
        <IconButton icon={Columns2} label="Compare with another steel" onPress={openComparison} />
      }
      footer={<StartButtons steel={steel} />}
    >
      <SteelHeading steel={steel} />
      {isHardenable(steel) && (
        <>
          <KeyFigures steel={steel} />
          <TemperingCard
            series={[{ steel, color: 'accent' }]}
            readings={summaryQuery.data?.points}
            marker={evaluateLibraryTemper(steel, unitSystem)}
          />
        </>
      )}
      <LatestResults steelId={steel.id} summaryQuery={summaryQuery} />
      <CompositionCard series={[{ steel, color: 'steel' }]} />
      <HeatsCard steel={steel} />
      {isHardenable(steel) && <ScheduleSection steel={steel} />}
      <ToolLinks steel={steel} />
      <EquivalentsSection steel={steel} />
      <SourcesSection steel={steel} />
    </Screen>
  );
}

function StartButtons({ steel }: { steel: Steel }): ReactNode {
  const params = { steelId: steel.id };
  return (
    <Row gap="sm">
      {isHardenable(steel) && (
        <Button
          label="Heat treat"
          variant="secondary"
          isFlexible
          onPress={() => router.navigate({ pathname: '/heat-treatments/new', params })}
        />
      )}
      <Button
        label="Start a piece"
        isFlexible
        onPress={() => router.navigate({ pathname: '/projects/new', params })}
      />
    </Row>
  );
}
