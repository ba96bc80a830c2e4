import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { usePagedQuery, useServiceQuery } from '../../context/service-queries';
import type { Consumable } from '../../domain/shop/consumable';
import type { InventoryItem } from '../../domain/shop/inventory-item';
import type { MaintenanceEntry } from '../../domain/shop/maintenance';
import type { Supplier } from '../../domain/shop/supplier';
import {
  type ConsumableCounts,
  type ConsumableFilter,
  countConsumables,
  listConsumables,
} from '../../services/database/consumable-list';
import { findConsumable } from '../../services/database/consumables';
import { findItem } from '../../services/database/inventory-items';
import {
  countItems,
  type ItemCounts,
  type ItemFilter,
  listItems,
} from '../../services/database/inventory-list';
import {
  findMaintenanceEntry,
  listMaintenanceEntries,
  sumMaintenanceCostCents,
} from '../../services/database/maintenance';
import { listSupplierPurchases, type Purchase } from '../../services/database/supplier-purchases';
import { countSuppliers, findSupplier, listSuppliers } from '../../services/database/suppliers';

export function useItemList(filter: ItemFilter): UseInfiniteQueryResult<InventoryItem[]> {
  return usePagedQuery(['items', filter], (services, offset) =>
    listItems(services, filter, offset),
  );
}

export function useItemCounts(): UseQueryResult<ItemCounts> {
  return useServiceQuery(['itemCounts'], countItems);
}

export function useItem(itemId: string): UseQueryResult<InventoryItem | null> {
  return useServiceQuery(['item', itemId], (services) => findItem(services, itemId));
}

export function useMaintenanceEntries(itemId: string): UseInfiniteQueryResult<MaintenanceEntry[]> {
  return usePagedQuery(['maintenanceEntries', itemId], (services, offset) =>
    listMaintenanceEntries(services, itemId, offset),
  );
}

export function useMaintenanceCostCents(itemId: string): UseQueryResult<number> {
  return useServiceQuery(['maintenanceCost', itemId], (services) =>
    sumMaintenanceCostCents(services, itemId),
  );
}

export function useMaintenanceEntry(entryId: string): UseQueryResult<MaintenanceEntry | null> {
  return useServiceQuery(['maintenanceEntry', entryId], (services) =>
    findMaintenanceEntry(services, entryId),
  );
}

export function useConsumableList(filter: ConsumableFilter): UseInfiniteQueryResult<Consumable[]> {
  return usePagedQuery(['consumables', filter], (services, offset) =>
    listConsumables(services, filter, offset),
  );
}

export function useConsumableCounts(): UseQueryResult<ConsumableCounts> {
  return useServiceQuery(['consumableCounts'], countConsumables);
}

export function useConsumable(consumableId: string): UseQueryResult<Consumable | null> {
  return useServiceQuery(['consumable', consumableId], (services) =>
    findConsumable(services, consumableId),
  );
}

export function useSupplierList(query: string): UseInfiniteQueryResult<Supplier[]> {
  return usePagedQuery(['suppliers', query], (services, offset) =>
    listSuppliers(services, query, offset),
  );
}

export function useSupplierCounts(): UseQueryResult<{ total: number }> {
  return useServiceQuery(['supplierCounts'], countSuppliers);
}

export function useSupplier(supplierId: string | null): UseQueryResult<Supplier | null> {
  return useServiceQuery(['supplier', supplierId], async (services) =>
    supplierId === null ? null : findSupplier(services, supplierId),
  );
}

export function useSupplierPurchases(supplierId: string): UseInfiniteQueryResult<Purchase[]> {
  return usePagedQuery(['supplierPurchases', supplierId], (services, offset) =>
    listSupplierPurchases(services, supplierId, offset),
  );
}
