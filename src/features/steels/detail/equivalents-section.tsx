import type { ReactNode } from 'react';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import type { Steel } from '../../../domain/steels/steel';

export function EquivalentsSection({ steel }: { steel: Steel }): ReactNode {
  const { equivalents, nearEquivalents } = steel;
  if (equivalents.length === 0 && nearEquivalents.length === 0) return null;
  return (
    <Section title="Equivalents">
      <Card>
        <GradeGroup label="Also sold as" grades={equivalents} />
        <GradeGroup label="Close, but not the same" grades={nearEquivalents} />
      </Card>
    </Section>
  );
}

function GradeGroup({ label, grades }: { label: string; grades: string[] }): ReactNode {
  if (grades.length === 0) return null;
  return (
    <Column gap="sm" accessible>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Row gap="sm" shouldWrap>
        {grades.map((grade) => (
          <Badge key={grade} label={grade} color="text" />
        ))}
      </Row>
    </Column>
  );
}
