import { useConsumableCounts } from './shop-queries';

/** Returns how many consumables are at or below their threshold; 0 until the count has loaded. */
export function useLowStockCount(): number {
  return useConsumableCounts().data?.lowStock ?? 0;
}
