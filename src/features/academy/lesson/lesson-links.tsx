import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/card';
import { ContentLinkList } from '../../../components/content-link-list';
import { ListRow } from '../../../components/list-row';
import { Section } from '../../../components/section';
import type { LessonContent } from '../../../domain/academy/lesson-content';
import { findSteel } from '../../../domain/steels/steel-library';

export function LessonLinks({ content }: { content: LessonContent }): ReactNode {
  const steels = content.steelIds.flatMap((steelId) => findSteel(steelId) ?? []);
  return (
    <>
      <ContentLinkList links={content.links} />
      <Section title="Steels for this lesson">
        <ListCard>
          {steels.map(({ id, grade, uses }) => (
            <ListRow
              key={id}
              title={grade}
              subtitle={uses}
              onPress={() => router.navigate(`/steels/${id}`)}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
