import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Stat } from '../../../components/stat';
import { type Formatter, useFormatter } from '../../../context/use-formatter';
import { type Bevel, type BevelInput, calculateBevel } from '../../../domain/tools/bevel';
import { Answer, DrawingSlot, type Figure, NO_VALUE } from '../calculator/result-card';
import { useLiveSnapshot } from '../slider/live-value';
import { SECTION_DRAWING_HEIGHT, SectionDrawing } from './section-drawing';

export function getBevelAnswer(bevel: Bevel | null, { formatNumber }: Formatter): Figure {
  return {
    label: 'Per side',
    ...(bevel && { value: `${formatNumber(bevel.anglePerSideDegrees, 1)}°` }),
  };
}

export function BevelCard({ liveInput }: { liveInput: SharedValue<BevelInput | null> }): ReactNode {
  const formatter = useFormatter();
  const input = useLiveSnapshot(liveInput);
  const bevel = input && calculateBevel(input).result;
  return (
    <Card>
      <Row gap="none">
        <Column isFlexible>
          <DrawingSlot height={SECTION_DRAWING_HEIGHT}>
            {input && <SectionDrawing input={input} liveInput={liveInput} />}
          </DrawingSlot>
        </Column>
        <Column style={styles.angles}>
          <Answer {...getBevelAnswer(bevel, formatter)} />
          <Stat
            label="Included"
            value={
              bevel ? `${formatter.formatNumber(2 * bevel.anglePerSideDegrees, 1)}°` : NO_VALUE
            }
          />
        </Column>
      </Row>
    </Card>
  );
}

// A fixed share keeps the drawing still when the angle gains a digit.
const styles = StyleSheet.create({ angles: { width: '45%', minWidth: 134 } });
