import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { SYMPTOMS } from '../../domain/troubleshooting/symptoms';
import { SymptomDrawing } from './drawings/symptom-drawing';

export function TroubleshootingScreen(): ReactNode {
  return (
    <Screen title="Troubleshooting">
      <Section title="What went wrong?">
        <ListCard>
          {SYMPTOMS.map(({ id, title, summary }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={summary}
              leading={<SymptomDrawing symptomId={id} width={84} />}
              onPress={() => router.navigate(`/troubleshooting/${id}`)}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
