import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { ContentLink } from '../domain/content-link';
import { ListCard } from './card';
import { ListRow } from './list-row';
import { Section } from './section';

export function ContentLinkList({ links }: { links: ContentLink[] }): ReactNode {
  if (links.length === 0) return null;
  return (
    <Section title="See also">
      <ListCard>
        {links.map(({ label, route }) => (
          <ListRow key={route} title={label} onPress={() => router.push(route)} />
        ))}
      </ListCard>
    </Section>
  );
}
