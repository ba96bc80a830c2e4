import type { ReactNode } from 'react';
import { Column } from '../../components/layout';
import { Text } from '../../components/text';

export function Credit({ title, detail }: { title: string; detail: string | null }): ReactNode {
  return (
    <Column gap="none">
      <Text variant="small" weight="semibold">
        {title}
      </Text>
      {detail !== null && (
        <Text variant="caption" color="textSecondary" selectable>
          {detail}
        </Text>
      )}
    </Column>
  );
}
