import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import { ContentText } from '../../components/content-text';
import { Icon } from '../../components/icon';
import { Row } from '../../components/layout';
import { Section } from '../../components/section';

type PrecautionListProps = { title: string; precautions: string[] };

export function PrecautionList({ title, precautions }: PrecautionListProps): ReactNode {
  return (
    <Section title={title}>
      <Card>
        {precautions.map((precaution) => (
          <Row key={precaution} align="flex-start">
            <Icon icon={Check} color="success" />
            <ContentText text={precaution} isFlexible />
          </Row>
        ))}
      </Card>
    </Section>
  );
}
