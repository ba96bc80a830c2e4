import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, ListCard } from '../../components/card';
import { AnvilDrawing } from '../../components/drawings/anvil-drawing';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { useServices } from '../../context/services-context';

export function AboutScreen(): ReactNode {
  const { appVersion } = useServices();
  return (
    <Screen title="About">
      <Column gap="none" align="center">
        <AnvilDrawing />
        <Text role="heading" variant="title">
          Pritchel
        </Text>
        <Text color="textSecondary" selectable>{`Version ${appVersion}`}</Text>
      </Column>
      <Section title="Privacy">
        <Card>
          <Text>
            Pritchel has no account and makes no network call. Its developer collects nothing.
          </Text>
          <Text variant="small" color="textSecondary">
            Your journal stays on this phone until you share or export it. Photos are stored without
            their location. Your phone’s own backup may include the journal.
          </Text>
        </Card>
      </Section>
      <Section title="Credits">
        <Card>
          <Text>
            Steel figures come from mill datasheets, published measurements and makers’ guides, and
            from the Steel Property Predictor Project (CC BY 4.0).
          </Text>
          <Text variant="small" color="textSecondary">
            An AI model compiled the figures and wrote the lessons, tips and glossary. No expert has
            reviewed them. Your steel’s own datasheet and a test piece outrank them.
          </Text>
        </Card>
        <ListCard>
          <ListRow
            title="Sources of the steel data"
            onPress={() => router.navigate('/settings/sources')}
          />
          <ListRow
            title="Open-source licences"
            onPress={() => router.navigate('/settings/licences')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
