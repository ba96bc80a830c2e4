import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '../../components/banner';
import { Card } from '../../components/card';
import { ContentLinkList } from '../../components/content-link-list';
import { ContentText } from '../../components/content-text';
import { Column } from '../../components/layout';
import { NotFound } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { type Cause, findSymptom, type Symptom } from '../../domain/troubleshooting/symptoms';
import { SymptomDrawing } from './drawings/symptom-drawing';

export function SymptomScreen(): ReactNode {
  const symptom = findSymptom(useLocalSearchParams<{ symptomId: string }>().symptomId);
  return (
    <Screen title="Troubleshooting" isScrollable={symptom !== null}>
      {symptom ? <SymptomGuide symptom={symptom} /> : <NotFound noun="page" />}
    </Screen>
  );
}

function SymptomGuide({ symptom }: { symptom: Symptom }): ReactNode {
  return (
    <>
      <Text role="heading" variant="title">
        {symptom.title}
      </Text>
      <Card>
        <Column gap="sm" align="center">
          <SymptomDrawing symptomId={symptom.id} width={224} />
          <Text variant="small" color="textSecondary" align="center">
            {symptom.summary}
          </Text>
        </Column>
      </Card>
      <Banner {...symptom.outlook} />
      <Section title="Check first">
        <ContentText text={symptom.firstCheck} />
      </Section>
      <Section title="Find the cause">
        {symptom.causes.map((cause) => (
          <CauseCard key={cause.title} cause={cause} />
        ))}
      </Section>
      <ContentLinkList links={symptom.links} />
    </>
  );
}

function CauseCard({ cause }: { cause: Cause }): ReactNode {
  return (
    <Card>
      <Text role="heading" weight="semibold">
        {cause.title}
      </Text>
      <Column gap="xs">
        <Text variant="caption" color="warning">
          How to tell
        </Text>
        <ContentText text={cause.sign} />
      </Column>
      <Column gap="xs">
        <Text variant="caption" color="success">
          What to do
        </Text>
        <ContentText text={cause.cure} />
      </Column>
    </Card>
  );
}
