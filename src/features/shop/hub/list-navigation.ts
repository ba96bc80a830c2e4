import { router } from 'expo-router';
import type { ConsumableFilter } from '../../../services/database/consumable-list';
import type { ItemFilter } from '../../../services/database/inventory-list';
import {
  EMPTY_CONSUMABLE_FILTER,
  EMPTY_ITEM_FILTER,
  useConsumableFilter,
  useItemFilter,
} from '../shop-filter-stores';

export function openInventory(filter: Partial<ItemFilter> = {}): void {
  useItemFilter.setState({ ...EMPTY_ITEM_FILTER, ...filter });
  router.navigate('/inventory');
}

export function openConsumables(filter: Partial<ConsumableFilter> = {}): void {
  useConsumableFilter.setState({ ...EMPTY_CONSUMABLE_FILTER, ...filter });
  router.navigate('/consumables');
}
