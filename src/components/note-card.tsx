import type { ReactNode } from 'react';
import { Card } from './card';
import { Column } from './layout';
import { Text } from './text';

/** Shows the user's free text, or nothing when it is empty. */
export function NoteCard({ title, text }: { title: string; text: string }): ReactNode {
  if (text === '') return null;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="caption" color="textSecondary">
          {title}
        </Text>
        <Text selectable>{text}</Text>
      </Column>
    </Card>
  );
}
