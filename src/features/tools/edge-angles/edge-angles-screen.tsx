import { type ReactNode, useState } from 'react';
import { Notice } from '../../../components/banner';
import { Card, ListCard } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { ListRow } from '../../../components/list-row';
import { Screen } from '../../../components/screen';
import { ScrollPane } from '../../../components/scroll-pane';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import {
  CHEF_KNIFE_EDGE,
  EDGE_ANGLES,
  type EdgeAngle,
  getIncludedAngle,
} from '../../../domain/tools/edge-angles';
import { Answer } from '../calculator/result-card';
import { EdgeDrawing } from './edge-drawing';

const EDGE_GROUPS = [
  {
    title: 'Knives and axes, per side',
    edges: EDGE_ANGLES.filter(({ bevelCount }) => bevelCount === 2),
  },
  { title: 'Chisels, one bevel', edges: EDGE_ANGLES.filter(({ bevelCount }) => bevelCount === 1) },
];

export function EdgeAnglesScreen(): ReactNode {
  const [selectedEdge, setSelectedEdge] = useState(CHEF_KNIFE_EDGE);
  return (
    <Screen title="Edge angles" isScrollable={false}>
      <SelectedEdgeCard edge={selectedEdge} />
      <ScrollPane>
        {EDGE_GROUPS.map(({ title, edges }) => (
          <Section key={title} title={title}>
            <ListCard>
              {edges.map((edge) => (
                <ListRow
                  key={edge.purpose}
                  title={edge.purpose}
                  subtitle={edge.description}
                  leading={
                    <EdgeDrawing edge={edge} size={36} isHighlighted={edge === selectedEdge} />
                  }
                  trailing={
                    <Text
                      variant="figure"
                      color={edge === selectedEdge ? 'accent' : 'text'}
                    >{`${edge.angleDegrees}°`}</Text>
                  }
                  onPress={() => setSelectedEdge(edge)}
                />
              ))}
            </ListCard>
          </Section>
        ))}
        <Notice
          tone="textSecondary"
          message="These are starting points. If a sound edge chips or rolls, add two or three degrees a side."
        />
      </ScrollPane>
    </Screen>
  );
}

function SelectedEdgeCard({ edge }: { edge: EdgeAngle }): ReactNode {
  const label =
    edge.bevelCount === 2
      ? `Per side, ${getIncludedAngle(edge)}° included`
      : 'One bevel, flat back';
  return (
    <Card>
      <Row gap="sm">
        <EdgeDrawing edge={edge} size={104} isHighlighted />
        <Column gap="none" isFlexible>
          <Text weight="semibold">{edge.purpose}</Text>
          <Answer label={label} value={`${edge.angleDegrees}°`} />
        </Column>
      </Row>
    </Card>
  );
}
