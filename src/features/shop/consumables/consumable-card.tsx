import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/card';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import { Touchable } from '../../../components/touchable';
import type { Consumable } from '../../../domain/shop/consumable';
import { StepButtons } from './step-buttons';
import { StockLevel } from './stock-level';

export function ConsumableCard({ consumable }: { consumable: Consumable }): ReactNode {
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => router.navigate(`/consumables/${consumable.id}`)}
        style={styles.link}
      >
        <Text weight="semibold" numberOfLines={2}>
          {consumable.name}
        </Text>
        <StockLevel consumable={consumable} variant="figure" />
      </Touchable>
      <StepButtons consumable={consumable} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.md,
    paddingRight: SPACING.md,
  },
  link: { flex: 1 },
});
