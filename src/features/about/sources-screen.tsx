import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import { Screen } from '../../components/screen';
import { ScrollPane } from '../../components/scroll-pane';
import { Text } from '../../components/text';
import steelSources from '../../domain/content/steel-sources.json';
import { Credit } from './credit';

const SORTED_SOURCES = Object.entries(steelSources).sort(([, first], [, second]) =>
  first.title.localeCompare(second.title),
);

export function SourcesScreen(): ReactNode {
  return (
    <Screen title="Sources" isScrollable={false}>
      <ScrollPane>
        <Text color="textSecondary">
          Figures were selected from these sources and converted. Each steel’s page names its own.
        </Text>
        <Card>
          {SORTED_SOURCES.map(([sourceId, { title, url }]) => (
            <Credit key={sourceId} title={title} detail={url} />
          ))}
        </Card>
      </ScrollPane>
    </Screen>
  );
}
