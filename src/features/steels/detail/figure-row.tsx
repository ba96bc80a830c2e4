import type { ReactNode } from 'react';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';

type FigureRowProps = { label: string; value: string; caption?: string };

/** A labelled figure, with a caption that marks an estimate or adds a detail. */
export function FigureRow({ label, value, caption }: FigureRowProps): ReactNode {
  return (
    <Column gap="none" accessible>
      <Row align="flex-start">
        <Text>{label}</Text>
        <Text weight="semibold" align="right" isFlexible>
          {value}
        </Text>
      </Row>
      {caption ? (
        <Text variant="caption" color="textSecondary" align="right">
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}
