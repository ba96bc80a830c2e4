import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../../components/form/form-screen';
import { RecordLoader } from '../../../components/query-view';
import { useServiceMutation } from '../../../context/service-queries';
import {
  EMPTY_ITEM_INPUT,
  type InventoryItem,
  type ItemInput,
  itemInputSchema,
} from '../../../domain/shop/inventory-item';
import { createItem, updateItem } from '../../../services/database/inventory-items';
import { EMPTY_ITEM_FILTER, useItemFilter } from '../shop-filter-stores';
import { useItem } from '../shop-queries';
import { ItemFields } from './item-fields';

export function NewItemScreen(): ReactNode {
  const group = useItemFilter((filter) => filter.group);
  const initialValues =
    group === null || group === 'needs_repair'
      ? EMPTY_ITEM_INPUT
      : { ...EMPTY_ITEM_INPUT, category: group };
  const form = useForm({ resolver: zodResolver(itemInputSchema), defaultValues: initialValues });
  const saveItem = useServiceMutation(createItem);

  function openNewItem(itemId: string): void {
    // A filter that is still set could hide the new card.
    useItemFilter.setState(EMPTY_ITEM_FILTER);
    router.replace(`/inventory/${itemId}`);
  }

  return (
    <FormScreen
      title="New item"
      form={form}
      saveLabel="Save item"
      onSave={saveItem}
      onSaved={openNewItem}
    >
      <ItemFields initialValues={initialValues} />
    </FormScreen>
  );
}

export function EditItemScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return (
    <RecordLoader query={useItem(itemId)} noun="item">
      {(item) => <EditItemForm item={item} />}
    </RecordLoader>
  );
}

function EditItemForm({ item }: { item: InventoryItem }): ReactNode {
  const form = useForm<ItemInput>({ resolver: zodResolver(itemInputSchema), defaultValues: item });
  const saveItem = useServiceMutation(updateItem);
  return (
    <FormScreen
      title="Edit item"
      form={form}
      saveLabel="Save item"
      onSave={(input) => saveItem(item.id, input)}
    >
      <ItemFields initialValues={item} />
    </FormScreen>
  );
}
