import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Slice from 'lucide-react-native/icons/slice';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Button } from '../../../components/button';
import { RecordLoader } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { getCuttableLengthMm } from '../../../domain/shop/bar-cut';
import { getItemName, type InventoryItem, isBarStock } from '../../../domain/shop/inventory-item';
import { deleteItem } from '../../../services/database/inventory-items';
import { MaintenanceHistory, openMaintenanceForm } from '../maintenance/maintenance-history';
import { RecordMenu } from '../record-menu';
import { useItem } from '../shop-queries';
import { ItemOverview } from './item-overview';

export function ItemDetailScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return (
    <RecordLoader query={useItem(itemId)} noun="item">
      {(item) => (
        <Screen
          isScrollable={false}
          footer={<PrimaryAction item={item} />}
          actions={
            <RecordMenu
              title={getItemName(item)}
              noun="item"
              editRoute={`/inventory/${item.id}/edit`}
              message="Its maintenance history goes with it. To keep that, mark the item as retired instead."
              deleteRecord={(services) => deleteItem(services, item.id)}
            />
          }
        >
          <MaintenanceHistory itemId={item.id} header={<ItemOverview item={item} />} />
        </Screen>
      )}
    </RecordLoader>
  );
}

function PrimaryAction({ item }: { item: InventoryItem }): ReactNode {
  if (!isBarStock(item)) {
    return (
      <Button icon={Wrench} label="Log maintenance" onPress={() => openMaintenanceForm(item.id)} />
    );
  }
  if (getCuttableLengthMm(item) === null) {
    return (
      <Button
        icon={Pencil}
        label={item.quantity === 0 ? 'Restock' : 'Add a length to cut from'}
        onPress={() => router.navigate(`/inventory/${item.id}/edit`)}
      />
    );
  }
  return (
    <Button
      icon={Slice}
      label="Cut a piece"
      onPress={() => router.navigate(`/inventory/${item.id}/cuts/new`)}
    />
  );
}
