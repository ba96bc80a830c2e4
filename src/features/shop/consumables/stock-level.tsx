import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { RADII, useColors } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import { type Consumable, getAmountParts, isLowStock } from '../../../domain/shop/consumable';
import { LowStockBadge } from './low-stock-badge';

/** The gauge is full at this multiple of the threshold. */
const FULL_GAUGE_RATIO = 4;

type StockLevelProps = { consumable: Consumable; variant: 'figure' | 'display' };

/** The quantity, its low badge and a gauge with a mark at the threshold. */
export function StockLevel({ consumable, variant }: StockLevelProps): ReactNode {
  const { decimalSeparator } = useFormatter().options;
  const { value, unit } = getAmountParts(consumable.quantity, consumable.unit, decimalSeparator);
  const isLow = isLowStock(consumable);
  return (
    <Column gap="sm">
      <Row gap="sm" justify="space-between" shouldWrap>
        <Text variant={variant} color={isLow ? 'danger' : 'text'} aria-live="polite">
          {value}
          <Text variant="small" color="textSecondary">{` ${unit}`}</Text>
        </Text>
        {isLow && <LowStockBadge />}
      </Row>
      <StockGauge consumable={consumable} />
    </Column>
  );
}

function StockGauge({ consumable }: { consumable: Consumable }): ReactNode {
  const colors = useColors();
  const { quantity, lowThreshold, stepSize } = consumable;
  const fullQuantity = Math.max(quantity, FULL_GAUGE_RATIO * Math.max(lowThreshold, stepSize));
  const fillColor = isLowStock(consumable) ? colors.danger : colors.steel;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.border }]}>
      <View
        style={[
          styles.bar,
          { width: `${(100 * quantity) / fullQuantity}%`, backgroundColor: fillColor },
        ]}
      />
      {lowThreshold > 0 && (
        <View
          style={[
            styles.mark,
            { left: `${(100 * lowThreshold) / fullQuantity}%`, backgroundColor: colors.text },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADII.pill },
  mark: { position: 'absolute', top: -3, width: 2, height: 12, borderRadius: 1 },
});
