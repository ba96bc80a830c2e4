import { createScreenStore } from '../../context/screen-store';
import type { HandleListOptions } from '../../domain/shop/handle-materials';
import type { ConsumableFilter } from '../../services/database/consumable-list';
import type { ItemFilter } from '../../services/database/inventory-list';

export const EMPTY_ITEM_FILTER: ItemFilter = { group: null, query: '' };
export const EMPTY_CONSUMABLE_FILTER: ConsumableFilter = { isLowStockOnly: false, query: '' };

export const useItemFilter = createScreenStore(EMPTY_ITEM_FILTER);
export const useConsumableFilter = createScreenStore(EMPTY_CONSUMABLE_FILTER);
export const useHandleListOptions = createScreenStore<HandleListOptions>({
  family: null,
  sortKey: 'name',
});
