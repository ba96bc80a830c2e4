import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, CardHeader } from '../../../components/card';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import { roundToTapeMm } from '../../../domain/tools/format-sizes';

/** Inch fractions need the wider column. */
const COLUMN_WIDTHS = { metric: '33.3%', imperial: '50%' } as const;

/** Running measurements from one post, so that marking errors do not add up. */
export function CentreMarks({ centresMm }: { centresMm: number[] }): ReactNode {
  const { formatLengthValue, lengthUnit, options } = useFormatter();
  if (centresMm.length === 0) return null;
  return (
    <Card>
      <CardHeader title="Bar centres" detail={`From the post’s face, ${lengthUnit}`} />
      <Row gap="none" shouldWrap>
        {centresMm.map((centreMm, index) => (
          <Row
            key={index}
            gap="sm"
            style={[styles.mark, { minWidth: COLUMN_WIDTHS[options.unitSystem] }]}
            accessible
          >
            <Text variant="caption" color="textSecondary" style={styles.number}>
              {index + 1}
            </Text>
            <Text weight="semibold">
              {formatLengthValue(roundToTapeMm(centreMm, options.unitSystem))}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  mark: { paddingVertical: SPACING.xs },
  number: { minWidth: 20 },
});
