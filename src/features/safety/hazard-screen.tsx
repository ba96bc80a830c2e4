import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import { ContentText } from '../../components/content-text';
import { IconTile } from '../../components/icon';
import { Row } from '../../components/layout';
import { NotFound } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { findHazard, type Hazard } from '../../domain/safety/safety';
import { EmergencySteps } from './emergency-steps';
import { HAZARD_ICONS } from './hazard-icons';
import { PrecautionList } from './precaution-list';

export function HazardScreen(): ReactNode {
  const hazard = findHazard(useLocalSearchParams<{ hazardId: string }>().hazardId);
  return (
    <Screen title="Safety" isScrollable={hazard !== null}>
      {hazard ? <HazardGuide hazard={hazard} /> : <NotFound noun="page" />}
    </Screen>
  );
}

function HazardGuide({ hazard }: { hazard: Hazard }): ReactNode {
  return (
    <>
      <Row>
        <Text role="heading" variant="title" isFlexible>
          {hazard.title}
        </Text>
        <IconTile icon={HAZARD_ICONS[hazard.id]} />
      </Row>
      <ContentText text={hazard.danger} />
      <PrecautionList title="Prevent it" precautions={hazard.precautions} />
      <Section title="If it happens">
        <Card>
          <Text weight="semibold" color="danger">
            {hazard.emergency.title}
          </Text>
          <EmergencySteps steps={hazard.emergency.steps} />
        </Card>
      </Section>
    </>
  );
}
