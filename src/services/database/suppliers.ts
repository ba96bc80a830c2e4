import { eq, getTableColumns } from 'drizzle-orm';
import { buildSupplierKeys } from '../../domain/shop/list-keys';
import type { Supplier, SupplierInput } from '../../domain/shop/supplier';
import { splitSearchTerms } from '../../domain/text';
import type { Services } from '../services';
import { createPage, type Page, PAGE_SIZE } from './paging';
import { suppliers } from './schema/shop';
import { containsAllTerms } from './text-search';

const { sortKey, searchText, ...SUPPLIER_COLUMNS } = getTableColumns(suppliers);

export function listSuppliers(
  { database }: Services,
  query: string,
  offset: number,
): Promise<Page<Supplier>> {
  return database.runTransaction(async (transaction) => {
    const rows = await transaction
      .select(SUPPLIER_COLUMNS)
      .from(suppliers)
      .where(containsAllTerms(searchText, splitSearchTerms(query)))
      .orderBy(sortKey, suppliers.id)
      .limit(PAGE_SIZE)
      .offset(offset);
    return createPage(rows, offset);
  });
}

export function countSuppliers({ database }: Services): Promise<{ total: number }> {
  return database.runTransaction(async (transaction) => ({
    total: await transaction.$count(suppliers),
  }));
}

export function findSupplier({ database }: Services, supplierId: string): Promise<Supplier | null> {
  return database.runTransaction(async (transaction) => {
    const [supplier] = await transaction
      .select(SUPPLIER_COLUMNS)
      .from(suppliers)
      .where(eq(suppliers.id, supplierId));
    return supplier ?? null;
  });
}

/** Returns the new supplier's id. */
export function createSupplier(
  { database, generateId }: Services,
  input: SupplierInput,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const id = generateId();
    await transaction.insert(suppliers).values({ ...input, ...buildSupplierKeys(input), id });
    return id;
  });
}

export function updateSupplier(
  { database }: Services,
  supplierId: string,
  input: SupplierInput,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction
      .update(suppliers)
      .set({ ...input, ...buildSupplierKeys(input) })
      .where(eq(suppliers.id, supplierId));
  });
}

/** The foreign keys keep its items and consumables, and set their `supplierId` to null. */
export function deleteSupplier({ database }: Services, supplierId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.delete(suppliers).where(eq(suppliers.id, supplierId));
  });
}
