import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import { calculateItemMassGrams } from '../../../domain/shop/bar-item';
import { getItemName, type InventoryItem, isBarStock } from '../../../domain/shop/inventory-item';
import { formatCount, joinDetails } from '../../../domain/text';
import { formatMass } from '../../../domain/units/mass';
import type { UnitOptions } from '../../../domain/units/units';
import { ItemDrawing } from '../drawings/shop-drawing';
import { ConditionBadge, formatItemSubtitle } from './item-labels';

export function ItemCard({ item }: { item: InventoryItem }): ReactNode {
  const { options } = useFormatter();
  return (
    <Card onPress={() => router.navigate(`/inventory/${item.id}`)} style={styles.card}>
      <ItemDrawing item={item} size={72} />
      <Column gap="xs" isFlexible>
        <Column gap="none">
          <Text weight="semibold" numberOfLines={2}>
            {getItemName(item)}
          </Text>
          <Text variant="small" color="textSecondary" numberOfLines={2}>
            {formatItemSubtitle(item, options)}
          </Text>
        </Column>
        <Row gap="xs" justify="space-between" shouldWrap>
          <ConditionBadge item={item} />
          <Text variant="small" weight="medium">
            {formatItemAmount(item, options)}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}

/** Returns `3 bars · 5.65 kg` or `× 2`; `''` for a single tool and for used-up stock. */
function formatItemAmount(item: InventoryItem, options: UnitOptions): string {
  if (!isBarStock(item)) return item.quantity === 1 ? '' : `× ${item.quantity}`;
  if (item.quantity === 0) return '';
  const massGrams = calculateItemMassGrams(item);
  return joinDetails([
    formatCount(item.quantity, 'bar'),
    massGrams !== null && formatMass(massGrams * item.quantity, options),
  ]);
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
});
