import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Notice } from '../../../components/banner';
import { Divider } from '../../../components/card';
import { useSubmission, WRITE_FAILURE_MESSAGE } from '../../../components/form/use-submission';
import { ActionRow } from '../../../components/list-row';
import { QueryView } from '../../../components/query-view';
import { SearchField } from '../../../components/search-field';
import { Text } from '../../../components/text';
import { VirtualList } from '../../../components/virtual-list';
import { useServiceMutation } from '../../../context/service-queries';
import { EMPTY_SUPPLIER_INPUT } from '../../../domain/shop/supplier';
import { createSupplier } from '../../../services/database/suppliers';
import { useSupplierList } from '../shop-queries';
import { SupplierRow } from './supplier-row';

type SupplierPickerProps = { onSelect: (supplierId: string) => void };

/** Searches the suppliers, or creates one from the typed name. */
export function SupplierPicker({ onSelect }: SupplierPickerProps): ReactNode {
  const [query, setQuery] = useState('');
  const listQuery = useSupplierList(query);
  const name = query.trim();
  return (
    <>
      <SearchField label="Search, or name a new one" query={query} onChange={setQuery} />
      <QueryView query={listQuery}>
        {(suppliers) => (
          <VirtualList
            data={suppliers}
            pagedQuery={listQuery}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <SupplierRow supplier={item} onPress={() => onSelect(item.id)} />
            )}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <Text color="textSecondary">
                {name === ''
                  ? 'No suppliers yet. Type a name to add one.'
                  : 'No supplier has that name.'}
              </Text>
            }
            ListFooterComponent={
              name === '' ? null : <NewSupplierRow name={name} onSelect={onSelect} />
            }
          />
        )}
      </QueryView>
    </>
  );
}

function NewSupplierRow({ name, onSelect }: SupplierPickerProps & { name: string }): ReactNode {
  const saveSupplier = useServiceMutation(createSupplier);
  const { status, submitOnce } = useSubmission();

  async function createAndSelect(): Promise<void> {
    onSelect(await saveSupplier({ ...EMPTY_SUPPLIER_INPUT, name }));
  }

  return (
    <>
      <ActionRow icon={Plus} label={`Add “${name}”`} onPress={() => submitOnce(createAndSelect)} />
      {status === 'failed' && <Notice tone="danger" message={WRITE_FAILURE_MESSAGE} />}
    </>
  );
}
