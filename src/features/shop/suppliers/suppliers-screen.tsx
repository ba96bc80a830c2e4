import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ListCard } from '../../../components/card';
import { SearchField } from '../../../components/search-field';
import { RecordListScreen } from '../record-list-screen';
import { RecordResults } from '../record-results';
import { useSupplierCounts, useSupplierList } from '../shop-queries';
import { SupplierRow } from './supplier-row';

export function SuppliersScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const listQuery = useSupplierList(query);

  function openSupplierForm(): void {
    // A search that is still set could hide the new supplier.
    setQuery('');
    router.navigate('/suppliers/new');
  }

  return (
    <RecordListScreen
      title="Suppliers"
      addLabel="Add a supplier"
      onAdd={openSupplierForm}
      countsQuery={useSupplierCounts()}
      emptyState={{
        subject: 'suppliers',
        title: 'No suppliers yet',
        message: 'Keep who sells you what, with their website and phone one tap away.',
      }}
    >
      {() => (
        <>
          <SearchField label="Search suppliers" query={query} onChange={setQuery} />
          <RecordResults
            listQuery={listQuery}
            renderRow={(supplier) => (
              <ListCard>
                <SupplierRow
                  supplier={supplier}
                  onPress={() => router.navigate(`/suppliers/${supplier.id}`)}
                />
              </ListCard>
            )}
            noResultsMessage="Search by name, by what they sell or by your note."
            onResetFilter={() => setQuery('')}
          />
        </>
      )}
    </RecordListScreen>
  );
}
