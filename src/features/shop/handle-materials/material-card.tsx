import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { type ColorName, RADII, SPACING, useColors } from '../../../components/theme';
import {
  DUST_HAZARD_LABELS,
  type DustHazard,
  HANDLE_PROPERTIES,
  HANDLE_PROPERTY_LABELS,
  type HandleListOptions,
  type HandleMaterial,
  MAX_HANDLE_RATING,
} from '../../../domain/shop/handle-materials';
import { MaterialSwatch } from './material-swatch';

const DUST_HAZARD_COLORS: Record<DustHazard, ColorName> = {
  irritant: 'text',
  harmful: 'warning',
  severe: 'danger',
};

type MaterialCardProps = { material: HandleMaterial; sortKey: HandleListOptions['sortKey'] };

export function MaterialCard({ material, sortKey }: MaterialCardProps): ReactNode {
  return (
    <Card>
      <Row>
        <MaterialSwatch swatch={material.swatch} />
        <Column gap="none" isFlexible>
          <Text role="heading" variant="section">
            {material.name}
          </Text>
          <Text variant="small" color="textSecondary">
            {material.bestUses}
          </Text>
        </Column>
      </Row>
      <View style={styles.ratings}>
        {HANDLE_PROPERTIES.map((property) => (
          <Rating
            key={property}
            label={HANDLE_PROPERTY_LABELS[property]}
            rating={material.ratings[property]}
            isHighlighted={property === sortKey}
          />
        ))}
      </View>
      <Text variant="small" color="textSecondary">
        <Text variant="small" weight="semibold" color={DUST_HAZARD_COLORS[material.dustHazard]}>
          {`${DUST_HAZARD_LABELS[material.dustHazard]}. `}
        </Text>
        {material.dustNote}
      </Text>
    </Card>
  );
}

type RatingProps = { label: string; rating: number; isHighlighted: boolean };

function Rating({ label, rating, isHighlighted }: RatingProps): ReactNode {
  const colors = useColors();
  const fillColor = isHighlighted ? colors.accent : colors.steel;
  return (
    <Column
      role="img"
      accessible
      aria-label={`${label}: ${rating} of ${MAX_HANDLE_RATING}`}
      gap="xs"
      style={styles.rating}
    >
      <Text variant="caption" color={isHighlighted ? 'accent' : 'textSecondary'}>
        {label}
      </Text>
      <View style={styles.segments}>
        {Array.from({ length: MAX_HANDLE_RATING }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < rating ? fillColor : colors.border },
            ]}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  ratings: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, marginRight: -SPACING.md },
  rating: { width: '33.3%', paddingRight: SPACING.md },
  segments: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1, height: 7, borderRadius: RADII.pill },
});
