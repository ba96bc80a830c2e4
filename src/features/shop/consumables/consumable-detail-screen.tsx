import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Button } from '../../../components/button';
import { Card, ListCard } from '../../../components/card';
import { Row } from '../../../components/layout';
import { RecordLoader } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { Section } from '../../../components/section';
import { Stat } from '../../../components/stat';
import { Text } from '../../../components/text';
import { useFormatter } from '../../../context/use-formatter';
import { type Consumable, getAmountParts } from '../../../domain/shop/consumable';
import { deleteConsumable } from '../../../services/database/consumables';
import { RecordMenu } from '../record-menu';
import { useConsumable, useSupplier } from '../shop-queries';
import { SupplierContacts } from '../suppliers/supplier-contacts';
import { SupplierLinkRow } from '../suppliers/supplier-link-row';
import { AlertStatusNotice } from './alert-status-notice';
import { StepButtons } from './step-buttons';
import { StockLevel } from './stock-level';

export function ConsumableDetailScreen(): ReactNode {
  const { consumableId } = useLocalSearchParams<{ consumableId: string }>();
  const editRoute = `/consumables/${consumableId}/edit`;
  return (
    <RecordLoader query={useConsumable(consumableId)} noun="consumable">
      {(consumable) => (
        <Screen
          footer={
            <Button
              icon={Pencil}
              label="Restock or recount"
              onPress={() => router.navigate(editRoute)}
            />
          }
          actions={
            <RecordMenu
              title={consumable.name}
              noun="consumable"
              editRoute={editRoute}
              deleteRecord={(services) => deleteConsumable(services, consumable.id)}
            />
          }
        >
          <Text role="heading" variant="title">
            {consumable.name}
          </Text>
          <StockCard consumable={consumable} />
          <AlertStatusNotice />
          <ReorderSection supplierId={consumable.supplierId} />
        </Screen>
      )}
    </RecordLoader>
  );
}

function StockCard({ consumable }: { consumable: Consumable }): ReactNode {
  const { decimalSeparator } = useFormatter().options;
  return (
    <Card>
      <StockLevel consumable={consumable} variant="display" />
      <Row>
        <Stat
          label="Low at"
          {...getAmountParts(consumable.lowThreshold, consumable.unit, decimalSeparator)}
        />
        <Stat
          label="One tap"
          {...getAmountParts(consumable.stepSize, consumable.unit, decimalSeparator)}
        />
        <StepButtons consumable={consumable} />
      </Row>
    </Card>
  );
}

function ReorderSection({ supplierId }: { supplierId: string | null }): ReactNode {
  const { data: supplier } = useSupplier(supplierId);
  if (!supplier) return null;
  return (
    <Section title="Reorder from">
      <ListCard>
        <SupplierLinkRow supplierId={supplier.id} />
      </ListCard>
      <SupplierContacts supplier={supplier} />
    </Section>
  );
}
