import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Stat } from '../../../components/stat';
import { Text } from '../../../components/text';

/** `value` is absent while the input gives no result. */
export type Figure = { label: string; value?: string; unit?: string };

export const NO_VALUE = '–';
export const DRAWING_HEIGHT = 140;
/** A longer answer would not fit a narrow phone beside its unit. */
const MAX_FULL_SIZE_CHARACTER_COUNT = 8;

type ResultCardProps = {
  answer: Figure;
  stats?: Figure[];
  drawing: ReactNode;
  drawingHeight?: number;
};

/** It keeps its height without a result, so that the fields under it stay put during typing. */
export function ResultCard({
  answer,
  stats = [],
  drawing,
  drawingHeight = DRAWING_HEIGHT,
}: ResultCardProps): ReactNode {
  return (
    <Card>
      <Answer {...answer} />
      <DrawingSlot height={drawingHeight}>{drawing}</DrawingSlot>
      {stats.length > 0 && (
        <>
          <Divider />
          <Row align="flex-start">
            {stats.map(({ label, value = NO_VALUE, unit }) => (
              <Stat key={label} label={label} value={value} unit={unit} />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

export function Answer({ label, value, unit = '' }: Figure): ReactNode {
  const isLong = value !== undefined && value.length > MAX_FULL_SIZE_CHARACTER_COUNT;
  return (
    <Column
      gap="none"
      role="status"
      accessible
      aria-label={`${label}: ${value ?? 'no result'} ${unit}`.trim()}
    >
      <Text variant="display" style={isLong && styles.longAnswer}>
        {value ?? NO_VALUE}
        {unit ? <Text variant="heading" color="textSecondary">{` ${unit}`}</Text> : null}
      </Text>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

export function DrawingSlot({
  height,
  children,
}: {
  height: number;
  children: ReactNode;
}): ReactNode {
  return (
    <Column justify="center" style={{ minHeight: height }}>
      {children ?? (
        <Text variant="small" color="textSecondary" align="center">
          Check the marked field.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ longAnswer: { fontSize: 48 } });
