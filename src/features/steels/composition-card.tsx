import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components/banner';
import { Card, CardHeader } from '../../components/card';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/text';
import type { ColorName } from '../../components/theme';
import { ELEMENT_NAMES, ELEMENTS, type Steel } from '../../domain/steels/steel';
import { CompositionBar, getFullScalePercent } from './composition-bar';

/** Draws one bar per element for each steel of `series`. */
export function CompositionCard({
  series,
}: {
  series: { steel: Steel; color: ColorName }[];
}): ReactNode {
  const steels = series.map(({ steel }) => steel);
  const elements = ELEMENTS.filter((element) =>
    steels.some(({ composition }) => element in composition),
  );
  const fullScalePercent = getFullScalePercent(steels);
  return (
    <Card>
      <CardHeader title="Composition" detail="By weight" />
      {elements.map((element) => (
        <Row key={element} gap="sm" accessible>
          <Text variant="small" color="textSecondary" style={styles.name}>
            {ELEMENT_NAMES[element]}
          </Text>
          <Column gap="none" isFlexible>
            {series.map(({ steel, color }) => (
              <CompositionBar
                key={color}
                percent={steel.composition[element]}
                fullScalePercent={fullScalePercent}
                color={color}
              />
            ))}
          </Column>
        </Row>
      ))}
      {series.map(({ steel, color }) => (
        <CompositionCaveat key={color} steel={steel} />
      ))}
    </Card>
  );
}

function CompositionCaveat({ steel }: { steel: Steel }): ReactNode {
  if (steel.estimatedFigures.includes('composition')) {
    return <Notice tone="warning" message={`The composition of ${steel.grade} is an estimate.`} />;
  }
  if (!steel.notes.composition) return null;
  return <Notice tone="textSecondary" message={steel.notes.composition} />;
}

const styles = StyleSheet.create({ name: { width: '33%' } });
