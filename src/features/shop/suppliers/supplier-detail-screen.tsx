import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ListCard } from '../../../components/card';
import { Column } from '../../../components/layout';
import { NoteCard } from '../../../components/note-card';
import { RecordLoader } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import type { Purchase } from '../../../services/database/supplier-purchases';
import { deleteSupplier } from '../../../services/database/suppliers';
import { ConsumableRow } from '../consumables/consumable-row';
import { DetailList } from '../detail-list';
import { ItemRow } from '../inventory/item-row';
import { RecordMenu } from '../record-menu';
import { useSupplier, useSupplierPurchases } from '../shop-queries';
import { SupplierContacts } from './supplier-contacts';

export function SupplierDetailScreen(): ReactNode {
  const { supplierId } = useLocalSearchParams<{ supplierId: string }>();
  const purchasesQuery = useSupplierPurchases(supplierId);
  return (
    <RecordLoader query={useSupplier(supplierId)} noun="supplier">
      {(supplier) => (
        <Screen
          isScrollable={false}
          actions={
            <RecordMenu
              title={supplier.name}
              noun="supplier"
              editRoute={`/suppliers/${supplier.id}/edit`}
              message="What you bought there stays in your shop, without a supplier. This cannot be undone."
              deleteRecord={(services) => deleteSupplier(services, supplier.id)}
            />
          }
        >
          <DetailList
            listQuery={purchasesQuery}
            renderRow={renderPurchase}
            emptyMessage="Choose this supplier on an item or a consumable, and it shows here."
          >
            <Column gap="xs">
              <Text role="heading" variant="title">
                {supplier.name}
              </Text>
              {supplier.goods !== '' && <Text color="textSecondary">{supplier.goods}</Text>}
            </Column>
            <SupplierContacts supplier={supplier} />
            <NoteCard title="Note" text={supplier.note} />
            <Section title="What you buy here" />
          </DetailList>
        </Screen>
      )}
    </RecordLoader>
  );
}

function renderPurchase(purchase: Purchase): ReactElement {
  return (
    <ListCard>
      {'category' in purchase ? (
        <ItemRow item={purchase} />
      ) : (
        <ConsumableRow consumable={purchase} isSupplierHidden />
      )}
    </ListCard>
  );
}
