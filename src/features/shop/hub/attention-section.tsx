import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/banner';
import { ListCard } from '../../../components/card';
import { ActionRow } from '../../../components/list-row';
import { Section } from '../../../components/section';
import type { ShopSummary } from '../../../services/shop-summary';
import { ConsumableRow } from '../consumables/consumable-row';
import { ItemRow } from '../inventory/item-row';
import { openConsumables, openInventory } from './list-navigation';

export function AttentionSection({ summary }: { summary: ShopSummary }): ReactNode {
  const { itemCounts, consumableCounts, lowStockPreview, needsRepairPreview } = summary;
  if (itemCounts.total + consumableCounts.total === 0) {
    return (
      <Banner
        tone="info"
        title="Stock your shop"
        message="Add your bars, tools and consumables. Whatever runs low or needs repair shows up here."
      />
    );
  }
  if (itemCounts.needs_repair + consumableCounts.lowStock === 0) {
    return (
      <Banner
        tone="success"
        title="All in order"
        message="Nothing is running low, and nothing needs repair."
      />
    );
  }
  return (
    <Section title="Needs attention">
      <ListCard>
        {lowStockPreview.map((consumable) => (
          <ConsumableRow key={consumable.id} consumable={consumable} />
        ))}
        {consumableCounts.lowStock > lowStockPreview.length && (
          <ActionRow
            icon={List}
            label={`All ${consumableCounts.lowStock} to reorder`}
            onPress={() => openConsumables({ isLowStockOnly: true })}
          />
        )}
        {needsRepairPreview.map((item) => (
          <ItemRow key={item.id} item={item} />
        ))}
        {itemCounts.needs_repair > needsRepairPreview.length && (
          <ActionRow
            icon={List}
            label={`All ${itemCounts.needs_repair} to repair`}
            onPress={() => openInventory({ group: 'needs_repair' })}
          />
        )}
      </ListCard>
    </Section>
  );
}
