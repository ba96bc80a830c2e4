import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { ListCard } from '../../components/card';
import { IconTile } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { HAZARDS, SAFETY_CHECKLIST } from '../../domain/safety/safety';
import { HAZARD_ICONS } from './hazard-icons';
import { PrecautionList } from './precaution-list';

export function SafetyScreen(): ReactNode {
  return (
    <Screen
      title="Safety"
      footer={
        <Button
          icon={Siren}
          label="In an emergency"
          variant="destructive"
          onPress={() => router.navigate('/safety/emergency')}
        />
      }
    >
      <PrecautionList title="Before you light up" precautions={SAFETY_CHECKLIST} />
      <Section title="Know the hazards">
        <ListCard>
          {HAZARDS.map(({ id, title, summary }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={summary}
              leading={<IconTile icon={HAZARD_ICONS[id]} />}
              onPress={() => router.navigate(`/safety/${id}`)}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
